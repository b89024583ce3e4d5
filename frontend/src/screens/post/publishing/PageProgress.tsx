import { memo } from 'react';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import type { DraftPage } from '../drafts/draft';
import { PageTile } from '../pages/PageTile';
import { usePageName } from '../pages/usePageName';
import type { PageStatus } from './UploadTransform';

interface Props {
  page: DraftPage;
  index: number;
  status: PageStatus | undefined;
}

// Memoised: progress is reported many times a second, and concerns one page of up to fifty.
export const PageProgress = memo(function Progress({ page, index, status }: Props) {
  const nameOf = usePageName();
  return (
    <>
      <PageTile page={page} number={index + 1} isMarked={Boolean(status?.failure)} />
      <ProgressBar label={nameOf(page, index)} fraction={status?.fraction ?? 0} />
    </>
  );
});
