import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { ConfirmDialog } from '../../shared/components/ConfirmDialog';
import { Pending } from '../../shared/components/Pending';
import { Screen, ScrollBody } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { Consequences } from './components/Consequences';
import { ProofForm } from './components/ProofForm';
import { useDeleteAccount } from './useDeleteAccount';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { ways, proof, deletion, proven, cancel } = useDeleteAccount();
  return (
    <Screen>
      <TopBar title={t('settings.deleteAccount')} onBack={navigation.goBack} />
      <ScrollBody>
        <Consequences />
        {ways.data ? <ProofForm {...ways.data} proof={proof} /> : <Pending query={ways} />}
      </ScrollBody>
      {proven && (
        <ConfirmDialog
          title={t('safety.deletion.confirm.title')}
          message={t('safety.deletion.confirm.message')}
          confirmLabel={t('safety.deletion.confirm.button')}
          onConfirm={() => deletion.mutate(proven)}
          onClose={cancel}
          isBusy={deletion.isPending}
          error={deletion.error}
        />
      )}
    </Screen>
  );
}
