import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

/** White behind an image, so that transparent line art is not lost on the black ground. */
export function Backing() {
  return <View style={[StyleSheet.absoluteFill, styles.backing]} />;
}

const styles = StyleSheet.create({
  // It stops short of the edges, where it would shine through as a hairline.
  backing: { margin: 1, backgroundColor: colors.title },
});
