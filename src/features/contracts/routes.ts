import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Milestone: { projectId: string; milestoneId: string };
    RecordPayment: { projectId: string };
  }
}

export const contractsScreens: ScreenDefinition[] = [];
