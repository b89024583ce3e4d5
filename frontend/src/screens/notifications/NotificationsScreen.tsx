import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../shared/components/IconButton';
import { Message } from '../../shared/components/Message';
import { PagedList } from '../../shared/components/PagedList';
import { Screen } from '../../shared/components/Screen';
import { TopBar } from '../../shared/components/TopBar';
import { NotificationRow } from './components/NotificationRow';
import { PushOffer } from './components/PushOffer';
import { useMarkAllRead } from './useNotificationActions';
import { useNotifications } from './useNotifications';
import { useUnreadCount } from './useUnreadBadge';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();

  return (
    <Screen isTab>
      <TopBar title={t('tabs.Notifications')}>
        <IconButton
          icon={CheckCheck}
          label={t('notifications.markAllRead')}
          onPress={markAllRead.mutate}
          disabled={unreadCount === 0 || markAllRead.isPending}
        />
      </TopBar>
      <PagedList
        list={notifications}
        header={<PushOffer />}
        keyExtractor={notification => notification.id}
        getItemType={notification => notification.type}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        empty={<Message icon={Bell} text={t('notifications.empty')} />}
      />
    </Screen>
  );
}
