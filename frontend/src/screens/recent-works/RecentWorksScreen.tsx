import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { ConfirmDialog } from '../../shared/components/ConfirmDialog';
import { IconButton } from '../../shared/components/IconButton';
import { Message } from '../../shared/components/Message';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { WorkGrid } from '../../shared/components/WorkGrid';
import { useRecentList } from './useRecentList';

export function RecentWorksScreen({ navigation }: ScreenProps<'RecentWorks'>) {
  const { t } = useTranslation();
  const { list, canClear, clear } = useRecentList();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Screen>
      <TopBar title={t('search.recent.title')} onBack={navigation.goBack}>
        <IconButton
          icon={Trash}
          label={t('search.recent.clearAll')}
          onPress={() => setIsAsking(true)}
          disabled={!canClear}
        />
      </TopBar>
      <WorkGrid list={list} empty={<Message icon={Clock} text={t('search.recent.empty')} />} />
      {isAsking && (
        <ConfirmDialog
          title={t('search.recent.clearTitle')}
          message={t('search.recent.clearMessage')}
          confirmLabel={t('search.recent.clear')}
          onConfirm={() => {
            clear();
            setIsAsking(false);
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
