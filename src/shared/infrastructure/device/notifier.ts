import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { LocalNotification, Notifier } from '@/shared/ports';

/** MainApplication.kt creates this channel, so that its name is localized. */
const ANDROID_CHANNEL_ID = 'activity';

const pressListeners = new Set<(data: LocalNotification['data']) => void>();
const reportedNotificationIds = new Set<Notification['id']>();

/** Notifee can deliver one press both as an event and as the initial notification. */
function reportPress(notification: Notification | undefined) {
  if (
    !notification ||
    pressListeners.size === 0 ||
    reportedNotificationIds.has(notification.id)
  ) {
    return;
  }
  reportedNotificationIds.add(notification.id);
  const data = (notification.data ?? {}) as LocalNotification['data'];
  pressListeners.forEach(listener => listener(data));
}

function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

/** Call it from the entry point: Android delivers background events without mounting the app. */
export function registerBackgroundNotificationHandler() {
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
}

export const notifier: Notifier = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async showNotification(notification) {
    await notifee.displayNotification({
      ...notification,
      android: {
        channelId: ANDROID_CHANNEL_ID,
        importance: AndroidImportance.HIGH,
        smallIcon: 'ic_notification',
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  clearNotifications: () => notifee.cancelAllNotifications(),

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    const unsubscribeFromEvents = notifee.onForegroundEvent(handleEvent);
    void notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));

    return () => {
      pressListeners.delete(listener);
      unsubscribeFromEvents();
    };
  },
};
