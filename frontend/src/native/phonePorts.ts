import { Linking, Share } from 'react-native';
import type { Ports } from '../shared/ports/Ports';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { gallery } from './gallery';
import { imageEditor } from './imageEditor';
import { localFiles } from './localFiles';
import { screenGuard } from './screenGuard';
import { createSocialSignIn } from './socialSignIn';

/** The ports that the phone itself serves, in release and in development alike. */
export const phonePorts = {
  filePicker,
  imageEditor,
  localFiles,
  gallery,
  DatePicker,
  screenGuard,
  socialSignIn: createSocialSignIn({
    webClientId: process.env.GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.GOOGLE_IOS_CLIENT_ID,
  }),
  shareSheet: {
    async open(message) {
      await Share.share({ message });
    },
  },
  // polyfills.ts backs this with the system's secure source.
  randomBytes: count => globalThis.crypto.getRandomValues(new Uint8Array(count)),
  openSettings: () => Linking.openSettings(),
} satisfies Partial<Ports>;
