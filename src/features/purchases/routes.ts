import type { ScreenDefinition } from '@/shared/navigation';
import { PurchaseListScreen } from './screens/PurchaseListScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    PurchaseList: { projectId: string };
  }
}

export const purchasesScreens: ScreenDefinition[] = [
  {
    name: 'PurchaseList',
    component: PurchaseListScreen,
    audiences: ['contractor'],
  },
];
