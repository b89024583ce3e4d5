import { useMemo } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { faces } from '../../theme/papers';

/** How a text is printed. It is a text style, with the system's text size already in it. */
export interface Type {
  fontFamily: string;
  fontSize: number;
  /** From one row or column to the next. */
  lineHeight: number;
  color: string;
}

interface TypeChoice {
  face: keyof typeof faces;
  size: number;
  /** Line height as a multiple of the size. Ruby needs at least 1.5. */
  leading: number;
  color: string;
}

// Beyond this a small phone has no room left for a word and its punctuation.
const MAX_FONT_SIZE = 48;
const MIN_MEASURE = 4;

export function useType({ face, size, leading, color }: TypeChoice): Type {
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    // Android rounds type up to whole pixels, which would add up along a line.
    const fontSize = PixelRatio.roundToNearestPixel(Math.min(size * fontScale, MAX_FONT_SIZE));
    const lineHeight = PixelRatio.roundToNearestPixel(fontSize * leading);
    return { fontFamily: faces[face], fontSize, lineHeight, color };
  }, [color, face, fontScale, leading, size]);
}

/** How many full-width characters fit in a length. */
export function measureOf(length: number, { fontSize }: Type): number {
  return Math.max(MIN_MEASURE, Math.floor(length / fontSize));
}
