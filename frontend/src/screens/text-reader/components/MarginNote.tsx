import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { layout } from '../../../shared/theme/layout';
import type { Paper } from '../../../shared/theme/papers';

interface Props {
  text: string;
  paper: Paper;
}

/** A running head or foot, in the middle of the room that the text leaves. */
export function MarginNote({ text, paper }: Props) {
  return (
    <View style={[layout.centered, layout.gutter, styles.margin]}>
      <Text variant="note" selectable={false} numberOfLines={1} style={{ color: paper.faintInk }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { flexGrow: 1, alignSelf: 'stretch' },
});
