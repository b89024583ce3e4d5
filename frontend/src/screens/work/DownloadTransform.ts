import { slicesOf, type WorkPage } from '@meguri/domain/workContent';

const MAX_NAME_CHARACTERS = 50;
// Only letters and digits are safe in every gallery, file system and file URL.
const UNSAFE_IN_A_NAME = /[^\p{L}\p{N}]+/gu;

export interface Download {
  blobPath: string;
  name: string;
}

/** The files of some pages at their best size, under names that sort in reading order. */
export function toDownloads(title: string, pages: WorkPage[]): Download[] {
  const words = title.normalize('NFC').replace(UNSAFE_IN_A_NAME, ' ');
  const safeTitle = Array.from(words).slice(0, MAX_NAME_CHARACTERS).join('').trim() || 'meguri';
  const numbered = (index: number) => String(index + 1).padStart(2, '0');

  return pages.flatMap(page => {
    const slices = slicesOf(page.full ?? page);
    const pageName = `${safeTitle.replaceAll(' ', '_')}-${numbered(page.order)}`;
    return slices.map(({ blobPath }, index) => ({
      blobPath,
      name: slices.length > 1 ? `${pageName}-${numbered(index)}` : pageName,
    }));
  });
}
