import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { isThreadOpen } from '@/features/messages';
import { invalidateTopics } from '@/shared/infrastructure/query';
import { useSocketEvent } from '@/shared/infrastructure/realtime';
import { useDeviceServices } from '@/shared/ports';
import {
  useOpenNotification,
  useUnreadNotificationCount,
} from '../hooks/useNotifications';
import { useFirstPermissionRequest } from '../hooks/usePermission';
import { type Notification, type NotificationLink, toLink } from '../subjects';

/** Shows pushes on the phone, and opens the subject of a tapped one. */
export function NotificationEffects() {
  const queryClient = useQueryClient();
  const { notifier } = useDeviceServices();
  const openNotification = useEffectEvent(useOpenNotification());
  useFirstPermissionRequest(useUnreadNotificationCount() > 0);

  useSocketEvent<Notification>('notification:push', notification => {
    const { id, title, body, category, projectId } = notification;
    if (category !== 'message' || !isThreadOpen(projectId)) {
      const data = toLink(notification);
      void notifier.showNotification({ id, title, body, data });
    }
  });
  useSocketEvent(
    'notification:read',
    () => void invalidateTopics(queryClient, ['notifications']),
  );
  useEffect(
    () =>
      notifier.subscribeToPresses(data =>
        openNotification(data as NotificationLink),
      ),
    [notifier],
  );
  return null;
}
