import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { BadSettingsScreen } from '../BadSettingsScreen';
import { readBuildSettings } from '../buildSettings';
import { registerRoot } from '../registerRoot';

const COMPLETE = {
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_API_KEY: 'key',
  TERMS_URL: 'https://meguri.example/terms',
  PRIVACY_URL: 'https://meguri.example/privacy',
  CONTACT_URL: 'mailto:contact@meguri.example',
};

test.each([
  [undefined, 'meguri://'],
  ['', 'meguri://'],
  ['https://meguri.example/', 'https://meguri.example/'],
])('with a LINK_PREFIX of %p, links start with %s', (LINK_PREFIX, linkPrefix) => {
  expect(readBuildSettings({ ...COMPLETE, LINK_PREFIX }).settings).toEqual({
    firebase: { projectId: 'project', apiKey: 'key' },
    operator: {
      linkPrefix,
      termsUrl: COMPLETE.TERMS_URL,
      privacyUrl: COMPLETE.PRIVACY_URL,
      contactUrl: COMPLETE.CONTACT_URL,
    },
  });
});

test('every setting that is missing, empty or malformed is named on screen', () => {
  const wrong = {
    FIREBASE_PROJECT_ID: undefined,
    FIREBASE_API_KEY: '',
    CONTACT_URL: 'contact@meguri.example',
    LINK_PREFIX: 'https://meguri.example',
  };
  const { settings, badNames } = readBuildSettings({ ...COMPLETE, ...wrong });
  const register = jest.spyOn(AppRegistry, 'registerComponent');

  registerRoot(BadSettingsScreen, { names: badNames });
  const [name, getRoot] = register.mock.lastCall;
  const Root = getRoot();
  render(<Root />);

  expect([name, settings]).toEqual(['Meguri', null]);
  expect(screen.getByText(Object.keys(wrong).join(' '))).toBeOnTheScreen();
});
