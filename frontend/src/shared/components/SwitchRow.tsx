import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';
import { layout } from '../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for thumbs and for screen readers. */
export function SwitchRow({ label, hint, isOn, onChange }: Props) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <Text color="title">{label}</Text>
        {hint ? <Text variant="note">{hint}</Text> : null}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.title },
});
