import { onlineManager } from '@tanstack/react-query';
import { compact, mean, retry, zip } from 'es-toolkit';
import pLimit from 'p-limit';
import type { ImageFile, SourceImage } from '../../../shared/ports/files';
import type { Session } from '../../../shared/ports/Ports';
import { supplied } from '../../../shared/ports/supplied';
import { logFailure } from '../../../shared/services/notices';
import { Failure, reasonOf } from '../../../shared/transforms/failure';
import type { DraftPage } from '../drafts/draft';
import { allEnded } from './allEnded';
import type { UploadJournal } from './uploadJournal';
import { planFiles, type PageStatus, type PlannedFile } from './UploadTransform';

// Prepared files wait for only this many pages, however long the work is.
const PAGES_IN_HAND = 8;
// Encoding a page takes longer than sending it, and each one holds a decoded picture.
const PREPARED_AT_ONCE = 3;
const FILES_AT_ONCE = 4;
const RETRIES = 2;
const RETRY_PAUSE_MS = 400;

export interface Upload {
  journal: UploadJournal;
  signal: AbortSignal;
  onStatus: (pageId: string, status: PageStatus) => void;
}

/** Sends what is not stored yet. A page that fails holds up no other, and fails the whole at the end. */
export async function uploadPages(
  session: Session,
  pages: DraftPage[],
  { journal, signal, onStatus }: Upload,
): Promise<void> {
  const { imageEditor, localFiles } = session;
  const preparing = pLimit(PREPARED_AT_ONCE);
  const sending = pLimit(FILES_AT_ONCE);

  async function prepare(page: DraftPage, files: PlannedFile[]): Promise<ImageFile[]> {
    const cuts = compact(files.map(file => file.cut));
    if (cuts.length < files.length) {
      throw new Failure('pageGone');
    }
    if (signal.aborted || !onlineManager.isOnline()) {
      throw new Failure('offline');
    }
    return imageEditor.render(await sourceOf(session, page), cuts);
  }

  async function send(blobPath: string, file: ImageFile, onProgress: (fraction: number) => void) {
    const put = () => supplied(session.mediaStore).put(blobPath, file, onProgress, signal);
    try {
      await retry(() => sending(put), { retries: RETRIES, delay: RETRY_PAUSE_MS, signal });
      await journal.noteStored(blobPath);
    } finally {
      await localFiles.discard(file.uri);
    }
  }

  async function uploadPage(page: DraftPage, files: PlannedFile[]): Promise<void> {
    const fractions = files.map(() => 0);
    const prepared = await preparing(prepare, page, files);
    const sends = zip(files, prepared).map(([{ blobPath }, file], index) =>
      send(blobPath, file, fraction => {
        fractions[index] = fraction;
        onStatus(page.id, { fraction: mean(fractions) });
      }),
    );
    await allEnded(sends);
  }

  const tasks = pages.map((page, index) => ({
    page,
    files: planFiles(page, index === 0).filter(file => !journal.isStored(file.blobPath)),
  }));
  await journal.noteStarted(tasks.flatMap(task => task.files.map(file => file.blobPath)));

  const arrived = await pLimit(PAGES_IN_HAND).map(tasks, async ({ page, files }) => {
    try {
      if (files.length > 0) {
        await uploadPage(page, files);
      }
      onStatus(page.id, { fraction: 1 });
      return true;
    } catch (error) {
      if (!signal.aborted) {
        logFailure(error);
        onStatus(page.id, { fraction: 0, failure: reasonOf(error) });
      }
      return false;
    }
  });
  if (signal.aborted || !arrived.every(Boolean)) {
    throw new Failure('uploadFailed');
  }
}

/** The picked file, or for a published page its first stored slice. */
export async function sourceOf(session: Session, page: DraftPage): Promise<SourceImage> {
  const { picked, files } = page;
  if (picked) {
    return { ...picked, uri: await session.localFiles.uriOfKept(picked.sourcePath) };
  }
  return {
    uri: supplied(session.mediaStore).getUrl(files.blobPath),
    // Its format is not known, so it is handled as one that can be transparent.
    mimeType: 'image/png',
    width: files.width,
    height: files.sliceHeight,
    orientation: 1,
  };
}
