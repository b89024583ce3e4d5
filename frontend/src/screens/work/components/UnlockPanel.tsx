import { shortfallOf } from '@meguri/domain/account';
import type { Work } from '@meguri/domain/work';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { FailureText } from '../../../shared/components/ErrorText';
import { Text } from '../../../shared/components/Text';
import { useAccount } from '../../../shared/hooks/useAccount';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { layout } from '../../../shared/theme/layout';
import { Failure, reasonOf } from '../../../shared/transforms/failure';
import { useUnlock } from '../useUnlock';
import { UnlockFigures } from './UnlockFigures';

interface Props {
  work: Work;
}

const isTooLow = (error: unknown) => reasonOf(error) === 'balanceTooLow';

export function UnlockPanel({ work }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { data: account } = useAccount();
  const unlock = useUnlock(work.id);
  // Kept from the tap: a price must not change under the finger that agrees to it.
  const [askedPrice, setAskedPrice] = useState<number | null>(null);
  const close = () => setAskedPrice(null);

  const price = askedPrice ?? work.pointPrice;
  const isShort = isTooLow(unlock.error) || (account && shortfallOf(account, price) > 0);
  const question = isShort ? 'short' : 'ask';

  function ask(): void {
    unlock.reset();
    setAskedPrice(work.pointPrice);
  }

  function agree(): void {
    close();
    unlock.mutate(price, { onError: error => setAskedPrice(isTooLow(error) ? price : null) });
  }

  function goToPoints(): void {
    close();
    unlock.reset();
    navigation.push('Points', { forWorkId: work.id });
  }

  return (
    <View style={layout.stack}>
      <Button
        icon={LockOpen}
        label={t('points.unlock.action', { count: work.pointPrice })}
        isBusy={unlock.isPending}
        disabled={!isOnline}
        onPress={ask}
      />
      {account && (
        <Text variant="note" centered>
          {t('points.unlock.balance', { points: account.pointBalance })}
        </Text>
      )}
      <FailureText error={isOnline ? unlock.error : new Failure('offline')} />

      {askedPrice !== null && (
        <ConfirmDialog
          title={t(`points.unlock.${question}.title`)}
          message={t(`points.unlock.${question}.message`)}
          confirmLabel={t(`points.unlock.${question}.confirm`)}
          onConfirm={isShort ? goToPoints : agree}
          onClose={close}
        >
          <UnlockFigures price={price} account={account} />
        </ConfirmDialog>
      )}
    </View>
  );
}
