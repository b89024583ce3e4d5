import { isTextGenre } from '@meguri/domain/genre';
import type { Work, WorkFields } from '@meguri/domain/work';
import { discardDraftCall, publishWorkCall, type Thumbnail } from '@meguri/domain/workCalls';
import { blobPathsOf } from '@meguri/domain/workContent';
import { difference } from 'es-toolkit';
import type { Session } from '../../../shared/ports/Ports';
import { fetchPages } from '../../../shared/services/contentService';
import { call } from '../../../shared/services/functions';
import { fetchWork } from '../../../shared/services/workService';
import { Failure } from '../../../shared/transforms/failure';
import type { Draft, DraftPage } from '../drafts/draft';
import { removeDraft } from '../drafts/DraftService';
import { saveLinks } from '../links/LinkService';
import { allEnded } from './allEnded';
import { bodyParts, claimWork, pageParts, writeParts } from './RevisionService';
import { openJournal } from './uploadJournal';
import { sourceOf, uploadPages, type Upload } from './UploadService';
import { planFiles } from './UploadTransform';

interface Publication extends Omit<Upload, 'journal'> {
  fields: WorkFields;
  /** From here on the work is public, whatever becomes of its links. */
  onPublished: () => void;
}

/** Safe to repeat after any failure: a work that got published after all is simply edited. */
export async function publishDraft(
  session: Session,
  { id: workId, values }: Draft,
  { fields, onPublished, ...upload }: Publication,
): Promise<Work> {
  const isText = isTextGenre(fields.genre);
  const pages = isText ? [] : values.pages;
  const journal = await openJournal(session, workId);
  const before = await claimWork(session, workId);
  const revisionBefore = before?.revision ?? 0;
  if (journal.read().revision !== revisionBefore) {
    await journal.noteRevision(revisionBefore, await fetchFilesOf(session, before));
  }

  const uploaded = uploadPages(session, pages, { ...upload, journal });
  // Another device may be editing a published work, so its parts are written at the last moment.
  if (before) {
    await uploaded;
  }
  const next = { workId, revision: revisionBefore + 1 };
  const parts = isText ? bodyParts(next, values.body) : pageParts(next, pages);
  const [, , thumbnail] = await allEnded([
    uploaded,
    writeParts(session, parts, upload.signal),
    pages[0] ? describeThumbnail(session, pages[0]) : null,
  ]);
  if (upload.signal.aborted) {
    throw new Failure('uploadFailed');
  }
  const partCount = parts.flat().length;
  await call(session, publishWorkCall, { ...next, fields, partCount, thumbnail });
  onPublished();

  const work = await fetchWork(session, workId);
  if (!work) {
    throw new Failure('gone');
  }
  if (before ?? Object.values(values.links).flat().length > 0) {
    await saveLinks(session, work, values);
  }
  const named = pages.flatMap((page, at) => planFiles(page, at === 0)).map(file => file.blobPath);
  const hasLeftovers = difference(journal.read().startedPaths, named).length > 0;
  await (hasLeftovers ? discardDraft : removeDraft)(session, workId);
  return work;
}

/** Removes a draft, and has the server remove what it sent that the work does not name. */
export async function discardDraft(session: Session, workId: string): Promise<void> {
  const journal = await openJournal(session, workId);
  const { revision, startedPaths } = journal.read();
  if (revision !== null) {
    // If the answer is lost, the draft stays although its files are gone.
    await journal.forgetStored();
    await call(session, discardDraftCall, { workId, blobPaths: startedPaths });
  }
  await removeDraft(session, workId);
}

async function fetchFilesOf(session: Session, work: Work | null): Promise<string[]> {
  return work?.cover
    ? [work.cover.thumbnailPath, ...(await fetchPages(session, work)).flatMap(blobPathsOf)]
    : [];
}

async function describeThumbnail(session: Session, first: DraftPage): Promise<Thumbnail> {
  const { blobPath, color } = first.thumbnail;
  return {
    blobPath,
    color: color ?? (await session.imageEditor.averageColor(await sourceOf(session, first))),
  };
}
