import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Message } from '../../shared/components/Message';
import { Pending } from '../../shared/components/Pending';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { layout } from '../../shared/theme/layout';
import { DraftRow } from './drafts/DraftRow';
import { useDrafts } from './drafts/useDrafts';

export function DraftsScreen({ navigation }: ScreenProps<'Drafts'>) {
  const { t } = useTranslation();
  const drafts = useDrafts();
  return (
    <Screen>
      <TopBar title={t('post.drafts.title')} onBack={navigation.goBack} />
      {drafts.data ? (
        <FlatList
          data={drafts.data}
          renderItem={({ item }) => (
            <DraftRow draft={item} onOpen={() => navigation.push('Post', { workId: item.id })} />
          )}
          ListEmptyComponent={<Message icon={FilePen} text={t('post.drafts.empty')} />}
          contentContainerStyle={[layout.column, layout.gutter]}
        />
      ) : (
        <Pending query={drafts} />
      )}
    </Screen>
  );
}
