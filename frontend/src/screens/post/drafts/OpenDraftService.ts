import { isTextGenre } from '@meguri/domain/genre';
import type { Work } from '@meguri/domain/work';
import { pageFilesSchema, type WorkPage } from '@meguri/domain/workContent';
import type { Session } from '../../../shared/ports/Ports';
import { fetchBody, fetchPages } from '../../../shared/services/contentService';
import { newBlobPath, newId } from '../../../shared/services/ids';
import { fetchWork } from '../../../shared/services/workService';
import { Failure } from '../../../shared/transforms/failure';
import { fetchLinks } from '../links/LinkService';
import type { Draft, DraftPage } from './draft';
import { valuesOf } from './DraftTransform';

/** The draft with which an edit of a published work begins. */
export async function fetchAsDraft(session: Session, workId: string): Promise<Draft> {
  const work = await fetchWork(session, workId);
  if (work?.creatorId !== session.uid) {
    throw new Failure('gone');
  }
  const isText = isTextGenre(work.genre);
  const [pages, body, links] = await Promise.all([
    isText ? [] : fetchPages(session, work),
    isText ? fetchBody(session, work) : '',
    fetchLinks(session, work),
  ]);
  const draftPages = pages.map(page => toDraftPage(session, work, page));
  return { id: workId, isEdit: true, values: valuesOf(work, { pages: draftPages, body, links }) };
}

function toDraftPage(session: Session, { cover }: Work, page: WorkPage): DraftPage {
  return {
    id: newId(session),
    alt: page.alt,
    files: pageFilesSchema.parse(page),
    thumbnail:
      cover && page.order === 0
        ? { blobPath: cover.thumbnailPath, color: cover.color }
        : { blobPath: newBlobPath(session), color: null },
    picked: null,
  };
}
