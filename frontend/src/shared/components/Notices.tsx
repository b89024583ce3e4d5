import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../hooks/useIsOnline';
import { colors, radius, sizes, space } from '../theme';
import { Text } from './Text';

/** Passing notices and the offline banner. Both float over the app and take no touches. */
export function Notices() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const banner = useRef<FlashMessage>(null);

  useEffect(() => {
    if (isOnline) {
      banner.current?.hideMessage();
    } else {
      banner.current?.showMessage({ message: t('common.offline') });
    }
  }, [isOnline, t]);

  const clearOfBars = { top: insets.top + sizes.topBar, bottom: insets.bottom + sizes.tabBar };
  // Not animated: the library drops a message that arrives while the last one is fading out.
  return (
    <View style={[styles.layer, clearOfBars]}>
      <FlashMessage position="top" animated={false} MessageComponent={Notice} />
      <FlashMessage
        ref={banner}
        position="bottom"
        animated={false}
        autoHide={false}
        canRegisterAsDefault={false}
        MessageComponent={Notice}
      />
    </View>
  );
}

function Notice({ message }: MessageComponentProps) {
  const tone = { success: styles.success, danger: styles.danger }[String(message.type)];
  return (
    <View role="alert" style={[styles.notice, tone]}>
      <Text variant="note" color="title">
        {message.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  notice: {
    alignSelf: 'center',
    marginHorizontal: space.lg,
    marginVertical: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.points,
    backgroundColor: colors.inset,
  },
  success: { borderColor: colors.success },
  danger: { borderColor: colors.error },
});
