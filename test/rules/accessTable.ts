import { without } from 'es-toolkit';
import { aJob, aPage, aProfile, aThread, now, SIGNED_IN, USERS, WORKS } from './world';

const OWNER = ['owner'];
const MODERATOR = ['moderator'];
const OVERSEERS = ['owner', 'moderator'];
const POSTERS = without(USERS, 'suspended');
const OWNER_ONLY = { get: OWNER, list: OWNER, create: OWNER, update: OWNER };

const SEEN_BY = {
  free: SIGNED_IN,
  priced: SIGNED_IN,
  hidden: OVERSEERS,
  deleted: ['owner', 'moderator', 'buyer'],
  'hidden-then-deleted': OVERSEERS,
  draft: OVERSEERS,
};
const READ_BY = { ...SEEN_BY, priced: ['owner', 'moderator', 'buyer'] };

function workRows([id, work]) {
  const editors = work.status === 'published' || work.status === 'draft' ? OWNER : [];
  const parts = [
    ['images', revision => aPage('owner', revision)],
    ['text', revision => ({ revision, order: 0, text: 'A line' })],
  ];
  return [
    {
      path: `works/${id}`,
      data: { ...work, id, creatorId: 'owner', revision: 1 },
      where: 'status',
      get: SEEN_BY[id],
      list: MODERATOR,
      query: work.status === 'published' ? SIGNED_IN : MODERATOR,
    },
    ...parts.flatMap(([collection, partOf]) => [
      {
        path: `works/${id}/${collection}/000001-000`,
        data: partOf(1),
        where: 'revision',
        get: READ_BY[id],
        list: OVERSEERS,
        query: READ_BY[id],
      },
      {
        path: `works/${id}/${collection}/000002-000`,
        data: partOf(2),
        where: 'revision',
        get: OVERSEERS,
        list: OVERSEERS,
        query: OVERSEERS,
        create: editors,
        update: editors,
      },
    ]),
    { path: `works/${id}/outline/current`, data: { revision: 1 }, get: READ_BY[id] },
    {
      path: `works/${id}/links/of-other`,
      data: { fromWorkId: id, toWorkId: 'of-other', kind: 'related', createdAt: now },
      get: SEEN_BY[id],
      list: SEEN_BY[id],
      create: id === 'draft' ? [] : editors,
      delete: editors,
    },
  ];
}

const messageRow = (job, creatorId, senders) => ({
  path: `jobRequests/${job}/threads/${creatorId}/messages/one`,
  data: me => ({ id: 'one', senderId: me, text: 'Hello', createdAt: now }),
  get: ['owner', creatorId],
  list: ['owner', creatorId],
  create: senders,
});

/**
 * Who may do what. Whoever is not named is refused. `query` and `group` filter on the `where` field,
 * in the collection and in its collection group; `list` has no filter. `{me}` is whoever asks.
 */
