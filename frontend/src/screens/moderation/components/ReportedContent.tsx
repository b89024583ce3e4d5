import type { Copy } from '@meguri/domain/report';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlobImage } from '../../../shared/components/BlobImage';
import { PagedList } from '../../../shared/components/PagedList';
import { Prose } from '../../../shared/components/prose/Prose';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { colors, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import type { CaseFile } from '../ModerationService';
import type { Piece } from '../ModerationTransform';
import { usePieces } from '../useModeration';
import { CopyDetails } from './CopyDetails';
import { StandingPanel } from './StandingPanel';

interface Props {
  reported: CaseFile;
  copy: Copy;
}

/** How things stand now, then all that was reported, to its last page. */
export function ReportedContent({ reported, copy }: Props) {
  const { t } = useTranslation();
  const isOpenWork = copy.kind === 'work' && reported.status === 'open';
  const pieces = usePieces(reported.id, isOpenWork ? copy.revision : null);
  return (
    <PagedList
      list={pieces}
      header={
        <View style={[layout.column, styles.header]}>
          <StandingPanel reported={reported} />
          <Section heading={t('moderation.asReported')}>
            <CopyDetails copy={copy} />
          </Section>
        </View>
      }
      keyExtractor={piece => piece.key}
      renderItem={({ item }) => (
        <View style={layout.column}>
          <PieceView piece={item} />
        </View>
      )}
      empty={
        <Text variant="note" style={[layout.column, styles.caption]}>
          {copy.kind === 'work' && t('moderation.copyDropped')}
        </Text>
      }
      contentContainerStyle={styles.content}
    />
  );
}

function PieceView({ piece }: { piece: Piece }) {
  const { t } = useTranslation();
  if ('text' in piece) {
    return <Prose source={piece.text} />;
  }
  const { slice, page, alt, opensPage } = piece;
  const name = t('moderation.page', { page });
  return (
    <>
      {opensPage && (
        <Text variant="note" style={styles.caption}>
          {compact([name, alt]).join(' · ')}
        </Text>
      )}
      <BlobImage
        blobPath={slice.blobPath}
        aria-label={name}
        style={[styles.slice, { aspectRatio: slice.width / slice.height }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { gap: space.lg, paddingVertical: space.sm },
  caption: { paddingVertical: space.sm },
  slice: { width: '100%', backgroundColor: colors.inset },
});
