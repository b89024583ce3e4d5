import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import { memo, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';
import { layout } from '../../theme/layout';
import { Text } from '../Text';

interface Props {
  label: string;
  /** A whole number from 0 to `max`, such as a page or a percentage. */
  value: number;
  max: number;
  /** The counter beside the track, which follows the thumb. */
  describe: (value: number) => string;
  /** The work starts at the right. */
  isMirrored: boolean;
  /** Called when the thumb is let go, so that nothing on the way is fetched. */
  onChange: (value: number) => void;
}

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

export function ReaderSlider({ label, value, max, describe, isMirrored, onChange }: Props) {
  const [dragged, setDragged] = useState<number | null>(null);
  const latestOnChange = useRef(onChange);
  useLayoutEffect(() => {
    latestOnChange.current = onChange;
  });
  const release = useCallback((chosen: number) => {
    setDragged(null);
    latestOnChange.current(chosen);
  }, []);

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={describe(value)}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(clamp(value + (actionName === 'increment' ? 1 : -1), 0, max))
      }
      style={layout.row}
    >
      <View>
        {/* The widest counter holds the room, so that the track stays still under the thumb. */}
        <Text aria-hidden variant="cardTitle" style={[styles.counter, styles.unseen]}>
          {describe(max).replace(/\d/g, '0')}
        </Text>
        <Text variant="cardTitle" centered style={[styles.counter, StyleSheet.absoluteFill]}>
          {describe(dragged ?? value)}
        </Text>
      </View>
      <View aria-hidden testID="slider-track" style={layout.fill}>
        <Track
          value={value}
          max={max}
          isMirrored={isMirrored}
          onDrag={setDragged}
          onChange={release}
        />
      </View>
    </View>
  );
}

type TrackProps = Omit<Props, 'label' | 'describe'> & { onDrag: (value: number) => void };

// Memoised: in a browser, the slider misplaces its track if it renders while being measured.
const Track = memo(function TrackContent({ value, max, isMirrored, onDrag, onChange }: TrackProps) {
  // The slider's own `inverted` does not mirror its drawing on every platform.
  const mirror = (position: number) => (isMirrored ? max - position : position);
  return (
    <Slider
      tapToSeek
      step={1}
      maximumValue={Math.max(max, 1)}
      disabled={max === 0}
      value={mirror(value)}
      onValueChange={position => onDrag(mirror(position))}
      onSlidingComplete={position => onChange(mirror(position))}
      thumbTintColor={colors.accent}
      minimumTrackTintColor={isMirrored ? colors.outline : colors.accent}
      maximumTrackTintColor={isMirrored ? colors.accent : colors.outline}
      style={styles.track}
    />
  );
});

const styles = StyleSheet.create({
  counter: { fontVariant: ['tabular-nums'] },
  unseen: { opacity: 0 },
  track: { height: sizes.touch },
});
