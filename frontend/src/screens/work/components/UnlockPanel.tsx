import { shortfallOf, type Account } from '@meguri/domain/account';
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

/** The terms as they stood at the tap. They must not change under the finger that agrees to them. */
interface Terms {
  price: number;
  account?: Account;
  isShort: boolean;
}

export function UnlockPanel({ work }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { data: account } = useAccount();
  const unlock = useUnlock(work.id);
  const [terms, setTerms] = useState<Terms | null>(null);
  const close = () => setTerms(null);

  function ask(): void {
    const price = work.pointPrice;
    unlock.reset();
    setTerms({ price, account, isShort: account !== undefined && shortfallOf(account, price) > 0 });
  }

  function agree(price: number): void {
    close();
    unlock.mutate(price, {
      onError: error => {
        if (reasonOf(error) === 'balanceTooLow') {
          setTerms({ price, isShort: true });
        }
      },
    });
  }

  function goToPoints(): void {
    close();
    unlock.reset();
    navigation.push('Points', { forWorkId: work.id });
  }

  const question = terms?.isShort ? 'short' : 'ask';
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

      {terms && (
        <ConfirmDialog
          title={t(`points.unlock.${question}.title`)}
          message={t(`points.unlock.${question}.message`)}
          confirmLabel={t(`points.unlock.${question}.confirm`)}
          onConfirm={terms.isShort ? goToPoints : () => agree(terms.price)}
          onClose={close}
        >
          <UnlockFigures price={terms.price} account={terms.account} />
        </ConfirmDialog>
      )}
    </View>
  );
}
