import { findInList } from '@/shared/infrastructure/query';
import { useQueuedList } from '@/shared/infrastructure/queue';
import { fetchProjects } from '../api';

/** The contractor's projects, newest first. */
export function useProjects() {
  return useQueuedList('projects', null, fetchProjects);
}

export function useProject(projectId: string) {
  return findInList(useProjects(), projectId);
}
