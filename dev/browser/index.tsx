import { indexedDBLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../frontend/src/App';
import { i18n } from '../../frontend/src/shared/i18n';
import type { Ports } from '../../frontend/src/shared/ports/Ports';
import { idTokenOf } from '../../frontend/src/shared/services/authService';
import type { StackPorts } from '../addresses';
import { createStandInBilling } from '../standIns/billing';
import { createDevServer } from '../standIns/devServer';
import { connectEmulators } from '../standIns/emulators';
import { createFolderMediaStore } from '../standIns/folderMediaStore';
import { sampleOperator } from '../standIns/operator';
import { createStandInPush } from '../standIns/push';
import { askInSheet, choose } from './askInSheet';
import { canvasImageEditor } from './canvasImageEditor';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { gallery } from './gallery';
import { localFiles } from './localFiles';
import { createScreenGuard } from './screenGuard';
import { shareSheet } from './shareSheet';
import { socialSignIn } from './socialSignIn';

declare const STACK_PORTS: StackPorts;

const firebase = connectEmulators(STACK_PORTS, indexedDBLocalPersistence);
const devServer = createDevServer(STACK_PORTS, idTokenOf(firebase.auth));

const ports: Ports = {
  ...firebase,
  operator: { ...sampleOperator, linkPrefix: `${location.origin}/` },
  mediaStore: createFolderMediaStore(devServer, async file => (await fetch(file.uri)).blob()),
  billing: createStandInBilling(devServer, choose),
  push: createStandInPush(devServer),
  filePicker,
  imageEditor: canvasImageEditor,
  localFiles,
  gallery,
  shareSheet,
  DatePicker,
  socialSignIn,
  screenGuard: createScreenGuard(),
  randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
  openSettings: async () => {
    await askInSheet({ title: 'Settings', note: "A phone opens Meguri's system settings here." });
  },
};

// The page's language picks the Japanese forms of shared characters.
const showLanguage = () => document.documentElement.setAttribute('lang', i18n.language);
showLanguage();
i18n.on('languageChanged', showLanguage);

createRoot(document.getElementById('root') ?? document.body).render(<App ports={ports} />);
