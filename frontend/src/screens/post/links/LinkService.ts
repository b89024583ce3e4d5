import { setNextPartCall } from '@meguri/domain/link';
import { paths } from '@meguri/domain/paths';
import type { Work } from '@meguri/domain/work';
import { compact, difference, intersection } from 'es-toolkit';
import { doc, serverTimestamp } from 'firebase/firestore';
import type { Session } from '../../../shared/ports/Ports';
import { commit } from '../../../shared/services/firestore';
import { call } from '../../../shared/services/functions';
import { fetchNeighbour, fetchRelatedIds } from '../../../shared/services/linkService';
import { fetchPublishedWorks } from '../../../shared/services/workService';
import { Failure } from '../../../shared/transforms/failure';
import type { DraftLinks, DraftValues, LinkedWork, LinkKind } from '../drafts/draft';

const toLinked = (works: (Work | null)[]) => compact(works).map(({ id, title }) => ({ id, title }));
const idsOf = (works: LinkedWork[]) => works.map(work => work.id);

export async function fetchLinks(session: Session, work: Work): Promise<DraftLinks> {
  const [series, related] = await Promise.all([
    fetchSeriesLinks(session, work),
    fetchRelatedIds(session, work.id).then(ids => fetchPublishedWorks(session, ids)),
  ]);
  return { ...series, related: toLinked(related) };
}

async function fetchSeriesLinks(session: Session, work: Work) {
  const [previous, next] = await Promise.all([
    fetchNeighbour(session, work, 'previous'),
    fetchNeighbour(session, work, 'next'),
  ]);
  return { previous: toLinked([previous]), next: toLinked([next]) };
}

/** Says in the picker what the server would say only after publishing. */
export async function checkPlaceIsFree(
  session: Session,
  workId: string,
  { kind, target }: { kind: LinkKind; target: Work },
): Promise<void> {
  if (kind !== 'related') {
    const holder = await fetchNeighbour(session, target, kind === 'next' ? 'previous' : 'next');
    if (holder && holder.id !== workId) {
      throw new Failure('seriesTaken');
    }
  }
}

/** Makes the work's links the draft's. Safe to repeat: it changes only what differs. */
export async function saveLinks(
  session: Session,
  work: Work,
  { links, neighbourIds = [] }: DraftValues,
): Promise<void> {
  const [series, relatedIds, related] = await Promise.all([
    fetchSeriesLinks(session, work),
    fetchRelatedIds(session, work.id),
    fetchPublishedWorks(session, idsOf(links.related)),
  ]);
  const had = { previous: idsOf(series.previous), next: idsOf(series.next), related: relatedIds };
  const wanted = { ...links, related };
  const dropped = (kind: LinkKind) => difference(had[kind], idsOf(wanted[kind]));
  const cut = (kind: LinkKind) => intersection(dropped(kind), neighbourIds);
  const added = (kind: LinkKind) => difference(idsOf(wanted[kind]), had[kind]);
  const linkTo = (toWorkId: string) => doc(session.db, paths.link(work.id, toWorkId));

  // Old links go first, since a new one may need their place.
  if (dropped('related').length > 0) {
    await commit(session, write => dropped('related').map(id => write.delete(linkTo(id))));
  }
  for (const step of [
    ...cut('previous').map(workId => ({ workId, nextWorkId: null })),
    ...cut('next').map(() => ({ workId: work.id, nextWorkId: null })),
    ...added('previous').map(workId => ({ workId, nextWorkId: work.id })),
    ...added('next').map(nextWorkId => ({ workId: work.id, nextWorkId })),
  ]) {
    await call(session, setNextPartCall, step);
  }
  if (added('related').length > 0) {
    const link = { fromWorkId: work.id, kind: 'related', createdAt: serverTimestamp() };
    await commit(session, write =>
      added('related').map(toWorkId => write.set(linkTo(toWorkId), { ...link, toWorkId })),
    );
  }
}
