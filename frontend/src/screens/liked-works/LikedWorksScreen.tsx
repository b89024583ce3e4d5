import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Message } from '../../shared/components/Message';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { WorkGrid } from '../../shared/components/WorkGrid';
import { useLikedWorks } from '../../shared/hooks/useWorkLists';

export function LikedWorksScreen({ navigation }: ScreenProps<'LikedWorks'>) {
  const { t } = useTranslation();
  const works = useLikedWorks();
  return (
    <Screen>
      <TopBar title={t('work.liked.title')} onBack={navigation.goBack} />
      <WorkGrid list={works} empty={<Message icon={Heart} text={t('work.liked.empty')} />} />
    </Screen>
  );
}
