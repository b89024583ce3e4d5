import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';
import { createFolderFileRemover } from './folderFileRemover';
import { createRecordingPushSender } from './recordingPushSender';
import { createSignedReceiptVerifier } from './signedReceiptVerifier';

// Unset only while the CLI loads this file to list the functions.
const dataDir = process.env.MEGURI_DATA_DIR ?? '';

module.exports = createFunctions(initializeApp(), {
  fileRemover: createFolderFileRemover(dataDir),
  receiptVerifier: createSignedReceiptVerifier(dataDir),
  pushSender: createRecordingPushSender(dataDir),
});
