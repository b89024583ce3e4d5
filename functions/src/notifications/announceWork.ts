import { paths } from '@meguri/domain/paths';
import { z } from 'zod';
import { defineChore } from '../chores/defineChore';
import { readPage } from '../chores/readPage';
import { textField } from '../shared/documents';
import { notify } from './notify';

/** Tells every follower of a work's first publication. */
export const announceWork = defineChore({
  kind: 'announceWork',
  params: z.object({ workId: z.string(), creatorId: z.string(), title: z.string() }),
  async step({ server, batch, cursor }, { workId, creatorId, title }) {
    const follows = server.db.collection(paths.follows).where('followeeId', '==', creatorId);
    const { docs, next } = await readPage(follows, cursor);
    notify(server, batch, {
      userIds: docs.map(follow => textField(follow, 'followerId')),
      key: workId,
      event: { type: 'new_work', refId: workId, actorId: creatorId, title },
    });
    return next;
  },
});
