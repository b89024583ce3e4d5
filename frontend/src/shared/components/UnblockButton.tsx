import { useTranslation } from 'react-i18next';
import { useUnblock } from '../hooks/useBlock';
import { Button } from './Button';

export function UnblockButton({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const unblock = useUnblock(uid);
  return (
    <Button
      variant="outlined"
      label={t('safety.blocked.undo')}
      onPress={unblock.mutate}
      isBusy={unblock.isPending}
    />
  );
}
