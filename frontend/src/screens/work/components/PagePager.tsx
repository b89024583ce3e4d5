import type { Cover, Work } from '@meguri/domain/work';
import { BlobImage } from '../../../shared/components/BlobImage';

interface Props {
  work: Work;
  cover: Cover;
  isOpen: boolean;
  onPageChange: (page: number) => void;
}

export function PagePager({ cover: { preview } }: Props) {
  return (
    <BlobImage
      blobPath={preview.blobPath}
      style={{ aspectRatio: preview.width / preview.height }}
    />
  );
}
