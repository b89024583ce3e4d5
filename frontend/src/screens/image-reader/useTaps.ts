import { useEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Point } from './ZoomTransform';

interface Options {
  /** A tap here does not wait to see whether a second one follows. */
  actsAtOnce: (point: Point) => boolean;
  onTap: (point: Point) => void;
  onDoubleTap: (point: Point) => void;
}

const DOUBLE_TAP_MS = 280;

/** Gives a press handler that tells single taps from double ones. Points are within the frame. */
export function useTaps({ actsAtOnce, onTap, onDoubleTap }: Options) {
  const insets = useSafeAreaInsets();
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(waiting.current), []);

  const settle = (act: (point: Point) => void, point: Point) => {
    clearTimeout(waiting.current);
    waiting.current = undefined;
    act(point);
  };

  return ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    const point = { x: pageX - insets.left, y: pageY - insets.top };
    if (waiting.current !== undefined) {
      settle(onDoubleTap, point);
    } else if (actsAtOnce(point)) {
      onTap(point);
    } else {
      waiting.current = setTimeout(() => settle(onTap, point), DOUBLE_TAP_MS);
    }
  };
}
