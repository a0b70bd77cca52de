export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
};

export type Notifier = {
  /** Resolves to whether notifications may be shown. */
  requestPermission: () => Promise<boolean>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Removes the app's notifications from the tray. */
  clearNotifications: () => Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses: (
    listener: (data: LocalNotification['data']) => void,
  ) => () => void;
};
