import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    PurchaseList: { projectId: string };
  }
}

export const purchasesScreens: ScreenDefinition[] = [];
