import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Settings: undefined;
  }
}

export const accountScreens: ScreenDefinition[] = [];
