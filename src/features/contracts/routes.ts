import type { ScreenDefinition } from '@/shared/navigation';
import { ContractTermsScreen } from './screens/ContractTermsScreen';
import { MandateSetupScreen } from './screens/MandateSetupScreen';
import { MilestonePlanScreen } from './screens/MilestonePlanScreen';
import { MilestoneScreen } from './screens/MilestoneScreen';
import { RecordPaymentScreen } from './screens/RecordPaymentScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    ContractTerms: { projectId: string };
    MandateSetup: { projectId: string };
    Milestone: { projectId: string; milestoneId: string };
    MilestonePlan: { projectId: string };
    RecordPayment: { projectId: string; milestoneId?: string };
  }
}

export const contractsScreens: ScreenDefinition[] = [
  {
    name: 'ContractTerms',
    component: ContractTermsScreen,
    audiences: ['contractor', 'client'],
  },
  {
    name: 'MandateSetup',
    component: MandateSetupScreen,
    audiences: ['client'],
    isModal: true,
  },
  {
    name: 'Milestone',
    component: MilestoneScreen,
    audiences: ['contractor', 'client'],
  },
  {
    name: 'MilestonePlan',
    component: MilestonePlanScreen,
    audiences: ['contractor'],
    isModal: true,
  },
  {
    name: 'RecordPayment',
    component: RecordPaymentScreen,
    audiences: ['contractor'],
    isModal: true,
  },
];
