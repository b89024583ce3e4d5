import './src/native/polyfills';

import { FUNCTIONS_REGION } from '@meguri/domain/callable';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { App } from './src/App';
import { BadSettingsScreen } from './src/native/BadSettingsScreen';
import { readBuildSettings, type BuildSettings } from './src/native/buildSettings';
import { phonePorts } from './src/native/phonePorts';
import { registerRoot } from './src/native/registerRoot';
import type { Ports } from './src/shared/ports/Ports';

function createPorts({ firebase, operator }: BuildSettings): Ports {
  const app = initializeApp(firebase);
  const persistence = getReactNativePersistence(createAsyncStorage('meguri-auth'));
  const auth = initializeAuth(app, { persistence });

  return {
    ...phonePorts,
    auth,
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    operator,

    // An operator hands their adapters in here; see docs/adapters.md.
    mediaStore: null,
    billing: null,
    push: null,
  };
}

// Babel puts a value of .env only where its name is spelled out like this.
const { settings, badNames } = readBuildSettings({
  FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
  FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
  TERMS_URL: process.env.TERMS_URL,
  PRIVACY_URL: process.env.PRIVACY_URL,
  CONTACT_URL: process.env.CONTACT_URL,
  LINK_PREFIX: process.env.LINK_PREFIX,
});
if (settings) {
  registerRoot(App, { ports: createPorts(settings) });
} else {
  registerRoot(BadSettingsScreen, { names: badNames });
}
