import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { Billing } from './Billing';
import type { DatePicker, ScreenGuard, ShareSheet, SocialSignIn } from './device';
import type { FilePicker, Gallery, ImageEditor, LocalFiles } from './files';
import type { MediaStore } from './MediaStore';
import type { Push } from './Push';

/** The addresses of whoever runs this Meguri. */
export interface Operator {
  /** Shared links start with this; it ends in a slash. */
  linkPrefix: string;
  termsUrl: string;
  privacyUrl: string;
  contactUrl: string;
}

/** All that the app needs from outside. Null stands for an adapter that is not supplied. */
export interface Ports {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  operator: Operator;

  mediaStore: MediaStore | null;
  billing: Billing | null;
  push: Push | null;

  filePicker: FilePicker;
  imageEditor: ImageEditor;
  localFiles: LocalFiles;
  gallery: Gallery;
  shareSheet: ShareSheet;
  DatePicker: DatePicker;
  socialSignIn: SocialSignIn;
  screenGuard: ScreenGuard;
  /** From a cryptographically secure source. */
  randomBytes: (count: number) => Uint8Array;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

/** The ports and who is signed in: the first argument of every service. */
export interface Session extends Ports {
  uid: string;
}
