import { visibleText } from '@meguri/domain/text/tokens';
import type { Work } from '@meguri/domain/work';
import { Text } from '../../../shared/components/Text';

interface Props {
  work: Work;
  isOpen: boolean;
}

export function TextOpening({ work }: Props) {
  return <Text>{visibleText(work.excerpt ?? '')}</Text>;
}
