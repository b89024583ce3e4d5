import '../../frontend/src/native/polyfills';

import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from '../../frontend/src/App';
import { phonePorts } from '../../frontend/src/native/phonePorts';
import { registerRoot } from '../../frontend/src/native/registerRoot';
import type { Ports } from '../../frontend/src/shared/ports/Ports';
import { idTokenOf } from '../../frontend/src/shared/services/authService';
import { DEV_PORTS } from '../addresses';
import { createStandInBilling } from '../standIns/billing';
import { createDevServer } from '../standIns/devServer';
import { connectEmulators } from '../standIns/emulators';
import { sampleOperator } from '../standIns/operator';
import { createStandInPush } from '../standIns/push';
import { chooseInAlert } from './chooseInAlert';
import { createDocumentMediaStore } from './documentMediaStore';
import { withoutRevoking } from './withoutRevoking';

const persistence = getReactNativePersistence(createAsyncStorage('meguri-emulator-auth'));
const firebase = connectEmulators(DEV_PORTS, persistence);
const devServer = createDevServer(DEV_PORTS, idTokenOf(firebase.auth));

const ports: Ports = {
  ...phonePorts,
  ...firebase,
  operator: sampleOperator,
  mediaStore: createDocumentMediaStore(devServer, `${DocumentDirectoryPath}/media`),
  billing: createStandInBilling(devServer, chooseInAlert),
  push: createStandInPush(devServer),
  socialSignIn: withoutRevoking(phonePorts.socialSignIn),
};

registerRoot(App, { ports });
