import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Sprout from 'lucide-react-native/icons/sprout';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/Button';
import { IconButton } from '../../shared/components/IconButton';
import { Message } from '../../shared/components/Message';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { FeedActions } from './components/FeedActions';
import { FeedGrid } from './components/FeedGrid';
import { useFeed } from './useFeed';

/** A link opens its screen over Home, and should not wait for a feed that nobody sees. */
export function HomeScreen() {
  const [wasSeen, setWasSeen] = useState(useAppNavigation().isFocused);
  useFocusEffect(useCallback(() => setWasSeen(true), []));
  return wasSeen && <HomeFeed />;
}

function HomeFeed() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const feed = useFeed(null);
  return (
    <Screen isTab>
      <TopBar title="Meguri">
        <IconButton
          icon={Search}
          label={t('feed.search')}
          onPress={() => navigation.navigate('Search')}
        />
        <FeedActions feed={feed} />
      </TopBar>
      <FeedGrid
        feed={feed}
        empty={
          <Message icon={Sprout} text={t('feed.empty')}>
            <Button label={t('feed.post')} onPress={() => navigation.navigate('Post')} />
          </Message>
        }
      />
    </Screen>
  );
}
