import {
  countBuyersCall,
  deleteWorkCall,
  discardDraftCall,
  publishWorkCall,
} from '@meguri/domain/workCalls';
import type { Server } from '../server';
import { serve } from '../shared/callable';
import { countBuyers, deleteWork, unlinkWork } from './deleteWork';
import { discardDraft } from './discardDraft';
import { readOwnWork } from './ownWork';
import { pruneContent } from './pruneContent';
import { publishWork } from './publishWork';
import { releaseFiles } from './releaseFiles';

export const workChores = [pruneContent, releaseFiles, unlinkWork];

export function workFunctions(server: Server) {
  return {
    publishWork: serve(publishWorkCall, (request, { uid }) => publishWork(server, uid, request)),
    discardDraft: serve(discardDraftCall, (draft, { uid }) => discardDraft(server, uid, draft)),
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
