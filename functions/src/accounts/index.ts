import { deleteAccountCall } from '@meguri/domain/accountDeletion';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Server } from '../server';
import { serve } from '../shared/callable';
import { deleteAccount, eraseFiles, eraseSignIn, finishDeletions } from './deleteAccount';
import { eraseBeneath, eraseDocuments, eraseWork } from './eraseDocuments';

export const accountChores = [eraseSignIn, eraseFiles, eraseDocuments, eraseWork, eraseBeneath];

export function accountFunctions(server: Server) {
  return {
    deleteAccount: serve(deleteAccountCall, (_, { uid, signedInAtMs }) =>
      deleteAccount(server, uid, signedInAtMs),
    ),
    finishDeletions: onSchedule('every 60 minutes', () => finishDeletions(server)),
  };
}
