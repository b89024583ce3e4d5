import { paths } from '@meguri/domain/paths';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { releaseFiles } from '../files/releaseFiles';
import type { Server } from '../server';

export function profileFunctions(server: Server) {
  return {
    releaseAvatar: onDocumentUpdated(
      { document: `${paths.users}/{uid}`, retry: true },
      async ({ data, params }) => {
        const former: unknown = data?.before.get('avatarUrl');
        if (typeof former === 'string' && former !== data?.after.get('avatarUrl')) {
          const batch = server.db.batch();
          releaseFiles.schedule(server, batch, {
            uid: params.uid,
            workId: null,
            blobPaths: [former],
          });
          await batch.commit();
        }
      },
    ),
  };
}
