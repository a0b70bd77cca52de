import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    PendingWrites: undefined;
  }
}

export const offlineScreens: ScreenDefinition[] = [];
