import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import { Message } from '../shared/components/Message';
import { Text } from '../shared/components/Text';
import { i18n } from '../shared/i18n';
import { colors } from '../shared/theme';
import { layout } from '../shared/theme/layout';

interface Props {
  names: string[];
}

/** Shown in place of the app. A thrown error would close a release build without a word. */
export function BadSettingsScreen({ names }: Props) {
  return (
    <View style={[layout.fill, layout.centered, styles.screen]}>
      <Message icon={Wrench} text={i18n.t('common.badSettings')}>
        <Text variant="strong" centered>
          {names.join('\n')}
        </Text>
      </Message>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
});
