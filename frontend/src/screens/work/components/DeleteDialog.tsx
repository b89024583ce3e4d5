import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Text } from '../../../shared/components/Text';
import { useDeleteWork } from '../useDeleteWork';

interface Props {
  workId: string;
  onClose: () => void;
}

export function DeleteDialog({ workId, onClose }: Props) {
  const { t } = useTranslation();
  const { buyers, deletion } = useDeleteWork(workId);
  return (
    <ConfirmDialog
      title={t('work.delete.title')}
      message={t('work.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={deletion.mutate}
      onClose={onClose}
      isBusy={buyers.isPending || deletion.isPending}
      error={deletion.error ?? buyers.error}
    >
      {buyers.data ? (
        <Text color="points">{t('work.delete.buyers', { count: buyers.data })}</Text>
      ) : null}
    </ConfirmDialog>
  );
}
