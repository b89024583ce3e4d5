/** Ids sort as text, so both numbers are padded. */
function partId(revision: number, order: number): string {
  return `${String(revision).padStart(6, '0')}-${String(order).padStart(3, '0')}`;
}

/** Where everything lives in Firestore. `docs/data.md` says who may read and write each. */
export const paths = {
  users: 'users',
  user: (uid: string) => `users/${uid}`,
  blocks: (uid: string) => `users/${uid}/blocks`,
  block: (uid: string, blockedId: string) => `users/${uid}/blocks/${blockedId}`,
  devices: (uid: string) => `users/${uid}/devices`,
  device: (uid: string, deviceId: string) => `users/${uid}/devices/${deviceId}`,
  settings: (uid: string) => `users/${uid}/settings`,
  filters: (uid: string) => `users/${uid}/settings/filters`,
  threadReadMark: (uid: string, jobId: string, creatorId: string) =>
    `users/${uid}/settings/thread_${jobId}_${creatorId}`,
  // The @ keeps a handle such as __x__ from being one of Firestore's reserved ids.
  handle: (handle: string) => `handles/@${handle}`,
  accounts: 'accounts',
  account: (uid: string) => `accounts/${uid}`,
  quota: (uid: string, action: string) => `accounts/${uid}/quotas/${action}`,
  fileClaims: (uid: string) => `accounts/${uid}/fileClaims`,
  fileClaim: (uid: string, kind: 'work' | 'report', id: string) =>
    `accounts/${uid}/fileClaims/${kind}_${id}`,
  deletedAccounts: 'deletedAccounts',
  deletedAccount: (uid: string) => `deletedAccounts/${uid}`,

  works: 'works',
  work: (workId: string) => `works/${workId}`,
  pages: (workId: string) => `works/${workId}/images`,
  page: (workId: string, revision: number, order: number) =>
    `works/${workId}/images/${partId(revision, order)}`,
  chunks: (workId: string) => `works/${workId}/text`,
  chunk: (workId: string, revision: number, order: number) =>
    `works/${workId}/text/${partId(revision, order)}`,
  outline: (workId: string) => `works/${workId}/outline/current`,
  links: (workId: string) => `works/${workId}/links`,
  link: (fromWorkId: string, toWorkId: string) => `works/${fromWorkId}/links/${toWorkId}`,
  countedLike: (workId: string, uid: string) => `works/${workId}/countedLikes/${uid}`,

  likes: 'likes',
  like: (uid: string, workId: string) => `likes/${uid}_${workId}`,
  follows: 'follows',
  follow: (followerId: string, followeeId: string) => `follows/${followerId}_${followeeId}`,
  notifications: 'notifications',

  unlocks: 'unlocks',
  unlock: (uid: string, workId: string) => `unlocks/${uid}_${workId}`,
  ledger: 'ledger',
  purchases: 'purchases',

  jobRequests: 'jobRequests',
  jobRequest: (jobId: string) => `jobRequests/${jobId}`,
  threads: (jobId: string) => `jobRequests/${jobId}/threads`,
  thread: (jobId: string, creatorId: string) => `jobRequests/${jobId}/threads/${creatorId}`,
  messages: (jobId: string, creatorId: string) =>
    `jobRequests/${jobId}/threads/${creatorId}/messages`,

  reports: 'reports',
  cases: 'cases',
  case: (caseId: string) => `cases/${caseId}`,
  copiedParts: (caseId: string) => `cases/${caseId}/copiedParts`,
  copiedPart: (caseId: string, revision: number, order: number) =>
    `cases/${caseId}/copiedParts/${partId(revision, order)}`,
  moderationLog: 'moderationLog',

  chores: 'chores',
  redraw: 'redraws/current',
  redrawPages: 'redraws/current/pages',
} as const;
