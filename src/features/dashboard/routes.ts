import type { ScreenDefinition } from '@/shared/navigation';
import type { Period } from './domain/periods';
import { PeriodTotalsScreen } from './screens/PeriodTotalsScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    PeriodTotals: Period;
  }
}

export const dashboardScreens: ScreenDefinition[] = [
  {
    name: 'PeriodTotals',
    component: PeriodTotalsScreen,
    audiences: ['contractor'],
  },
];
