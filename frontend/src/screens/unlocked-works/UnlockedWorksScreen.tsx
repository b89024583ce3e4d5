import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Message } from '../../shared/components/Message';
import { PagedList } from '../../shared/components/PagedList';
import { ListBody, Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { layout } from '../../shared/theme/layout';
import { UnlockRow } from './components/UnlockRow';
import { useUnlocks } from './useUnlocks';

export function UnlockedWorksScreen({ navigation }: ScreenProps<'UnlockedWorks'>) {
  const { t } = useTranslation();
  const unlocks = useUnlocks();
  return (
    <Screen>
      <TopBar title={t('points.unlocked.title')} onBack={navigation.goBack} />
      <ListBody>
        <PagedList
          list={unlocks}
          keyExtractor={unlock => unlock.workId}
          renderItem={({ item }) => <UnlockRow unlock={item} />}
          empty={<Message icon={LockOpen} text={t('points.unlocked.empty')} />}
          contentContainerStyle={layout.gutter}
        />
      </ListBody>
    </Screen>
  );
}
