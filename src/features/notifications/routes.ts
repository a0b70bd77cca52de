import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Activity: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsScreens: ScreenDefinition[] = [];
