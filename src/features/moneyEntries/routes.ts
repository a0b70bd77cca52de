import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    MoneyEntryForm: {
      kind: 'income' | 'expense';
      projectId?: string;
      entryId?: string;
    };
  }
}

export const moneyEntriesScreens: ScreenDefinition[] = [];
