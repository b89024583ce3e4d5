import type { Size } from '@meguri/domain/imagePlan';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useGlide } from './useGlide';
import {
  between,
  confined,
  NO_ZOOM,
  slackOf,
  zoomedAbout,
  type Point,
  type Zoom,
} from './ZoomTransform';

interface Options {
  frame: Size;
  content: Size;
  /** Names the content. A zoom ends when it changes. */
  contentKey: number;
  /** A drag went on past the top or the foot, by this much of the unzoomed content. */
  onScrollBy: (distance: number) => void;
  /** A drag began at this side of the content and pulled it well away. */
  onPullPast: (side: 'left' | 'right') => void;
}

const DOUBLE_TAP_SCALE = 2.5;
const LEAST_KEPT_SCALE = 1.1;
const ZOOM_MS = 220;
const FLING_MS = 750;
// A cubic slowdown covers a third of what its first speed would.
const FLING_REACH_S = FLING_MS / 1_000 / 3;
const PULL_SHARE = 0.25;

/** Magnifies the whole screen. Until it does, drags belong to the scroll views inside. */
export function useZoom({ frame, content, contentKey, onScrollBy, onPullPast }: Options) {
  const glide = useGlide();
  const zoom = useRef(NO_ZOOM);
  const drag = useRef({ fromX: 0, isPinch: false });
  const [zoomedKey, setZoomedKey] = useState<number | null>(null);
  const isZoomed = zoomedKey === contentKey;
  const [{ shift, scale }] = useState(() => ({
    shift: new Animated.ValueXY(),
    scale: new Animated.Value(1),
  }));

  const show = (wanted: Zoom) => {
    zoom.current = confined(wanted, content, frame);
    shift.setValue(zoom.current);
    scale.setValue(wanted.scale);
    setZoomedKey(wanted.scale > 1 ? contentKey : null);
  };
  const glideTo = (to: Zoom) => {
    const from = zoom.current;
    glide.start(ZOOM_MS, part => show(between(from, to, part)));
  };
  const moveBy = (x: number, y: number) => {
    const wanted = { ...zoom.current, x: zoom.current.x + x, y: zoom.current.y + y };
    show(wanted);
    if (wanted.y !== zoom.current.y) {
      onScrollBy((zoom.current.y - wanted.y) / wanted.scale);
    }
  };

  const reset = useEffectEvent(() => {
    glide.stop();
    show(NO_ZOOM);
  });
  useLayoutEffect(() => reset(), [contentKey]);

  const pinch = usePinchGesture({
    disableReanimated: true,
    onActivate: glide.stop,
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      drag.current.isPinch = true;
      show(zoomedAbout(zoom.current, zoom.current.scale * scaleChange, { x, y }, frame));
    },
    onDeactivate: () => {
      if (zoom.current.scale < LEAST_KEPT_SCALE) {
        glideTo(NO_ZOOM);
      }
    },
  });

  const pan = usePanGesture({
    disableReanimated: true,
    enabled: isZoomed,
    averageTouches: true,
    onActivate: () => {
      glide.stop();
      drag.current = { fromX: zoom.current.x, isPinch: false };
    },
    onUpdate: ({ changeX, changeY }) => moveBy(changeX, changeY),
    onDeactivate: ({ translationX, translationY, velocityX, velocityY }) => {
      if (drag.current.isPinch) {
        return;
      }
      const slack = slackOf(zoom.current.scale, content, frame).x;
      const beganAtSide = Math.sign(translationX) * drag.current.fromX >= slack;
      const leastPull = Math.max(PULL_SHARE * frame.width, Math.abs(translationY));
      if (beganAtSide && Math.abs(translationX) > leastPull) {
        onPullPast(translationX > 0 ? 'left' : 'right');
      } else if (!glide.isMotionReduced) {
        glide.start(FLING_MS, (_part, gain) =>
          moveBy(velocityX * FLING_REACH_S * gain, velocityY * FLING_REACH_S * gain),
        );
      }
    },
  });

  return {
    isZoomed,
    gesture: useSimultaneousGestures(pinch, pan),
    style: { transform: [...shift.getTranslateTransform(), { scale }] },
    toggleAt: (point: Point) =>
      glideTo(isZoomed ? NO_ZOOM : zoomedAbout(NO_ZOOM, DOUBLE_TAP_SCALE, point, frame)),
  };
}