export const ACCESS = [
  {
    path: 'users/owner',
    data: aProfile('owner'),
    change: { bio: 'New' },
    get: SIGNED_IN,
    list: SIGNED_IN,
    create: OWNER,
    update: OWNER,
  },
  { path: 'handles/@owner', data: { uid: 'owner' }, get: SIGNED_IN, create: OWNER },
  {
    path: 'users/owner/blocks/other',
    data: { blockedId: 'other', createdAt: now },
    ...OWNER_ONLY,
    delete: OWNER,
  },
  {
    path: 'users/owner/devices/phone',
    data: { token: 'token', locale: 'ja', updatedAt: now },
    ...OWNER_ONLY,
    delete: OWNER,
  },
  {
    path: 'users/owner/settings/filters',
    data: { sensitive: 'hide', mutedTags: ['tag'], muteAi: true },
    ...OWNER_ONLY,
  },
  {
    path: 'users/{me}/settings/thread_open_replier',
    data: { readAt: now },
    get: SIGNED_IN,
    list: SIGNED_IN,
    create: USERS,
    update: USERS,
  },
  { path: 'accounts/owner', data: { role: 'user', pointBalance: 500 }, get: OWNER },
  { path: 'deletedAccounts/deleted', data: { at: now }, get: ['deleted'] },
  {
    path: 'follows/owner_other',
    data: { followerId: 'owner', followeeId: 'other', createdAt: now },
    get: SIGNED_IN,
    list: SIGNED_IN,
    create: OWNER,
    update: OWNER,
    delete: OWNER,
  },
  ...['owner', 'blocked'].map(followeeId => ({
    path: `follows/{me}_${followeeId}`,
    data: me => ({ followerId: me, followeeId, createdAt: now }),
    get: SIGNED_IN,
    list: SIGNED_IN,
    delete: SIGNED_IN,
    create: without(USERS, 'owner', 'blocked'),
    update: without(USERS, 'owner', 'blocked'),
  })),
  {
    path: 'notifications/one',
    data: { userId: 'owner', type: 'new_work', readAt: null },
    change: { readAt: now },
    where: 'userId',
    get: OWNER,
    query: OWNER,
    update: OWNER,
  },

  ...Object.entries(WORKS).flatMap(workRows),
  {
    path: 'works/new-{me}',
    data: me => ({ id: `new-${me}`, creatorId: me, status: 'draft', revision: 0, createdAt: now }),
    change: { status: 'published' },
    where: 'creatorId',
    get: SIGNED_IN,
    list: MODERATOR,
    query: SIGNED_IN,
    create: POSTERS,
  },
  {
    path: 'works/of-{me}/text/000002-000',
    data: { revision: 2, order: 0, text: 'A line' },
    get: USERS,
    list: USERS,
    create: POSTERS,
    update: POSTERS,
  },
  {
    path: 'works/free/links/priced',
    data: { fromWorkId: 'free', toWorkId: 'priced', kind: 'next', createdAt: now },
    get: SIGNED_IN,
    list: SIGNED_IN,
  },
  {
    path: 'likes/owner_of-other',
    data: { userId: 'owner', workId: 'of-other', createdAt: now },
    where: 'userId',
    get: OWNER,
    query: OWNER,
    create: OWNER,
    update: OWNER,
    delete: OWNER,
  },
  ...Object.entries({ free: without(USERS, 'blocked'), hidden: [] }).map(([workId, likers]) => ({
    path: `likes/{me}_${workId}`,
    data: me => ({ userId: me, workId, createdAt: now }),
    where: 'workId',
    get: SIGNED_IN,
    create: likers,
    update: likers,
    delete: SIGNED_IN,
  })),

  ...['unlocks/owner_of-other', 'ledger/one', 'purchases/one'].map(path => ({
    path,
    data: { userId: 'owner', points: 100 },
    where: 'userId',
    get: OWNER,
    query: OWNER,
  })),

  {
    path: 'jobRequests/open',
    data: aJob('open', 'owner'),
    change: { status: 'closed' },
    where: 'status',
    get: SIGNED_IN,
    list: MODERATOR,
    query: SIGNED_IN,
    create: OWNER,
    update: OWNER,
  },
  {
    path: 'jobRequests/closed',
    data: { ...aJob('closed', 'owner'), status: 'closed' },
    change: { status: 'open' },
    get: SIGNED_IN,
    list: MODERATOR,
  },
  {
    path: 'jobRequests/hidden',
    data: { ...aJob('hidden', 'owner'), status: 'hidden' },
    change: { status: 'closed' },
    where: 'ownerId',
    get: OVERSEERS,
    list: MODERATOR,
    query: OVERSEERS,
  },
  {
    path: 'jobRequests/new-{me}',
    data: me => aJob(`new-${me}`, me),
    change: { title: 'Another title' },
    get: SIGNED_IN,
    list: MODERATOR,
    create: POSTERS,
    update: POSTERS,
  },
  {
    path: 'jobRequests/open/threads/replier',
    data: aThread('open', 'replier'),
    where: 'ownerId',
    get: ['owner', 'replier'],
    query: OWNER,
    group: OWNER,
    create: ['replier'],
  },
  ...Object.entries({ open: without(POSTERS, 'owner', 'blocked'), closed: [] }).map(
    ([job, repliers]) => ({
      path: `jobRequests/${job}/threads/{me}`,
      data: me => aThread(job, me),
      where: 'creatorId',
      get: SIGNED_IN,
      query: SIGNED_IN,
      group: SIGNED_IN,
      create: repliers,
    }),
  ),
  messageRow('open', 'replier', ['owner', 'replier']),
  messageRow('open', 'blocked', []),
  messageRow('open', 'suspended', OWNER),
  messageRow('closed', 'replier', []),

  ...['reports/one', 'cases/one', 'cases/one/copiedParts/one', 'moderationLog/one'].map(path => ({
    path,
    data: { userId: 'owner' },
    where: 'userId',
    get: MODERATOR,
    list: MODERATOR,
    query: MODERATOR,
  })),
  ...[
    'accounts/owner/quotas/publish',
    'accounts/owner/fileClaims/work_free',
    'works/free/countedLikes/owner',
    'chores/one',
    'redraws/current',
  ].map(path => ({ path, data: { userId: 'owner' }, where: 'userId' })),
];
