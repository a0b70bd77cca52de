import {
  api,
  buildPath,
  fetchAllPages,
  type Schemas,
} from '@/shared/infrastructure/api';
import type { QueuedResource } from '@/shared/infrastructure/queue';

export type Project = Schemas['ProjectResponse'];
export type ProjectStatus = Schemas['ProjectStatus'];
export type StatusAction = 'finish' | 'cancel' | 'reopen';

export function fetchProjects(): Promise<Project[]> {
  return fetchAllPages(query => api.get('/projects', { query }));
}

export const projectResource: QueuedResource<
  Project,
  Schemas['ProjectRequest']
> = {
  topic: 'projects',
  toBody: ({ clientId, name, address, startDate, plannedEndDate }) => ({
    clientId,
    name,
    address,
    startDate,
    plannedEndDate,
  }),
  getTarget: (project, operation) => ({
    path:
      operation === 'create'
        ? buildPath('/projects')
        : buildPath('/projects/{project_id}', { project_id: project.id }),
  }),
  getLabel: project => project.name,
  getParentId: project => project.clientId,
};

export function changeProjectStatus(projectId: string, action: StatusAction) {
  return api.post(`/projects/{project_id}/${action}`, {
    path: { project_id: projectId },
  });
}

export function createInvite(projectId: string) {
  return api.post('/projects/{project_id}/invites', {
    path: { project_id: projectId },
  });
}

export async function fetchMembers(projectId: string) {
  const path = { project_id: projectId };
  return (await api.get('/projects/{project_id}/members', { path })).items;
}

export function removeMember(projectId: string, userId: string) {
  return api.delete('/projects/{project_id}/members/{user_id}', {
    path: { project_id: projectId, user_id: userId },
  });
}
