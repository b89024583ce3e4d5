import Shuffle from 'lucide-react-native/icons/shuffle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import type { Feed } from '../useFeed';

export function FeedActions({ feed }: { feed: Feed }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={Undo2}
        label={t('feed.previousSet')}
        onPress={() => feed.undo?.()}
        disabled={!feed.undo}
      />
      <IconButton
        icon={Shuffle}
        color="accentText"
        label={t('feed.shuffle')}
        onPress={feed.shuffle}
        disabled={feed.isShuffling}
      />
    </>
  );
}
