import { useTranslation } from 'react-i18next';
import { ReaderSlider } from '../../../shared/components/reader/ReaderSlider';
import { percentAt, type Book } from '../BookTransform';

interface Props {
  book: Book;
  position: number;
  isMirrored: boolean;
  onChoose: (position: number) => void;
}

export function PositionSlider({ book, position, isMirrored, onChoose }: Props) {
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
}
