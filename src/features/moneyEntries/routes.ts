import type { ScreenDefinition } from '@/shared/navigation';
import type { EntryKind } from './domain/entries';
import { MoneyEntryFormScreen } from './screens/MoneyEntryFormScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    /** `entryId` needs `projectId`. */
    MoneyEntryForm: { kind: EntryKind; projectId?: string; entryId?: string };
  }
}

export const moneyEntriesScreens: ScreenDefinition[] = [
  {
    name: 'MoneyEntryForm',
    component: MoneyEntryFormScreen,
    audiences: ['contractor'],
    isModal: true,
  },
];
