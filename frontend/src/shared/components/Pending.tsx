import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { colors, space } from '../theme';
import { reasonOf } from '../transforms/failure';
import { Button } from './Button';
import { Message } from './Message';

interface Props {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** Stands in for data that is not here: loading, offline, or failed with a way to try again. */
export function Pending({ query }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline && !query.isFetching) {
    return <Message icon={CloudOff} text={t('common.notSaved')} />;
  }
  if (query.error && !query.isFetching) {
    return (
      <Message icon={TriangleAlert} text={t(`failures.${reasonOf(query.error)}`)}>
        <Button variant="outlined" label={t('common.retry')} onPress={() => void query.refetch()} />
      </Message>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 2 * space.xl },
});
