import type { ReactNode } from 'react';
import { Modal, Pressable, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, space } from '../theme';
import { layout } from '../theme/layout';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** The buttons, of which one closes the dialog. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, onClose, actions, children }: Props) {
  // Above a keyboard, a tall dialog would reach under the status bar.
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[layout.centered, styles.scrim]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}>
          <Text role="heading" variant="title" numberOfLines={3}>
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={[layout.wrap, styles.actions]}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, paddingHorizontal: space.lg, backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: '85%',
    gap: space.lg,
    padding: space.lg + space.xs,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: space.md },
  actions: { justifyContent: 'flex-end' },
});
