import { paths } from '@meguri/domain/paths';
import { onDocumentCreated } from 'firebase-functions/firestore';
import type { Server } from '../server';
import { noteLatestMessage } from './noteLatestMessage';

const MESSAGE = `${paths.jobRequests}/{jobId}/threads/{creatorId}/messages/{messageId}` as const;

export function threadFunctions(server: Server) {
  return {
    noteLatestMessage: onDocumentCreated({ document: MESSAGE, retry: true }, ({ params }) =>
      noteLatestMessage(server, params.jobId, params.creatorId),
    ),
  };
}
