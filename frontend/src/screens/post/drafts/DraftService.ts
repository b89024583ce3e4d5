import { compact, differenceBy, orderBy, range } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Session } from '../../../shared/ports/Ports';
import {
  listStored,
  readStored,
  removeStored,
  userKey,
  writeAllStored,
} from '../../../shared/services/deviceStorage';
import { draftHeadSchema, type Draft, type DraftHead, type DraftValues } from './draft';

const HEAD = 'head';

// Publishing may remove a draft just as its form saves it.
const inTurn = pLimit(1);

export function draftKey({ uid }: Session, draftId: string, name: string): string {
  return userKey(uid, `drafts/${draftId}/${name}`);
}

function draftFolder({ uid }: Session, draftId: string): string {
  return `${uid}/drafts/${draftId}`;
}

export function pageFolder(session: Session, draftId: string, pageId: string): string {
  return `${draftFolder(session, draftId)}/${pageId}`;
}

// Android cannot read back a value over 2 MB, and a keystroke should not write a whole novel.
function partKey(session: Session, draftId: string, index: number): string {
  return draftKey(session, draftId, `body/${index}`);
}

/** Latest first. */
export async function listDrafts({ uid }: Session): Promise<DraftHead[]> {
  const keys = (await listStored(userKey(uid, 'drafts/'))).filter(key => key.endsWith(HEAD));
  const heads = await Promise.all(keys.map(key => readStored(key, draftHeadSchema)));
  return orderBy(compact(heads), ['savedAtMs'], ['desc']);
}

export async function loadDraft(session: Session, id: string): Promise<Draft | null> {
  const head = await readStored(draftKey(session, id, HEAD), draftHeadSchema);
  if (!head) {
    return null;
  }
  const parts = await Promise.all(
    range(head.bodyParts).map(index => readStored(partKey(session, id, index), z.string())),
  );
  const body = parts.map(part => part ?? '');
  return { id, isEdit: head.isEdit, values: { ...head.values, body } };
}

/** Writes what differs from the values saved before, then removes what is no longer named. */
export function saveDraft(session: Session, draft: Draft, before: DraftValues | null) {
  return inTurn(async () => {
    const isStillThere = await readStored(draftKey(session, draft.id, HEAD), z.unknown());
    await writeChanges(session, draft, isStillThere ? before : null);
  });
}

async function writeChanges(
  session: Session,
  { id, isEdit, values: { body, ...values } }: Draft,
  before: DraftValues | null,
): Promise<void> {
  const head: DraftHead = { id, isEdit, values, bodyParts: body.length, savedAtMs: Date.now() };
  const changes: Record<string, unknown> = { [draftKey(session, id, HEAD)]: head };
  body.forEach((part, index) => {
    if (part !== before?.body[index]) {
      changes[partKey(session, id, index)] = part;
    }
  });
  await writeAllStored(changes);

  const droppedParts = range(body.length, before?.body.length ?? 0);
  await removeStored(droppedParts.map(index => partKey(session, id, index)));
  for (const page of differenceBy(before?.pages ?? [], values.pages, each => each.id)) {
    await session.localFiles.removeKept(pageFolder(session, id, page.id));
  }
}

export function removeDraft(session: Session, id: string): Promise<void> {
  return inTurn(async () => {
    await removeStored(await listStored(draftKey(session, id, '')));
    await session.localFiles.removeKept(draftFolder(session, id));
  });
}
