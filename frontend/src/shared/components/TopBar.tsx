import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  /** A tab has no way back. */
  onBack?: () => void;
  /** Actions, at the right. */
  children?: ReactNode;
}

/** The title has one line, of which the largest system text would leave a few letters. */
const MAX_TITLE_SCALE = 1.4;

export function TopBar({ title, onBack, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />}
      <View style={[styles.title, !onBack && styles.titleAtEdge]}>
        {title ? (
          <Text
            role="heading"
            variant={onBack ? 'title' : 'pageTitle'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.topBar,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, paddingHorizontal: space.xs },
  titleAtEdge: { paddingLeft: space.md },
});
