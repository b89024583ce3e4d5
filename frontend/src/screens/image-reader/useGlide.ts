import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../../shared/hooks/useReducedMotion';

/** `part` runs from 0 to 1, and `gain` is what it has grown by since the frame before. */
type OnFrame = (part: number, gain: number) => void;

/** Runs one slowing movement at a time. With reduced motion, it arrives at once. */
export function useGlide() {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => () => progress.stopAnimation(), [progress]);

  const stop = () => {
    progress.removeAllListeners();
    progress.setValue(0);
  };

  const start = (durationMs: number, onFrame: OnFrame) => {
    stop();
    let reached = 0;
    progress.addListener(({ value }) => {
      onFrame(value, value - reached);
      reached = value;
    });
    Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  };

  return { start, stop, isMotionReduced };
}
