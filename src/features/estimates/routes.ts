import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Estimates: undefined;
  }
}

export const estimatesScreens: ScreenDefinition[] = [];
