import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { GenreFilter } from '../../../shared/components/GenreFilter';
import { Message } from '../../../shared/components/Message';
import { WorkGrid } from '../../../shared/components/WorkGrid';
import type { Feed } from '../useFeed';

interface Props {
  feed: Feed;
  empty: ReactElement;
}

export function FeedGrid({ feed, empty }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <GenreFilter genre={feed.genre} onChange={feed.chooseGenre} />
      <WorkGrid
        list={feed.list}
        topKey={feed.setKey}
        empty={empty}
        end={
          <Message icon={RefreshCw} text={t('feed.end')}>
            <Button
              icon={Shuffle}
              label={t('feed.again')}
              onPress={feed.shuffle}
              isBusy={feed.isShuffling}
            />
          </Message>
        }
      />
    </>
  );
}
