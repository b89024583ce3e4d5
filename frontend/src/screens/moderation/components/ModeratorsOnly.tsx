import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Message } from '../../../shared/components/Message';
import { Pending } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import { TopBar } from '../../../shared/components/TopBar';
import { useAccount } from '../../../shared/hooks/useAccount';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';

interface Props {
  title: string;
  children: ReactNode;
}

/** The rules keep everyone else out. This only tells them so. */
export function ModeratorsOnly({ title, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const role = account.data?.role;
  return (
    <Screen>
      <TopBar title={title} onBack={navigation.goBack} />
      {role === undefined && <Pending query={account} />}
      {role === 'user' && <Message icon={Shield} text={t('moderation.moderatorsOnly')} />}
      {role === 'moderator' && children}
    </Screen>
  );
}
