import type { ScreenDefinition } from '@/shared/navigation';
import { PendingWritesScreen } from './screens/PendingWritesScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    PendingWrites: undefined;
  }
}

export const offlineScreens: ScreenDefinition[] = [
  {
    name: 'PendingWrites',
    component: PendingWritesScreen,
    audiences: ['contractor', 'client', 'operator'],
  },
];
