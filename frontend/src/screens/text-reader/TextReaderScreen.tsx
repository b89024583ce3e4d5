import type { Work } from '@meguri/domain/work';
import type { ScreenProps } from '../../navigation/routes';
import { ReaderGate, ReaderPending } from '../../shared/components/reader/ReaderGate';
import { WithWork } from '../../shared/components/WithWork';
import { useDeviceValue } from '../../shared/hooks/useDeviceValue';
import { APPEARANCE, type Appearance } from './appearance';
import { TextReader } from './components/TextReader';
import { BOOKMARKS, type Bookmark } from './useBookmark';
import { useOpening } from './useOpening';

export function TextReaderScreen({ route }: ScreenProps<'TextReader'>) {
  const { workId } = route.params;
  const appearance = useDeviceValue(APPEARANCE);
  const bookmarks = useDeviceValue(BOOKMARKS);
  const saved = bookmarks?.find(bookmark => bookmark.workId === workId);

  return (
    <WithWork workId={workId}>
      {work => (
        <ReaderGate key={`${work.id} ${work.revision}`} work={work} reads="text">
          {appearance && bookmarks && <Reading work={work} saved={saved} appearance={appearance} />}
        </ReaderGate>
      )}
    </WithWork>
  );
}

interface ReadingProps {
  work: Work;
  saved: Bookmark | undefined;
  appearance: Appearance;
}

function Reading({ work, saved, appearance }: ReadingProps) {
  const opening = useOpening(work, saved);
  return 'book' in opening ? (
    <TextReader work={work} opening={opening} appearance={appearance} />
  ) : (
    <ReaderPending work={work} query={opening} />
  );
}
