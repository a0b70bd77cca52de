import type { ScreenDefinition } from '@/shared/navigation';
import { EstimateProductsScreen } from './screens/EstimateProductsScreen';
import { EstimateEditorScreen } from './screens/EstimateEditorScreen';
import { EstimatesScreen } from './screens/EstimatesScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Estimates: undefined;
    EstimateEditor: { estimateId: string };
    EstimateProducts: { estimateId: string };
  }
}

export const estimatesScreens: ScreenDefinition[] = [
  { name: 'Estimates', component: EstimatesScreen, audiences: ['contractor'] },
  {
    name: 'EstimateEditor',
    component: EstimateEditorScreen,
    audiences: ['contractor'],
  },
  {
    name: 'EstimateProducts',
    component: EstimateProductsScreen,
    audiences: ['contractor'],
  },
];
