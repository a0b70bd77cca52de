import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatRelativeDay, formatTime } from '@/shared/i18n/format';
import { IconTile, Text } from '@/shared/ui';
import type { Notification } from '../subjects';
import { CATEGORY_STYLES } from './categoryStyles';

type Props = { notification: Notification; onPress: () => void };

export function NotificationRow({ notification, onPress }: Props) {
  const { t } = useTranslation();
  const { title, body, category, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const time = (isToday(createdAt) ? formatTime : formatRelativeDay)(createdAt);
  const label = [isUnread && t('notifications.unread'), title, body, time];

  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 px-4 py-3 active:bg-muted"
    >
      <IconTile {...CATEGORY_STYLES[category]} />
      <View className="flex-1 gap-0.5">
        <Text
          variant="label"
          weight={isUnread ? 'semibold' : 'regular'}
          numberOfLines={2}
        >
          {title}
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {body}
        </Text>
        <Text
          variant="small"
          weight={isUnread ? 'semibold' : 'regular'}
          color={isUnread ? 'link' : 'muted-foreground'}
        >
          {time}
        </Text>
      </View>
      {isUnread && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-link" />}
    </Pressable>
  );
}
