import { setNextPartCall } from '@meguri/domain/link';
import { paths } from '@meguri/domain/paths';
import { onDocumentCreated } from 'firebase-functions/firestore';
import type { Server } from '../server';
import { serve } from '../shared/callable';
import { setNextPart } from './setNextPart';
import { trimRelatedLinks } from './trimRelatedLinks';

export function linkFunctions(server: Server) {
  return {
    setNextPart: serve(setNextPartCall, (link, { uid }) => setNextPart(server, uid, link)),
    trimRelatedLinks: onDocumentCreated(
      { document: `${paths.works}/{workId}/links/{toWorkId}`, retry: true },
      event => trimRelatedLinks(server, event.params.workId),
    ),
  };
}
