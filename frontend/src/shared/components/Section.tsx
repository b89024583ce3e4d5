import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { layout } from '../theme/layout';
import { Text } from './Text';

interface Props {
  heading?: string;
  /** Leaves out the panel, for rows that stand on the page itself. */
  isBare?: boolean;
  children: ReactNode;
}

export function Section({ heading, isBare = false, children }: Props) {
  return (
    <View style={layout.stack}>
      {heading ? (
        <Text role="heading" variant="heading">
          {heading}
        </Text>
      ) : null}
      <View style={!isBare && styles.panel}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
