import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Makes this Android until the mocks are restored, and gives the way to press its Back. */
export function standInAndroidBack() {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => {
    let isHandled = false;
    // As on the phone, the latest listener is asked first.
    act(() => {
      isHandled = [...listeners].reverse().some(listener => listener());
    });
    return isHandled ? 'handled' : 'left';
  };
}
