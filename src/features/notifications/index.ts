export { ActivityButton } from './components/ActivityButton';
export { NotificationEffects } from './components/NotificationEffects';
export { useUnreadNotificationCount } from './hooks/useNotifications';
export { notificationsScreens } from './routes';
export { ActivityScreen } from './screens/ActivityScreen';
