import { PAGE_DIRECTIONS } from '@meguri/domain/genre';
import type { Work } from '@meguri/domain/work';
import type { WorkPage } from '@meguri/domain/workContent';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Pill } from '../../../shared/components/Pill';
import { PageCounter } from '../../../shared/components/reader/PageCounter';
import { ProgressLine } from '../../../shared/components/reader/ProgressLine';
import { ReaderChrome } from '../../../shared/components/reader/ReaderChrome';
import { ReaderSlider } from '../../../shared/components/reader/ReaderSlider';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFrame } from '../../../shared/hooks/useFrame';
import { colors } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { fittedWidth, stripWidth } from '../../../shared/transforms/pageFit';
import {
  filesAhead,
  offsetOf,
  placeAt,
  progressOf,
  scrollRange,
  startingPlace,
  toColumn,
} from '../ImageReaderTransform';
import { useBookmark, type Bookmark } from '../useBookmark';
import { usePreload } from '../usePreload';
import { PageStage } from './PageStage';

interface Props {
  work: Work;
  pages: WorkPage[];
  saved: Bookmark | undefined;
  askedPage: number | undefined;
}

export function PageReader({ work, pages, saved, askedPage }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const frame = useFrame();
  const total = pages.length;
  const start = startingPlace(saved, askedPage, total);
  const { place, setPlace, direction, setDirection } = useBookmark(work, saved, start);
  const [hasControls, setHasControls] = useState(true);
  usePreload(filesAhead(pages, place));
  // From here on the bookmark knows the place, also when the route is opened again.
  useEffect(() => navigation.setParams({ page: undefined }), [navigation]);

  const columnOf = (index: number) => {
    if (direction === 'strip') {
      return toColumn(pages, stripWidth(frame));
    }
    const page = pages[index];
    return toColumn(page ? [page] : [], fittedWidth(page ?? frame, frame));
  };
  const column = columnOf(place.page);
  const range = scrollRange(column, frame);
  const isMirrored = direction === 'rtl' && total > 1;

  const pageControls = (
    <>
      <ReaderSlider
        label={t('imageReader.page')}
        value={Math.min(place.page, total - 1)}
        max={total - 1}
        describe={page => t('common.outOf', { value: page + 1, max: total })}
        isMirrored={isMirrored}
        onChange={page => setPlace({ page, within: 0 })}
      />
      <View
        role="radiogroup"
        aria-label={t('imageReader.direction')}
        style={[layout.wrap, layout.centered]}
      >
        {PAGE_DIRECTIONS.map(choice => (
          <Pill
            key={choice}
            label={t(`directions.${choice}`)}
            isChosen={choice === direction}
            onPress={() => setDirection(choice)}
          />
        ))}
      </View>
    </>
  );
  const longPageSlider = range > 0 && (
    <ReaderSlider
      label={t('imageReader.position')}
      value={Math.round(100 * Math.min(1, offsetOf(column, place) / range))}
      max={100}
      describe={percent => `${percent}%`}
      isMirrored={false}
      onChange={percent => setPlace(placeAt(column, (range * percent) / 100))}
    />
  );

  return (
    <View style={styles.reader}>
      <SafeAreaView style={layout.fill}>
        <View>
          <PageStage
            key={`${direction} ${frame.width}`}
            work={work}
            frame={frame}
            direction={direction}
            columnOf={columnOf}
            place={place}
            onMove={to => {
              setPlace(to);
              setHasControls(false);
            }}
            onToggleControls={() => setHasControls(has => !has)}
          />
          {!hasControls && <PageCounter index={place.page} total={total} style={styles.counter} />}
        </View>
      </SafeAreaView>
      <ProgressLine fraction={progressOf(column, place, frame, total)} isMirrored={isMirrored} />
      <ReaderChrome title={work.title} isShown={hasControls} onShow={() => setHasControls(true)}>
        {total > 1 ? pageControls : longPageSlider}
      </ReaderChrome>
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1, backgroundColor: colors.reader },
  counter: { bottom: 0, alignSelf: 'center' },
});
