import { paths } from '@meguri/domain/paths';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { Server } from '../server';
import { releaseFiles } from '../works/releaseFiles';

export function profileFunctions(server: Server) {
  return {
    releaseAvatar: onDocumentUpdated(
      { document: `${paths.users}/{uid}`, retry: true },
      async ({ data, params }) => {
        const former: unknown = data?.before.get('avatarUrl');
        if (typeof former === 'string' && former !== data?.after.get('avatarUrl')) {
          const batch = server.db.batch();
          releaseFiles.schedule(server, batch, { targetId: params.uid, blobPaths: [former] });
          await batch.commit();
        }
      },
    ),
  };
}
