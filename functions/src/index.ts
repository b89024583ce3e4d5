import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';

// An operator hands their adapters in here; see docs/adapters.md.
module.exports = createFunctions(initializeApp(), {
  fileRemover: null,
  receiptVerifier: null,
  pushSender: null,
});
