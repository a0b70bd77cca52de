import type { ScreenDefinition } from '@/shared/navigation';
import { CompanyProfileScreen } from './screens/CompanyProfileScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    CompanyProfile: undefined;
  }
}

export const companiesScreens: ScreenDefinition[] = [
  {
    name: 'CompanyProfile',
    component: CompanyProfileScreen,
    audiences: ['contractor'],
    isModal: true,
  },
];
