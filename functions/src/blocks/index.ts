import { paths } from '@meguri/domain/paths';
import { onDocumentCreated } from 'firebase-functions/firestore';
import type { Server } from '../server';
import { dropNotificationsFrom, enforceBlock } from './enforceBlock';

export const blockChores = [dropNotificationsFrom];

export function blockFunctions(server: Server) {
  return {
    enforceBlock: onDocumentCreated(
      { document: `${paths.users}/{uid}/blocks/{blockedId}`, retry: true },
      ({ params, data }) => data && enforceBlock(server, params, data.createTime),
    ),
  };
}
