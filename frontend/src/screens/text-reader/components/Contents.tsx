import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useFrame } from '../../../shared/hooks/useFrame';
import { colors, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { indexAt, percentAt, type Book } from '../BookTransform';

interface Props {
  book: Book;
  position: number;
  onChoose: (position: number) => void;
}

export function Contents({ book, position, onChoose }: Props) {
  const { t } = useTranslation();
  const frame = useFrame();
  const current = indexAt(book.chapters, position);

  return (
    <View style={{ height: frame.height / 2 }}>
      <Text role="heading" variant="heading" style={styles.heading}>
        {t('textReader.contents')}
      </Text>
      <FlashList
        data={book.chapters}
        initialScrollIndex={Math.max(0, current - 1)}
        renderItem={({ item: { title, start }, index }) => (
          <Touchable
            label={title}
            accessibilityState={{ selected: index === current }}
            onPress={() => onChoose(start)}
            style={[layout.row, styles.chapter]}
          >
            <Text
              color={index === current ? 'accentText' : 'title'}
              numberOfLines={2}
              style={layout.fill}
            >
              {title}
            </Text>
            <Text variant="note">{t('textReader.percent', { value: percentAt(book, start) })}</Text>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm },
  chapter: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.inset },
});
