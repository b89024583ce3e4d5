import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { useSession } from '../../shared/hooks/useSession';
import { showNotice } from '../../shared/services/notices';
import { putWork, refreshWorks } from '../../shared/services/workCache';
import { countBuyers, deleteWork } from './WorkService';

export function useDeleteWork(workId: string) {
  const { t } = useTranslation();
  const session = useSession();
  const client = useQueryClient();
  const navigation = useAppNavigation();

  const buyers = useQuery({
    queryKey: ['buyers', workId],
    queryFn: () => countBuyers(session, workId),
    networkMode: 'always',
    gcTime: 0,
    meta: { isTransient: true },
  });
  const deletion = useMutation({
    meta: { showsOwnFailure: true },
    mutationFn: () => deleteWork(session, workId),
    onSuccess: () => {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      putWork(client, workId, null);
      void refreshWorks(client, workId);
      showNotice(t('work.delete.done'));
    },
  });
  return { buyers, deletion };
}
