import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import { CountBadge, IconButton } from '@/shared/ui';
import { useUnreadNotificationCount } from '../hooks/useNotifications';

export function ActivityButton() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={
        count > 0
          ? t('notifications.openWithUnread', { count })
          : t('common.tabs.activity')
      }
      onPress={() => navigation.navigate('Activity')}
    >
      <CountBadge count={count} className="absolute right-0.5 top-0.5" />
    </IconButton>
  );
}
