import { visibleText } from '@meguri/domain/text/tokens';
import type { Work } from '@meguri/domain/work';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, COVER_RATIO, serifFont, sizes, space } from '../theme';
import { layout } from '../theme/layout';
import { BlobImage } from './BlobImage';
import { Text } from './Text';

interface Props {
  work: Pick<Work, 'cover' | 'excerpt'>;
  width: number;
  isCovered: boolean;
}

const MIN_LABELLED_WIDTH = 100;
// A text's cover is a page in miniature, so its measures are fractions of its width.
const PAGE = { fontSize: 0.072, lineHeight: 0.125, margin: 0.09, marginTop: 0.25, lines: 9 };

export function WorkCover({ work, width, isCovered }: Props) {
  const { t } = useTranslation();
  const size = { width, height: width / COVER_RATIO };

  if (isCovered) {
    return (
      <View style={[size, layout.centered, styles.covered]}>
        <EyeOff size={sizes.icon} color={colors.secondary} />
        {width >= MIN_LABELLED_WIDTH && (
          <>
            <Text variant="cardTitle">{t('work.sensitive')}</Text>
            <Text variant="note">{t('work.reveal')}</Text>
          </>
        )}
      </View>
    );
  }
  if (work.cover) {
    const { thumbnailPath, color } = work.cover;
    return <BlobImage blobPath={thumbnailPath} style={[size, { backgroundColor: color }]} />;
  }
  const margins = { paddingHorizontal: width * PAGE.margin, paddingTop: width * PAGE.marginTop };
  const type = { fontSize: width * PAGE.fontSize, lineHeight: width * PAGE.lineHeight };
  return (
    <View style={[size, styles.page, margins]}>
      <Text
        color="ink"
        allowFontScaling={false}
        numberOfLines={PAGE.lines}
        style={[styles.print, type]}
      >
        {visibleText(work.excerpt ?? '').replace(/^\n+/, '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { gap: space.xs, backgroundColor: colors.inset },
  page: { overflow: 'hidden', backgroundColor: colors.paper },
  print: { fontFamily: serifFont },
});
