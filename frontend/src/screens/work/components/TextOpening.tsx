import { countCharacters } from '@meguri/domain/text/characters';
import { visibleText } from '@meguri/domain/text/tokens';
import type { Work } from '@meguri/domain/work';
import { sumBy } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Columns } from '../../../shared/components/prose/Columns';
import { HEADING_INDENT, setColumns } from '../../../shared/components/prose/layout/columns';
import { setRows } from '../../../shared/components/prose/layout/rows';
import { TextRow } from '../../../shared/components/prose/TextRow';
import { measureOf, useType } from '../../../shared/components/prose/type';
import { Text } from '../../../shared/components/Text';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFrame } from '../../../shared/hooks/useFrame';
import { radius, sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { papers } from '../../../shared/theme/papers';
import { useFirstChunk } from '../useFirstChunk';

interface Props {
  work: Work;
  isOpen: boolean;
}

const PAPER = papers.sepia;
const COLUMN_MEASURE = 24;
/** Enough to catch the voice, with the title and "Read" still on the first screen. */
const LEAD_IN_ROWS = 10;

/** The excerpt on a sheet of paper. A tap on it does what the detail's "Read" button does. */
export function TextOpening({ work, isOpen }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const source = work.excerpt ?? '';
  const hasMore = countCharacters(visibleText(source)) < work.length;
  useFirstChunk(work, isOpen);

  return (
    <View style={[layout.column, layout.gutter]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isOpen ? () => navigation.push('TextReader', { workId: work.id }) : null}
        style={({ pressed }) => [
          layout.centered,
          styles.sheet,
          pressed && isOpen && styles.pressed,
        ]}
      >
        <Excerpt
          source={hasMore ? `${source.trimEnd()}…` : source}
          isVertical={work.direction === 'vertical'}
          isLeadIn={isOpen && hasMore}
        />
        {hasMore && (
          <Text variant="note" centered style={styles.more}>
            {t(isOpen ? 'textReader.readOn' : 'textReader.previewEnds')}
          </Text>
        )}
      </Pressable>
    </View>
  );
}

interface ExcerptProps {
  source: string;
  isVertical: boolean;
  /** A lead-in is cut to fit. Any other excerpt shows whole, horizontally if it must. */
  isLeadIn: boolean;
}

const Excerpt = memo(function ExcerptContent({ source, isVertical, isLeadIn }: ExcerptProps) {
  const type = useType({ face: 'serif', size: 16, leading: 1.9, color: PAPER.ink });
  const width = Math.min(useFrame().width, sizes.column) - 4 * space.lg;

  if (isVertical) {
    const room = Math.floor(width / type.lineHeight);
    const all = setColumns(source, COLUMN_MEASURE).filter(({ kind }) => kind !== 'pageBreak');
    if (isLeadIn || all.length <= room) {
      const columns = all.slice(0, room);
      const lengths = columns.map(
        ({ kind, runs }) =>
          sumBy(runs, run => run.size) + (kind === 'heading' ? HEADING_INDENT : 0),
      );
      const height = Math.max(0, ...lengths) * type.fontSize;
      return <Columns columns={columns} type={type} style={{ height }} />;
    }
  }
  const measure = measureOf(width, type);
  const rows = setRows(source, measure).slice(0, isLeadIn ? LEAD_IN_ROWS : undefined);
  return (
    <View style={{ width: measure * type.fontSize }}>
      {rows.map((row, index) => (
        <TextRow key={index} row={row} type={type} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    minHeight: 160,
    gap: space.lg,
    paddingVertical: space.xl,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: PAPER.ground,
  },
  pressed: { opacity: 0.9 },
  more: { color: PAPER.faintInk },
});
