import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ErrorText } from '../../../shared/components/ErrorText';
import { Text } from '../../../shared/components/Text';
import { useSession } from '../../../shared/hooks/useSession';
import { colors, radius, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import type { Row } from '../ThreadTransform';

interface Props {
  row: Row;
  onSendAgain: () => void;
  onRemove: () => void;
}

export function Bubble({ row, onSendAgain, onRemove }: Props) {
  const { t } = useTranslation();
  const { uid } = useSession();
  const isOwn = row.state !== 'sent' || row.senderId === uid;

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {row.state === 'sent' && row.startsDay && (
        <Text variant="tag" color="secondary" style={styles.day}>
          {t('common.date', { date: new Date(row.createdAt) })}
        </Text>
      )}
      <View style={[styles.bubble, isOwn ? styles.own : styles.others]}>
        <Text
          testID="message"
          color="title"
          selectable
          accessibilityHint={t(isOwn ? 'jobs.thread.yours' : 'jobs.thread.theirs')}
        >
          {row.text}
        </Text>
      </View>
      {row.state === 'failed' ? (
        <View style={layout.wrap}>
          <ErrorText>{t('jobs.thread.notSent')}</ErrorText>
          <Button variant="plain" label={t('common.delete')} onPress={onRemove} />
          <Button variant="plain" label={t('jobs.thread.sendAgain')} onPress={onSendAgain} />
        </View>
      ) : (
        <Text variant="tag" color="secondary">
          {row.state === 'sent'
            ? t('jobs.thread.time', { date: new Date(row.createdAt) })
            : t('jobs.thread.sending')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 2, paddingVertical: space.xs },
  ownRow: { alignItems: 'flex-end' },
  day: { alignSelf: 'center', paddingVertical: space.sm },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.dialog,
  },
  own: { borderBottomRightRadius: radius.tag, backgroundColor: colors.accentFill },
  others: { borderBottomLeftRadius: radius.tag, backgroundColor: colors.inset },
});
