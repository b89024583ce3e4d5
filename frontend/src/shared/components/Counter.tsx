import { useTranslation } from 'react-i18next';
import { Text } from './Text';

interface Props {
  count: number;
  limit: number;
}

export function Counter({ count, limit }: Props) {
  const { t } = useTranslation();
  return (
    <Text variant="note" color={count > limit ? 'error' : 'secondary'}>
      {t('common.outOf', { value: count, max: limit })}
    </Text>
  );
}
