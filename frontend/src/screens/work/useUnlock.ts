import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../shared/hooks/useSession';
import { unlockQuery } from '../../shared/hooks/useWorkContent';
import { showNotice } from '../../shared/services/notices';
import { refreshBooks } from '../../shared/services/pointCache';
import { workKeys } from '../../shared/services/workCache';
import { unlockWork } from './UnlockService';

export function useUnlock(workId: string) {
  const { t } = useTranslation();
  const session = useSession();
  const client = useQueryClient();

  return useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: (expectedPrice: number) => unlockWork(session, { workId, expectedPrice }),
    onSuccess: async () => {
      const { queryKey } = unlockQuery(session, workId);
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, true);
      refreshBooks(client);
      showNotice(t('points.unlock.done'));
    },
    onError: () => void client.invalidateQueries({ queryKey: workKeys.one(workId) }),
  });
}
