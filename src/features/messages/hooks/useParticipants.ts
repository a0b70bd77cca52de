import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import { useIsPendingCreation } from '@/shared/infrastructure/queue';
import { fetchParticipants } from '../api';

export function getParticipantsQuery(projectId: string) {
  return queryOptions({
    queryKey: [...queryKeys.members.all, 'participants', projectId],
    queryFn: () => fetchParticipants(projectId),
  });
}

/** Undefined until they are known, as in a project that is still in the write queue. */
export function useParticipants(projectId: string) {
  return useQuery({
    ...getParticipantsQuery(projectId),
    enabled: !useIsPendingCreation(projectId),
  }).data;
}
