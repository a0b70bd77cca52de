import type { ScreenDefinition } from '@/shared/navigation';
import { ActivityScreen } from './screens/ActivityScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Activity: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsScreens: ScreenDefinition[] = [
  { name: 'Activity', component: ActivityScreen, audiences: ['contractor'] },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    audiences: ['contractor', 'client'],
  },
];
