import type { ScreenDefinition } from '@/shared/navigation';
import { ReportComposerScreen } from './screens/ReportComposerScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    /** `reportId` names a queued report to edit. */
    ReportComposer: { projectId?: string; reportId?: string };
  }
}

export const reportsScreens: ScreenDefinition[] = [
  {
    name: 'ReportComposer',
    component: ReportComposerScreen,
    audiences: ['contractor'],
    isModal: true,
  },
];
