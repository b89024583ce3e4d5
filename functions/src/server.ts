import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { FileRemover } from './ports/FileRemover';
import type { PushSender } from './ports/PushSender';
import type { ReceiptVerifier } from './ports/ReceiptVerifier';

/** Null stands for an adapter that the operator has not supplied. */
export interface ServerPorts {
  fileRemover: FileRemover | null;
  receiptVerifier: ReceiptVerifier | null;
  pushSender: PushSender | null;
}

export interface Server extends ServerPorts {
  db: Firestore;
  auth: Auth;
}
