import type { ScreenDefinition } from '@/shared/navigation';
import type { LineDefaults } from './domain/newLines';
import { AddToBudgetScreen } from './screens/AddToBudgetScreen';
import { BudgetPreviewScreen } from './screens/BudgetPreviewScreen';
import { BudgetProductPickerScreen } from './screens/BudgetProductPickerScreen';
import { BudgetScreen } from './screens/BudgetScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Budget: { projectId: string; budgetId: string };
    BudgetPreview: { budgetId: string };
    BudgetProductPicker: { budgetId: string } & LineDefaults;
    AddToBudget: { productId: string };
  }
}

export const budgetsScreens: ScreenDefinition[] = [
  {
    name: 'Budget',
    component: BudgetScreen,
    audiences: ['contractor', 'client'],
  },
  {
    name: 'BudgetPreview',
    component: BudgetPreviewScreen,
    audiences: ['contractor'],
  },
  {
    name: 'BudgetProductPicker',
    component: BudgetProductPickerScreen,
    audiences: ['contractor'],
  },
  {
    name: 'AddToBudget',
    component: AddToBudgetScreen,
    audiences: ['contractor'],
  },
];
