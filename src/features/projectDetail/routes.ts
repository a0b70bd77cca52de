import type { ScreenDefinition } from '@/shared/navigation';
import { PortalProjectScreen } from './screens/PortalProjectScreen';
import { ProjectDetailScreen } from './screens/ProjectDetailScreen';
import type { ProjectTab } from './ProjectTabs';

declare module '@/shared/navigation' {
  interface StackRoutes {
    ProjectDetail: { projectId: string; tab?: ProjectTab };
  }
}

export const projectDetailScreens: ScreenDefinition[] = [
  {
    name: 'ProjectDetail',
    component: ProjectDetailScreen,
    audiences: ['contractor'],
  },
  {
    name: 'ProjectDetail',
    component: PortalProjectScreen,
    audiences: ['client'],
  },
];
