import {
  countBuyersCall,
  deleteWorkCall,
  discardDraftCall,
  publishWorkCall,
} from '@meguri/domain/workCalls';
import { onSchedule } from 'firebase-functions/scheduler';
import { releaseFiles } from '../files/releaseFiles';
import type { Server } from '../server';
import { serve } from '../shared/callable';
import { countBuyers } from './audience';
import { deleteWork, unlinkWork } from './deleteWork';
import { discardDraft, sweepDrafts } from './discardDraft';
import { readOwnWork } from './ownWork';
import { pruneContent } from './pruneContent';
import { publishWork } from './publishWork';

export const workChores = [pruneContent, releaseFiles, unlinkWork];

export function workFunctions(server: Server) {
  return {
    publishWork: serve(publishWorkCall, (request, { uid }) => publishWork(server, uid, request)),
    discardDraft: serve(discardDraftCall, (draft, { uid }) => discardDraft(server, uid, draft)),
    sweepDrafts: onSchedule({ schedule: 'every 24 hours', timeoutSeconds: 540 }, () =>
      sweepDrafts(server),
    ),
    deleteWork: serve(deleteWorkCall, ({ workId }, { uid }) => deleteWork(server, uid, workId)),
    countBuyers: serve(countBuyersCall, ({ workId }, { uid }) =>
      server.db.runTransaction(
        async transaction => {
          await readOwnWork(server, transaction, uid, workId);
          return countBuyers(server, workId);
        },
        { readOnly: true },
      ),
    ),
  };
}
