import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { ON_DEVICE, readDeviceValue } from '../../../shared/hooks/useDeviceValue';
import { useSession } from '../../../shared/hooks/useSession';
import type { Session } from '../../../shared/ports/Ports';
import { newId } from '../../../shared/services/ids';
import { POSTING_DEFAULTS } from '../options/postingDefaults';
import type { OpenedDraft } from './draftKeeper';
import { loadDraft } from './DraftService';
import { blankValues } from './DraftTransform';
import { fetchAsDraft } from './OpenDraftService';

/** What the form starts from: a saved draft, else the published work, else the defaults. */
export function useOpenedDraft(routeWorkId: string | undefined) {
  const session = useSession();
  // A new draft puts its id into the route once it is saved, which must not open it again.
  const [workId] = useState(routeWorkId);
  return useQuery({
    ...ON_DEVICE,
    queryKey: ['openedDraft', useId()],
    queryFn: () => openDraft(session, workId),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
  });
}

async function openDraft(session: Session, workId: string | undefined): Promise<OpenedDraft> {
  if (!workId) {
    const values = blankValues(await readDeviceValue(session.uid, POSTING_DEFAULTS));
    return { id: newId(session), isEdit: false, values, isSaved: false };
  }
  const saved = await loadDraft(session, workId);
  return { ...(saved ?? (await fetchAsDraft(session, workId))), isSaved: saved !== null };
}
