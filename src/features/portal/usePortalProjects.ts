import { useQuery } from '@tanstack/react-query';
import { api, fetchAllPages, type Schemas } from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';

export type PortalProject = Schemas['PortalProjectResponse'];

/** The projects of which the signed-in client is a member. */
export function usePortalProjects() {
  return useQuery({
    queryKey: queryKeys.portalProjects.list(),
    queryFn: () =>
      fetchAllPages(query => api.get('/portal/projects', { query })),
  });
}
