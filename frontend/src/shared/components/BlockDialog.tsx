import { useTranslation } from 'react-i18next';
import { useBlock } from '../hooks/useBlock';
import { useProfile } from '../hooks/useProfile';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  uid: string;
  onClose: () => void;
}

export function BlockDialog({ uid, onClose }: Props) {
  const { t } = useTranslation();
  const handle = useProfile(uid).data?.handle;
  const block = useBlock(uid);
  return (
    <ConfirmDialog
      title={handle ? t('safety.block.title', { handle }) : t('safety.block.menu')}
      message={t('safety.block.message')}
      confirmLabel={t('safety.block.confirm')}
      onConfirm={block.mutate}
      onClose={onClose}
      isBusy={block.isPending}
      error={block.error}
    />
  );
}
