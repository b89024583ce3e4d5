import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Offers the way back while someone scrolls up, more than a screen below the top. */
export function useBackToTop() {
  const [isOffered, setIsOffered] = useState(false);
  const lastOffset = useRef(0);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    if (offset !== lastOffset.current) {
      setIsOffered(offset < lastOffset.current && offset > nativeEvent.layoutMeasurement.height);
      lastOffset.current = offset;
    }
  }

  return { isOffered, onScroll };
}
