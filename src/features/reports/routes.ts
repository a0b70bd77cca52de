import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    ReportComposer: { projectId?: string };
  }
}

export const reportsScreens: ScreenDefinition[] = [];
