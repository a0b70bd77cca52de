import type { ScreenDefinition } from '@/shared/navigation';
import { ClientDetailScreen } from './screens/ClientDetailScreen';
import { ProjectFormScreen } from './screens/ProjectFormScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    ClientDetail: { clientId: string };
    ProjectForm: { projectId?: string; clientId?: string } | undefined;
  }
}

export const projectsScreens: ScreenDefinition[] = [
  {
    name: 'ClientDetail',
    component: ClientDetailScreen,
    audiences: ['contractor'],
  },
  {
    name: 'ProjectForm',
    component: ProjectFormScreen,
    audiences: ['contractor'],
    isModal: true,
  },
];
