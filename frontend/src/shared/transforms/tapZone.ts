/** The pages that a tap turns: the outer thirds go back or on, and the middle one stays. */
export function stepOfTap(position: number, length: number, isMirrored: boolean): -1 | 0 | 1 {
  const fromStart = isMirrored ? length - position : position;
  if (fromStart < length / 3) {
    return -1;
  }
  return fromStart > (2 * length) / 3 ? 1 : 0;
}
