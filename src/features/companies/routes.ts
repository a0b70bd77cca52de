import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    CompanyProfile: undefined;
  }
}

export const companiesScreens: ScreenDefinition[] = [];
