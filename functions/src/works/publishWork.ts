import { isTextGenre } from '@meguri/domain/genre';
import { paths } from '@meguri/domain/paths';
import { toSearchKey } from '@meguri/domain/text/normalize';
import type { Work } from '@meguri/domain/work';
import type { PublishRequest } from '@meguri/domain/workCalls';
import { isEqual, uniq } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { refuseIfSuspended } from '../accounts/account';
import { spendQuota } from '../accounts/quota';
import { claimFiles } from '../files/claims';
import { filesOfPage } from '../files/releaseFiles';
import { announceWork } from '../notifications/announceWork';
import type { Server } from '../server';
import { refuse } from '../shared/callable';
import { describeImages, describeText } from './describeContent';
import { readOwnWork } from './ownWork';
import { pruneContent } from './pruneContent';

/** Switches revision, fields and price in one write, so that nobody reads half an edit. */
export async function publishWork(server: Server, uid: string, request: PublishRequest) {
  await refuseIfSuspended(server, uid);
  await server.db.runTransaction(async transaction => {
    const current = await readOwnWork(server, transaction, uid, request.workId);
    if (current && isRepeatOf(current, request)) {
      return;
    }
    checkSuccession(current, request);
    await switchRevision(server, transaction, { uid, current, request });
  });
  return null;
}

function isRepeatOf(work: Work, { revision, fields }: PublishRequest): boolean {
  return isEqual(work, { ...work, ...fields, revision, status: 'published' });
}

function checkSuccession(current: Work | null, { revision, fields }: PublishRequest): void {
  if (current && current.status !== 'published') {
    refuse(current.status === 'hidden' ? 'workHidden' : 'gone');
  }
  if (revision !== (current?.revision ?? 0) + 1) {
    refuse('editConflict');
  }
  if (current && current.genre !== fields.genre) {
    refuse('invalidInput', 'A published work keeps its genre.');
  }
}

interface Switch {
  uid: string;
  current: Work | null;
  request: PublishRequest;
}

async function switchRevision(
  server: Server,
  transaction: Transaction,
  { uid, current, request }: Switch,
): Promise<void> {
  const { db } = server;
  const { workId, revision, fields, partCount } = request;
  const isText = isTextGenre(fields.genre);
  const readParts = async (path: string) =>
    (await transaction.get(db.collection(path).where('revision', '==', revision))).docs;

  const [pages, chunks] = await Promise.all([
    readParts(paths.pages(workId)),
    readParts(paths.chunks(workId)),
  ]);
  const parts = (isText ? chunks : pages).slice(0, partCount);
  const { outline, ...content } = isText
    ? describeText(parts, request)
    : describeImages(parts, request, uid);

  const now = FieldValue.serverTimestamp();
  if (current) {
    const thumbnailPath = current.cover?.thumbnailPath ?? null;
    pruneContent.schedule(server, transaction, { uid, workId, below: revision, thumbnailPath });
  } else {
    await spendQuota(server, transaction, uid, 'publish');
    announceWork.schedule(server, transaction, { workId, creatorId: uid, title: fields.title });
  }
  // An earlier attempt at this revision may have been longer, or of another genre.
  [...pages, ...chunks]
    .filter(part => !parts.includes(part))
    .forEach(leftover => transaction.delete(leftover.ref));
  if (outline) {
    transaction.set(db.doc(paths.outline(workId)), { ...outline, revision });
  }
  claimFiles(server, transaction, paths.fileClaim(uid, 'work', workId), {
    holderId: workId,
    blobPaths: content.cover ? [content.cover.thumbnailPath, ...parts.flatMap(filesOfPage)] : [],
  });
  transaction.update(db.doc(paths.work(workId)), {
    ...fields,
    ...content,
    revision,
    searchKey: toSearchKey(fields.title),
    tagKeys: uniq(fields.tags.map(toSearchKey)),
    updatedAt: now,
    ...(!current && {
      status: 'published',
      randKey: Math.random(),
      likeCount: 0,
      seriesId: null,
      seriesOrder: null,
      publishedAt: now,
    }),
  });
}
