import { planPage, type Cut, type Size } from '@meguri/domain/imagePlan';
import { orderBy } from 'natural-orderby';
import type { DraftPage } from '../drafts/draft';

const PREVIEW_WIDTH_PX = 300;
const PREVIEW_QUALITY = 70;

/** A small copy of the first slice, for the form: fifty originals would not fit in memory. */
export function planPreview(source: Size): Cut {
  const { view } = planPage(source);
  const height = Math.round((source.height * view.sliceHeight) / view.height);
  const width = Math.min(source.width, PREVIEW_WIDTH_PX);
  return {
    region: { x: 0, y: 0, width: source.width, height },
    size: { width, height: Math.ceil((height * width) / source.width) },
    quality: PREVIEW_QUALITY,
    flattenOnWhite: true,
  };
}

/** p2 comes before p10. Published pages have no file name, and keep their places. */
export function sortByName(pages: DraftPage[]): DraftPage[] {
  const named = pages.filter(page => page.picked);
  const sorted = orderBy(named, page => page.picked?.name.normalize('NFKC').replace(/\.\w+$/, ''));
  return pages.map(page => sorted[named.indexOf(page)] ?? page);
}

export function movePage(pages: DraftPage[], page: DraftPage, to: number): DraftPage[] {
  const others = pages.filter(({ id }) => id !== page.id);
  return [...others.slice(0, to), page, ...others.slice(to)];
}
