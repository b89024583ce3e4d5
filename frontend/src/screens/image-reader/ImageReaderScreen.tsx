import type { Work } from '@meguri/domain/work';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Pending } from '../../shared/components/Pending';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { WithWork } from '../../shared/components/WithWork';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { useDeviceValue } from '../../shared/hooks/useDeviceValue';
import { useSensitiveCover } from '../../shared/hooks/useSensitiveCover';
import { useSession } from '../../shared/hooks/useSession';
import { pagesQuery, unlockQuery, useAccess } from '../../shared/hooks/useWorkContent';
import { PageReader } from './components/PageReader';
import { BOOKMARKS } from './useBookmark';

export function ImageReaderScreen({ route: { params } }: ScreenProps<'ImageReader'>) {
  return (
    <WithWork workId={params.workId}>
      {work => <Opening key={`${work.id} ${work.revision}`} work={work} askedPage={params.page} />}
    </WithWork>
  );
}

function Opening({ work, askedPage }: { work: Work; askedPage: number | undefined }) {
  const session = useSession();
  const navigation = useAppNavigation();
  const access = useAccess(work);
  const { isCovered } = useSensitiveCover(work);

  // A link can lead straight here. The detail is where a work is unlocked or uncovered.
  const belongsOnDetail = access === 'locked' || isCovered || !work.cover;
  useEffect(() => {
    if (belongsOnDetail) {
      navigation.replace('Work', { workId: work.id });
    }
  }, [belongsOnDetail, navigation, work.id]);

  const mayRead = access === 'open' && !belongsOnDetail;
  const unlock = useQuery({ ...unlockQuery(session, work.id), enabled: false });
  const pages = useQuery({ ...pagesQuery(session, work), enabled: mayRead });
  const bookmarks = useDeviceValue(BOOKMARKS);

  if (!mayRead || !pages.data || !bookmarks) {
    return (
      <Screen>
        <TopBar title={work.title} onBack={navigation.goBack} />
        <Pending query={access === 'unknown' ? unlock : pages} />
      </Screen>
    );
  }
  const saved = bookmarks.find(bookmark => bookmark.workId === work.id);
  return <PageReader work={work} pages={pages.data} saved={saved} askedPage={askedPage} />;
}
