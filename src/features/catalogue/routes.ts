import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Product: { productId: string };
  }
}

export const catalogueScreens: ScreenDefinition[] = [];
