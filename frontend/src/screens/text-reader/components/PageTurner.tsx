import { clamp, range } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFrame } from '../../../shared/hooks/useFrame';
import { useReducedMotion } from '../../../shared/hooks/useReducedMotion';
import { layout } from '../../../shared/theme/layout';

interface Props {
  page: number;
  /** The pages that can be turned to. Both bounds may widen at any time. */
  first: number;
  last: number;
  renderPage: (page: number) => ReactNode;
  /** The outer thirds then turn the page. False leaves taps to the page's own buttons. */
  takesTaps: boolean;
  onTurn: (page: number) => void;
  onTapMiddle: () => void;
}

const TURN_MS = 220;
const DRAG_SLOP = 10;
/** A drag turns the page if, coasting for this long, it would cross this much of the width. */
const COAST_SECONDS = 0.15;
const TURNING_FRACTION = 0.2;

/** Right-to-left pages without a known count, which a scroll view would need. Three are mounted. */
export function PageTurner(props: Props) {
  const { page, first, last, renderPage, takesTaps, onTurn, onTapMiddle } = props;
  const { t } = useTranslation();
  const { width } = useFrame();
  const isMotionReduced = useReducedMotion();
  const [inView] = useState(() => new Animated.Value(page));
  const [settled, setSettled] = useState(page);
  useNoBackSwipe();

  const turn = (step: number) => {
    const toValue = clamp(page + step, first, last);
    Animated.timing(inView, {
      toValue,
      duration: TURN_MS,
      easing: isMotionReduced ? Easing.step0 : Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(() => setSettled(toValue));
    if (toValue !== page) {
      onTurn(toValue);
    }
  };

  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    onUpdate: ({ translationX }) =>
      inView.setValue(clamp(page + translationX / width, first, last)),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const travel = (translationX + velocityX * COAST_SECONDS) / width;
      turn(!canceled && Math.abs(travel) > TURNING_FRACTION ? Math.sign(travel) : 0);
    },
  });

  const tap = useTapGesture({
    disableReanimated: true,
    enabled: takesTaps,
    maxDistance: DRAG_SLOP,
    onActivate: ({ x }) => {
      const third = clamp(Math.floor((3 * x) / width), 0, 2);
      if (third === 1) {
        onTapMiddle();
      } else {
        turn(1 - third);
      }
    },
  });
  const gesture = useCompetingGestures(drag, tap);

  const renderSlot = (number: number) => {
    const translateX = inView.interpolate({
      inputRange: [number, number + 1],
      outputRange: [0, width],
    });
    return (
      <Animated.View
        key={number}
        aria-hidden={number !== page}
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ translateX }] },
          number !== settled && styles.arriving,
        ]}
      >
        {renderPage(number)}
      </Animated.View>
    );
  };

  return (
    <View style={layout.fill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.window}>
          {range(Math.max(first, page - 1), Math.min(last, page + 1) + 1).map(renderSlot)}
        </View>
      </GestureDetector>
      {/* A screen reader cannot aim at a third of the page, so it gets two unseen buttons. */}
      <Touchable label={t('textReader.nextPage')} onPress={() => turn(1)} style={styles.next} />
      <Touchable
        label={t('textReader.previousPage')}
        onPress={() => turn(-1)}
        style={styles.previous}
      />
    </View>
  );
}

/** A swipe to the right turns the page here. On iOS it would also leave the screen. */
function useNoBackSwipe(): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  // The tap that turns to a page must not also press a button on it.
  arriving: { pointerEvents: 'none' },
  next: { position: 'absolute', bottom: 0, left: 0 },
  previous: { position: 'absolute', bottom: 0, right: 0 },
});
