import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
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
  // The slider's own `inverted` does not mirror its drawing on every platform.
  const mirror = (position: number) => (isMirrored ? max - position : position);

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
        <Slider
          tapToSeek
          step={1}
          maximumValue={Math.max(max, 1)}
          disabled={max === 0}
          value={mirror(value)}
          onValueChange={position => setDragged(mirror(position))}
          onSlidingComplete={position => {
            setDragged(null);
            onChange(mirror(position));
          }}
          thumbTintColor={colors.accent}
          minimumTrackTintColor={isMirrored ? colors.outline : colors.accent}
          maximumTrackTintColor={isMirrored ? colors.accent : colors.outline}
          style={styles.track}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { fontVariant: ['tabular-nums'] },
  unseen: { opacity: 0 },
  track: { height: sizes.touch },
});
