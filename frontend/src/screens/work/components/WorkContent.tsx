import type { Work } from '@meguri/domain/work';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Message } from '../../../shared/components/Message';
import { useSensitiveCover } from '../../../shared/hooks/useSensitiveCover';
import { PagePager } from './PagePager';
import { TextOpening } from './TextOpening';

interface Props {
  work: Work;
  /** False shows only the preview. */
  isOpen: boolean;
  onPageChange: (page: number) => void;
}

export function WorkContent({ work, isOpen, onPageChange }: Props) {
  const { t } = useTranslation();
  const { isCovered, reveal } = useSensitiveCover(work);

  if (isCovered) {
    return (
      <Message icon={EyeOff} text={t('work.sensitiveNote')}>
        <Button variant="outlined" label={t('work.reveal')} onPress={reveal} />
      </Message>
    );
  }
  return work.cover ? (
    <PagePager work={work} cover={work.cover} isOpen={isOpen} onPageChange={onPageChange} />
  ) : (
    <TextOpening work={work} isOpen={isOpen} />
  );
}
