import { isStrip, type Size } from '@meguri/domain/imagePlan';
import { sizes } from '../theme';

export function stripWidth(frame: Size): number {
  return Math.min(frame.width, sizes.column);
}

/** A page is shown whole, unless it is so long that it could not be read that way. */
export function fittedWidth(page: Size, frame: Size): number {
  return isStrip(page)
    ? stripWidth(frame)
    : Math.min(frame.width, Math.floor((frame.height * page.width) / page.height));
}
