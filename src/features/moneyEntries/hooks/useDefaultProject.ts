import { useQueryClient } from '@tanstack/react-query';
import { isProjectOpen, type Project } from '@/features/projects';
import { queryKeys } from '@/shared/infrastructure/query';

// Kept in the query cache, which is persisted for each user and cleared on sign-out.
const LAST_PROJECT_KEY = [...queryKeys.moneyEntries.all, 'lastProjectId'];

/** The open project of the last entry written on this phone, or else the newest one in progress. */
export function useDefaultProject(projects: Project[]) {
  const queryClient = useQueryClient();
  const lastProjectId = queryClient.getQueryData<string>(LAST_PROJECT_KEY);
  const openProjects = projects.filter(isProjectOpen);
  return {
    defaultProject:
      openProjects.find(project => project.id === lastProjectId) ??
      openProjects.find(project => project.status === 'in_progress') ??
      openProjects[0],
    rememberProject: (projectId: string) =>
      queryClient.setQueryData(LAST_PROJECT_KEY, projectId),
  };
}
