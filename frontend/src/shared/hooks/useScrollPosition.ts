import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

// A scroll view rounds the offset that it is sent to, by less than this.
const SCROLL_ROUNDING_PX = 1;
const ARITHMETIC_ERROR_PX = 0.001;

/** Keeps a ScrollView at `offset`, without fighting the finger whose scrolling set that offset. */
export function useScrollPosition(axis: 'x' | 'y', offset: number) {
  const ref = useRef<ScrollView>(null);
  const [contentOffset] = useState({ x: 0, y: 0, [axis]: offset });
  const actual = useRef(0);

  const jump = useCallback(
    () => ref.current?.scrollTo({ [axis]: actual.current, animated: false }),
    [axis],
  );
  useLayoutEffect(() => {
    if (Math.abs(offset - actual.current) > ARITHMETIC_ERROR_PX) {
      actual.current = offset;
      jump();
    }
  }, [jump, offset]);

  /** Records where the view has got to, and tells whether that is news. */
  const noteScrolled = (to: number) => {
    const hasMoved = Math.abs(to - actual.current) >= SCROLL_ROUNDING_PX;
    if (hasMoved) {
      actual.current = to;
    }
    return hasMoved;
  };

  return { scrollProps: { ref, contentOffset, onContentSizeChange: jump }, noteScrolled, jump };
}
