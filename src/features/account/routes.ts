import type { ScreenDefinition } from '@/shared/navigation';
import type { DeletionTerms } from './api';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DeletionReceiptScreen } from './screens/DeletionReceiptScreen';
import { RetainedContractScreen } from './screens/RetainedContractScreen';
import { RetainedContractsScreen } from './screens/RetainedContractsScreen';
import { SettingsScreen } from './screens/SettingsScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Settings: undefined;
    DeleteAccount: undefined;
    DeletionReceipt: { email: string; terms: DeletionTerms };
    RetainedContracts: undefined;
    RetainedContract: { recordId: string };
  }
}

export const accountScreens: ScreenDefinition[] = [
  { name: 'Settings', component: SettingsScreen, audiences: ['contractor'] },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    audiences: ['contractor', 'client', 'operator'],
  },
  {
    name: 'DeletionReceipt',
    component: DeletionReceiptScreen,
    audiences: ['signedOut'],
  },
  {
    name: 'RetainedContracts',
    component: RetainedContractsScreen,
    audiences: ['contractor', 'client'],
  },
  {
    name: 'RetainedContract',
    component: RetainedContractScreen,
    audiences: ['contractor', 'client'],
  },
];
