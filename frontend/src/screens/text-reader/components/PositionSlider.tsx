import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ReaderSlider } from '../../../shared/components/reader/ReaderSlider';
import { percentAt, type Book } from '../BookTransform';

interface Props {
  book: Book;
  position: number;
  isMirrored: boolean;
  onChoose: (position: number) => void;
}

// Memoised: in a browser, the slider misplaces its track if it renders while being measured.
export const PositionSlider = memo(function PositionSliderContent(props: Props) {
  const { book, position, isMirrored, onChoose } = props;
  const { t } = useTranslation();
  return (
    <ReaderSlider
      label={t('textReader.position')}
      value={percentAt(book, position)}
      max={100}
      describe={value => t('textReader.percent', { value })}
      isMirrored={isMirrored}
      onChange={percent => onChoose(Math.round((book.length * percent) / 100))}
    />
  );
});
