import type { Work } from '@meguri/domain/work';
import { useIsFocused } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import List from 'lucide-react-native/icons/list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../../shared/components/IconButton';
import { useType } from '../../../shared/components/prose/type';
import { ProgressLine } from '../../../shared/components/reader/ProgressLine';
import { ReaderChrome } from '../../../shared/components/reader/ReaderChrome';
import { useAndroidBack } from '../../../shared/hooks/useAndroidBack';
import { useFrame } from '../../../shared/hooks/useFrame';
import { layout } from '../../../shared/theme/layout';
import { papers } from '../../../shared/theme/papers';
import { LEADINGS, type Appearance } from '../appearance';
import { useBookmark, type Opening } from '../useBookmark';
import { AppearancePanel } from './AppearancePanel';
import { Contents } from './Contents';
import { HorizontalText } from './HorizontalText';
import { PositionSlider } from './PositionSlider';
import { VerticalText } from './VerticalText';

interface Props {
  work: Work;
  opening: Opening;
  appearance: Appearance;
}

/** What the bottom bar holds. */
type Panel = 'slider' | 'contents' | 'appearance';

export function TextReader({ work, opening, appearance }: Props) {
  const { t } = useTranslation();
  const frame = useFrame();
  const isFocused = useIsFocused();
  const { book } = opening;
  const { position, setPosition, direction, setDirection } = useBookmark(work, opening);
  const [panel, setPanel] = useState<Panel | null>('slider');
  const [jumps, setJumps] = useState(0);
  useAndroidBack(isFocused && panel !== null && panel !== 'slider', () => setPanel('slider'));

  const paper = papers[appearance.paper];
  const type = useType({ ...appearance, leading: LEADINGS[appearance.spacing], color: paper.ink });
  const isVertical = direction === 'vertical';
  const TextView = isVertical ? VerticalText : HorizontalText;
  const { fontFamily, fontSize, lineHeight } = type;
  const setting = [direction, fontFamily, fontSize, lineHeight, frame.width, frame.height];

  const toggleControls = useCallback(() => setPanel(shown => (shown ? null : 'slider')), []);
  const move = useCallback(
    (to: number) => {
      setPosition(to);
      setPanel(null);
    },
    [setPosition],
  );
  const jump = useCallback(
    (to: number) => {
      setPosition(to);
      setJumps(count => count + 1);
      setPanel('slider');
    },
    [setPosition],
  );
  const opens = (name: Exclude<Panel, 'slider'>) => ({
    label: t(`textReader.${name}`),
    color: panel === name ? ('accent' as const) : undefined,
    onPress: () => setPanel(panel === name ? 'slider' : name),
  });

  return (
    <View testID="text-reader" style={[layout.fill, { backgroundColor: paper.ground }]}>
      {isFocused && !panel && appearance.paper !== 'dark' && <StatusBar barStyle="dark-content" />}
      <SafeAreaView style={layout.fill}>
        <TextView
          key={[jumps, ...setting].join()}
          work={work}
          book={book}
          type={type}
          paper={paper}
          initialPosition={position}
          onMove={move}
          onToggleControls={toggleControls}
        />
      </SafeAreaView>
      <ProgressLine fraction={position / book.length} isMirrored={isVertical} />
      <ReaderChrome
        title={work.title}
        isShown={panel !== null}
        onShow={toggleControls}
        actions={
          <>
            {book.chapters.length > 0 && <IconButton icon={List} {...opens('contents')} />}
            <IconButton icon={ALargeSmall} {...opens('appearance')} />
          </>
        }
      >
        {panel === 'slider' && (
          <PositionSlider book={book} position={position} isMirrored={isVertical} onChoose={jump} />
        )}
        {panel === 'contents' && <Contents book={book} position={position} onChoose={jump} />}
        {panel === 'appearance' && (
          <AppearancePanel
            appearance={appearance}
            direction={direction}
            onDirectionChange={setDirection}
          />
        )}
      </ReaderChrome>
    </View>
  );
}
