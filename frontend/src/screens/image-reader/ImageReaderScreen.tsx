import type { Work } from '@meguri/domain/work';
import { useQuery } from '@tanstack/react-query';
import type { ScreenProps } from '../../navigation/routes';
import { ReaderGate, ReaderPending } from '../../shared/components/reader/ReaderGate';
import { WithWork } from '../../shared/components/WithWork';
import { useDeviceValue } from '../../shared/hooks/useDeviceValue';
import { useFrame } from '../../shared/hooks/useFrame';
import { useSession } from '../../shared/hooks/useSession';
import { pagesQuery } from '../../shared/hooks/useWorkContent';
import { PageReader } from './components/PageReader';
import { BOOKMARKS, findBookmark } from './useBookmark';

export function ImageReaderScreen({ route: { params } }: ScreenProps<'ImageReader'>) {
  return (
    <WithWork workId={params.workId}>
      {work => (
        <ReaderGate work={work} reads="images">
          <Opening key={`${work.id} ${work.revision}`} work={work} askedPage={params.page} />
        </ReaderGate>
      )}
    </WithWork>
  );
}

function Opening({ work, askedPage }: { work: Work; askedPage: number | undefined }) {
  const pages = useQuery(pagesQuery(useSession(), work));
  const bookmarks = useDeviceValue(BOOKMARKS);
  const frame = useFrame();

  if (!pages.data || !bookmarks) {
    return <ReaderPending work={work} query={pages} />;
  }
  const saved = findBookmark(bookmarks, { work, pages: pages.data, frame });
  return <PageReader work={work} pages={pages.data} saved={saved} askedPage={askedPage} />;
}
