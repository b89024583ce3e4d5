import type { Action } from '@meguri/domain/moderation';
import type { ReportStatus } from '@meguri/domain/report';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { pagedQuery, usePaged } from '../../shared/hooks/usePaged';
import { useSession } from '../../shared/hooks/useSession';
import type { Session } from '../../shared/ports/Ports';
import { showNotice } from '../../shared/services/notices';
import { changeCachedWork, refreshWorks } from '../../shared/services/workCache';
import type { Cursor, Page } from '../../shared/transforms/page';
import {
  fetchCase,
  fetchCases,
  fetchLog,
  fetchPieces,
  fetchReports,
  moderate,
  type CaseFile,
} from './ModerationService';
import type { Piece } from './ModerationTransform';

const MODERATION = 'moderation';

// Moderators share the queue, and what was reported must not stay on their devices.
const NEVER_KEPT = { staleTime: 0, meta: { isTransient: true } };

function useList<Item>(
  name: unknown[],
  fetchPage: (session: Session, cursor: Cursor | null) => Promise<Page<Item>>,
) {
  const session = useSession();
  return usePaged({
    ...pagedQuery([MODERATION, ...name], cursor => fetchPage(session, cursor)),
    ...NEVER_KEPT,
  });
}

export function useCases(status: ReportStatus) {
  return useList(['cases', status], (session, cursor) => fetchCases(session, status, cursor));
}

export function useReports(caseId: string) {
  return useList(['reports', caseId], (session, cursor) => fetchReports(session, caseId, cursor));
}

export function useLog(caseId: string) {
  return useList(['log', caseId], (session, cursor) => fetchLog(session, caseId, cursor));
}

/** The pages or text of a reported revision. With null, there are none to ask for. */
export function usePieces(caseId: string, revision: number | null) {
  return useList<Piece>(['pieces', caseId, revision], async (session, cursor) =>
    revision === null
      ? { items: [], next: null }
      : fetchPieces(session, { caseId, revision }, cursor),
  );
}

export function useCase(caseId: string) {
  const session = useSession();
  return useQuery({
    queryKey: [MODERATION, 'case', caseId],
    queryFn: () => fetchCase(session, caseId),
    ...NEVER_KEPT,
  });
}

export function useDecision({ id: caseId, target }: CaseFile) {
  const { t } = useTranslation();
  const session = useSession();
  const client = useQueryClient();
  return useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (action: Action) => moderate(session, { caseId, action }),
    onSuccess: async (_, action) => {
      if (target.kind === 'work') {
        changeCachedWork(client, target.id, work => (action === 'hide' ? null : work));
        void refreshWorks(client, target.id);
      }
      await client.invalidateQueries({ queryKey: [MODERATION] });
      showNotice(t(`moderation.actions.${action}.done`));
    },
  });
}
