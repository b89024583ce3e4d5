import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Message } from '../../shared/components/Message';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { FeedActions } from './components/FeedActions';
import { FeedGrid } from './components/FeedGrid';
import { useFeed } from './useFeed';

export function TagFeedScreen({ route, navigation }: ScreenProps<'TagFeed'>) {
  const { t } = useTranslation();
  const feed = useFeed(route.params.tag);
  return (
    <Screen>
      <TopBar title={`#${route.params.tag}`} onBack={navigation.goBack}>
        <FeedActions feed={feed} />
      </TopBar>
      <FeedGrid feed={feed} empty={<Message icon={Hash} text={t('feed.emptyTag')} />} />
    </Screen>
  );
}
