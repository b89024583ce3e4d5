import type { Notification } from '@meguri/domain/notification';
import { isToday } from 'date-fns/isToday';
import { compact } from 'es-toolkit';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useProfile } from '../../../shared/hooks/useProfile';
import { colors, radius, sizes, space } from '../../../shared/theme';
import { layout } from '../../../shared/theme/layout';
import { useMarkRead, useOpenNotification } from '../useNotificationActions';

interface RowProps {
  notification: Notification;
  picture: ReactNode;
  /** Opens the sentence that `happening` ends. */
  name?: string;
  happening: string;
  title?: string;
}

const PICTURE_SIZE = 40;
const DOT_SIZE = 10;

export function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  if (notification.type !== 'purchase') {
    return <PersonRow notification={notification} />;
  }
  const { outcome, points } = notification;
  return (
    <Row
      notification={notification}
      happening={t(`notifications.purchase.${outcome}`, { points })}
      picture={
        <View style={[layout.centered, styles.coins]}>
          <Coins size={sizes.icon} color={outcome === 'paid' ? colors.points : colors.secondary} />
        </View>
      }
    />
  );
}

function PersonRow({ notification }: { notification: Extract<Notification, { actorId: string }> }) {
  const { t } = useTranslation();
  const { data: actor } = useProfile(notification.actorId);
  return (
    <Row
      notification={notification}
      picture={<Avatar profile={actor} size={PICTURE_SIZE} />}
      name={actor === null ? t('common.formerUser') : (actor?.displayName ?? '…')}
      happening={t(`notifications.${notification.type}`)}
      title={notification.title}
    />
  );
}

function Row({ notification, picture, name = '', happening, title }: RowProps) {
  const { t } = useTranslation();
  const open = useOpenNotification();
  const markRead = useMarkRead();
  const isUnread = notification.readAt === null;
  const date = new Date(notification.createdAt);
  const when = t(isToday(date) ? 'notifications.time' : 'common.date', { date });

  return (
    <View style={[layout.column, styles.row, isUnread && styles.unread]}>
      <Touchable
        role="link"
        label={compact([isUnread && t('notifications.unread'), name + happening, title]).join(': ')}
        accessibilityHint={when}
        onPress={() => open(notification)}
        style={styles.link}
      >
        {picture}
        <View style={styles.words}>
          <Text>
            <Text variant="strong">{name}</Text>
            {happening}
          </Text>
          {title ? (
            <Text color="title" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          <Text variant="note">{when}</Text>
        </View>
      </Touchable>
      <View style={styles.mark}>
        {isUnread && (
          <Touchable
            label={t('notifications.markRead')}
            onPress={() => markRead.mutate(notification.id)}
            style={[layout.fill, layout.centered]}
          >
            <View style={styles.dot} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.inset },
  unread: { backgroundColor: colors.card },
  link: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  coins: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  mark: { width: sizes.touch, marginRight: space.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
