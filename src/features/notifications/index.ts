export { notificationsScreens } from './routes';
export const ActivityScreen = () => null;
export const ActivityButton = () => null;
export const NotificationEffects = () => null;
export const useUnreadNotificationCount = (): number => 0;
