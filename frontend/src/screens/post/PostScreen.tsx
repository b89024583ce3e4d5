import type { ScreenProps } from '../../navigation/routes';
import { Pending } from '../../shared/components/Pending';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { PostForm } from './components/PostForm';
import { useOpenedDraft } from './drafts/useOpenedDraft';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const draft = useOpenedDraft(route.params?.workId);
  return (
    <Screen>
      {draft.data ? (
        <PostForm draft={draft.data} />
      ) : (
        <>
          <TopBar onBack={navigation.goBack} />
          <Pending query={draft} />
        </>
      )}
    </Screen>
  );
}
