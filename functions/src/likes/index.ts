import { paths } from '@meguri/domain/paths';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { Server } from '../server';
import { countLike } from './countLike';

export function likeFunctions(server: Server) {
  return {
    countLike: onDocumentWritten({ document: `${paths.likes}/{id}`, retry: true }, async event => {
      const [uid, workId] = event.params.id.split('_');
      if (uid && workId) {
        await countLike(server, uid, workId);
      }
    }),
  };
}
