import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProgressBar } from '../ProgressBar';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** The work starts at the right. */
  isMirrored: boolean;
}

/** The thin line that stays at a reader's foot while its bars are away. Put it before them. */
export function ProgressLine({ fraction, isMirrored }: Props) {
  const { t } = useTranslation();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.line, { bottom, left, right }, isMirrored && styles.mirrored]}>
      <ProgressBar label={t('imageReader.chrome.progress')} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', height: 2, overflow: 'hidden', pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
