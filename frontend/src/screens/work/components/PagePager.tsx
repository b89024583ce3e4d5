import { planThumbnail, type Size } from '@meguri/domain/imagePlan';
import type { Cover, Work } from '@meguri/domain/work';
import type { WorkPage } from '@meguri/domain/workContent';
import { useQuery } from '@tanstack/react-query';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlobImage } from '../../../shared/components/BlobImage';
import { Backing } from '../../../shared/components/reader/Backing';
import { PageCounter } from '../../../shared/components/reader/PageCounter';
import { PageImage } from '../../../shared/components/reader/PageImage';
import { Pager } from '../../../shared/components/reader/Pager';
import { TapArea } from '../../../shared/components/reader/TapArea';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFrame } from '../../../shared/hooks/useFrame';
import { usePageLabel } from '../../../shared/hooks/usePageLabel';
import { useSession } from '../../../shared/hooks/useSession';
import { pagesQuery } from '../../../shared/hooks/useWorkContent';
import { colors } from '../../../shared/theme';
import { fittedWidth } from '../../../shared/transforms/pageFit';

interface Props {
  work: Work;
  cover: Cover;
  isOpen: boolean;
  onPageChange: (page: number) => void;
}

/** Shares of the screen's height. The most leaves the title in sight. */
const HEIGHT_SHARE = { least: 0.25, most: 0.7 };

/** The pages on a work's detail. A long one shows only its top here. */
export function PagePager({ work, cover, isOpen, onPageChange }: Props) {
  const navigation = useAppNavigation();
  const labelOf = usePageLabel(work.length);
  const { data: pages } = useQuery({ ...pagesQuery(useSession(), work), enabled: isOpen });
  const [turnedTo, setTurnedTo] = useState(0);

  const firstPage = firstPageOf(cover);
  const frame = frameFor(firstPage, useFrame());
  const shown = isOpen && pages ? pages : [firstPage];
  const index = Math.min(turnedTo, shown.length - 1);

  const renderPage = (order: number) => {
    const page = shown[order] ?? firstPage;
    const width = fittedWidth(page, frame);
    const scale = width / page.width;
    const height = page.sliceHeight * scale;
    const visibleHeight = Math.min(height, frame.height);
    const open = () => navigation.push('ImageReader', { workId: work.id, page: order });
    return (
      <TapArea onPress={isOpen ? open : undefined} style={[styles.page, frame]}>
        <View style={{ marginTop: (frame.height - visibleHeight) / 2 }}>
          <Backing />
          <PageImage
            key={page.blobPath}
            blobPath={page.blobPath}
            label={labelOf(page)}
            placeholder={order === 0 && <Thumbnail cover={cover} scale={scale} />}
            visiblePart={{ top: 0, height: visibleHeight }}
            style={{ width, height }}
          />
        </View>
      </TapArea>
    );
  };

  return (
    <View style={[styles.frame, frame]}>
      <Pager
        key={frame.width}
        count={shown.length}
        index={index}
        onIndexChange={page => {
          setTurnedTo(page);
          onPageChange(page);
        }}
        width={frame.width}
        isMirrored={work.direction === 'rtl'}
        renderPage={renderPage}
      />
      <PageCounter index={index} total={work.length} style={styles.counter} />
    </View>
  );
}

/** The card's picture, laid exactly where it was cut from the page. */
function Thumbnail({ cover, scale }: { cover: Cover; scale: number }) {
  const { x, y, width, height } = planThumbnail(firstPageOf(cover)).region;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: cover.color }]}>
      <BlobImage
        blobPath={cover.thumbnailPath}
        style={{ left: x * scale, top: y * scale, width: width * scale, height: height * scale }}
      />
    </View>
  );
}

function firstPageOf({
  preview,
  pageHeight,
  alt,
}: Cover): Omit<WorkPage, 'revision' | 'moreSlices' | 'full'> {
  return { ...preview, height: pageHeight, sliceHeight: preview.height, order: 0, alt };
}

function frameFor(page: Size, { width, height }: Size): Size {
  const { least, most } = HEIGHT_SHARE;
  const wanted = (width * page.height) / page.width;
  return { width, height: Math.ceil(clamp(wanted, least * height, most * height)) };
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.reader },
  page: { alignItems: 'center' },
  counter: { top: 0, right: 0 },
});
