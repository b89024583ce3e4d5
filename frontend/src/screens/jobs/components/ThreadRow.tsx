import { otherMember, type Thread } from '@meguri/domain/job';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useProfile } from '../../../shared/hooks/useProfile';
import { useSession } from '../../../shared/hooks/useSession';
import { colors, radius, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { useIsUnread } from '../useThreads';

export function ThreadRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: other } = useProfile(otherMember(thread, useSession().uid));
  const isUnread = useIsUnread(thread);
  const { jobRequestId: jobId, creatorId, latest } = thread;
  const name = other?.displayName ?? t(other === null ? 'common.formerUser' : 'common.loading');
  const date = new Date(thread.updatedAt);

  return (
    <Touchable
      role="link"
      label={isUnread ? `${t('jobs.unread')}: ${name}` : name}
      accessibilityHint={latest?.text}
      onPress={() => navigation.push('Thread', { jobId, creatorId })}
      style={[layout.row, layout.column, styles.row]}
    >
      <Avatar profile={other} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <Text variant="strong" numberOfLines={1} style={layout.fill}>
            {name}
          </Text>
          <Text variant="tag" color="secondary">
            {t(isToday(date) ? 'jobs.thread.time' : 'common.date', { date })}
          </Text>
        </View>
        <View style={layout.row}>
          <Text variant={isUnread ? 'cardTitle' : 'note'} numberOfLines={1} style={layout.fill}>
            {latest?.text}
          </Text>
          {isUnread && <View style={styles.dot} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.inset },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
});
