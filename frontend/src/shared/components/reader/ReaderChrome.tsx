import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { colors, space } from '../../theme';
import { layout } from '../../theme/layout';
import { TopBar } from '../TopBar';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  isShown: boolean;
  onShow: () => void;
  /** Icon buttons for the top bar. */
  actions?: ReactNode;
  /** The bottom bar: a ReaderSlider, and whatever else the reader offers. */
  children?: ReactNode;
}

/** A reader's two bars. They float over the work, so put them after it. */
export function ReaderChrome({ title, isShown, onShow, actions, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  // From iOS 26 a swipe to the right goes back from anywhere. Here it has to turn the page.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (!isShown) {
    // A screen reader cannot aim at the middle of the page, so it gets an unseen button.
    return (
      <Touchable
        label={t('imageReader.chrome.show')}
        onPress={onShow}
        style={[styles.floating, { top: insets.top }]}
      />
    );
  }
  const bar = [
    styles.floating,
    styles.bar,
    { paddingLeft: insets.left, paddingRight: insets.right },
  ];
  return (
    <>
      <View style={[bar, styles.top, { paddingTop: insets.top }]}>
        <TopBar title={title} onBack={navigation.goBack}>
          {actions}
        </TopBar>
      </View>
      {children ? (
        <View style={[bar, styles.bottom, { paddingBottom: insets.bottom }]}>
          <View style={[layout.column, styles.controls]}>{children}</View>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: 0, right: 0 },
  bar: { backgroundColor: colors.card },
  top: { top: 0 },
  bottom: { bottom: 0 },
  controls: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
