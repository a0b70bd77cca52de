import Bell from 'lucide-react-native/icons/bell';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { useStackNavigation } from '@/shared/navigation';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  List,
  QueryView,
  Screen,
  TabHeader,
  Text,
} from '@/shared/ui';
import { LoadMoreButton } from '@/shared/ui/LoadMoreButton';
import { NotificationRow } from '../components/NotificationRow';
import {
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
  useUnreadNotificationCount,
} from '../hooks/useNotifications';
import { toLink } from '../subjects';

function UnreadSummary() {
  const { t } = useTranslation();
  const count = useUnreadNotificationCount();
  const markAllRead = useMarkAllRead();
  return (
    <View className="-mb-3 min-h-11 flex-row items-center justify-between gap-3">
      <Text variant="overline">
        {count > 0
          ? t('notifications.unreadCount', { count })
          : t('notifications.allRead')}
      </Text>
      {count > 0 && (
        <Button
          variant="link"
          className="shrink"
          label={t('notifications.markAllRead')}
          isLoading={markAllRead.isPending}
          needsConnection
          onPress={markAllRead.mutate}
        />
      )}
    </View>
  );
}

/** A tab for a client, and a pushed screen for a contractor. */
export function ActivityScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isClient = useCurrentUser().role === 'client';
  const query = useNotifications();
  const openNotification = useOpenNotification();
  const ScreenHeader = isClient ? TabHeader : Header;

  const header = (
    <ScreenHeader
      title={t('common.tabs.activity')}
      action={
        <IconButton
          icon={Settings2}
          label={t('notifications.settings.open')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {notifications => (
          <List
            variant="rows"
            items={notifications}
            renderItem={notification => (
              <NotificationRow
                notification={notification}
                onPress={() => openNotification(toLink(notification))}
              />
            )}
            header={notifications.length > 0 && <UnreadSummary />}
            footer={
              <LoadMoreButton list={query} label={t('notifications.older')} />
            }
            empty={
              <EmptyState
                icon={Bell}
                title={t('notifications.empty.title')}
                message={t(
                  `notifications.empty.${isClient ? 'client' : 'contractor'}`,
                )}
              />
            }
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryView>
    </Screen>
  );
}
