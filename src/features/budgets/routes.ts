import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Budget: { projectId: string; budgetId: string };
    AddToBudget: { productId: string };
  }
}

export const budgetsScreens: ScreenDefinition[] = [];
