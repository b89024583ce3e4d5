import type { Size } from '@meguri/domain/imagePlan';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Columns } from '../../../shared/components/prose/Columns';
import { measureOf, type Type } from '../../../shared/components/prose/type';
import { useFrame } from '../../../shared/hooks/useFrame';
import { sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import type { Paper } from '../../../shared/theme/papers';
import { indexAt, percentAt, type Book } from '../BookTransform';
import type { Page } from '../PageTransform';
import { MarginNote } from './MarginNote';

interface Props {
  page: Page;
  book: Book;
  /** The running head where there is no chapter. */
  title: string;
  type: Type;
  paper: Paper;
}

/** Above and below the text: the reader's bars fit in, so they hide none of it. */
const MARGIN = sizes.topBar + space.md;
/** As in a paperback. The eye loses its way back up a longer column. */
const MAX_MEASURE = 42;

export function pageGridOf({ width, height }: Size, type: Type) {
  return {
    measure: Math.min(MAX_MEASURE, measureOf(height - 2 * MARGIN, type)),
    columnsPerPage: Math.max(1, Math.floor((width - 2 * space.lg) / type.lineHeight)),
  };
}

export const VerticalPage = memo(function VerticalPageContent(props: Props) {
  const { page, book, title, type, paper } = props;
  const { t } = useTranslation();
  const { measure, columnsPerPage } = pageGridOf(useFrame(), type);
  const size = { width: columnsPerPage * type.lineHeight, height: measure * type.fontSize };
  const chapter = book.chapters[indexAt(book.chapters, page.start)];

  return (
    <View style={[layout.fill, layout.centered]}>
      <MarginNote text={chapter?.title ?? title} paper={paper} />
      <Columns
        columns={page.columns}
        type={type}
        style={[size, page.isFlushWithNext && styles.flushWithNext]}
      />
      <MarginNote
        text={t('textReader.percent', { value: percentAt(book, page.start) })}
        paper={paper}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  flushWithNext: { justifyContent: 'flex-end' },
});
