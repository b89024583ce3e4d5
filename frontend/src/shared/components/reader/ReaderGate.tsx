import { isTextGenre } from '@meguri/domain/genre';
import type { Work } from '@meguri/domain/work';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSensitiveCover } from '../../hooks/useSensitiveCover';
import { useSession } from '../../hooks/useSession';
import { unlockQuery, useAccess } from '../../hooks/useWorkContent';
import { Pending } from '../Pending';
import { Screen } from '../Screen';
import { TopBar } from '../TopBar';

interface Props {
  work: Work;
  reads: 'images' | 'text';
  children: ReactNode;
}

/** A link can lead straight to a reader. This sends a locked or covered work to its detail. */
export function ReaderGate({ work, reads, children }: Props) {
  const navigation = useAppNavigation();
  const access = useAccess(work);
  const unlock = useQuery({ ...unlockQuery(useSession(), work.id), enabled: false });
  const { isCovered } = useSensitiveCover(work);

  const isWrongReader = isTextGenre(work.genre) !== (reads === 'text');
  const belongsOnDetail = access === 'locked' || isCovered || isWrongReader;
  useEffect(() => {
    if (belongsOnDetail) {
      navigation.replace('Work', { workId: work.id });
    }
  }, [belongsOnDetail, navigation, work.id]);

  const mayRead = access === 'open' && !belongsOnDetail;
  return mayRead ? children : <ReaderPending work={work} query={unlock} />;
}

/** Stands in for a reader that cannot show anything yet. */
export function ReaderPending({ work, query }: { work: Work } & ComponentProps<typeof Pending>) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TopBar title={work.title} onBack={navigation.goBack} />
      <Pending query={query} />
    </Screen>
  );
}
