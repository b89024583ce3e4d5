import { Platform } from 'react-native';

export function runOn(os) {
  let replaced;
  beforeEach(() => {
    replaced = jest.replaceProperty(Platform, 'OS', os);
  });
  afterEach(() => replaced.restore());
}

export function onEachPlatform(tests) {
  describe.each(['android', 'ios'])('on %s', os => {
    runOn(os);
    tests(os);
  });
}

/** As a native module rejects. */
export function nativeError(code) {
  return Object.assign(new Error(code), { code });
}
