import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { ON_DEVICE } from '../../../shared/hooks/useDeviceValue';
import { useSession } from '../../../shared/hooks/useSession';
import type { Session } from '../../../shared/ports/Ports';
import { discardDraft } from '../publishing/PublishService';
import { listDrafts } from './DraftService';

export function draftsQuery(session: Session) {
  return queryOptions({ ...ON_DEVICE, queryKey: ['drafts'], queryFn: () => listDrafts(session) });
}

export function useDrafts() {
  return useQuery(draftsQuery(useSession()));
}

export function useDiscardDraft() {
  const session = useSession();
  const client = useQueryClient();
  return useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (draftId: string) => discardDraft(session, draftId),
    onSuccess: () => void client.invalidateQueries(draftsQuery(session)),
  });
}
