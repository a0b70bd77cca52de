import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { prefetchBudgets } from '@/features/budgets';
import { prefetchClients } from '@/features/clients';
import { prefetchCompany } from '@/features/companies';
import { prefetchContract } from '@/features/contracts';
import { prefetchEstimates } from '@/features/estimates';
import { prefetchMessages } from '@/features/messages';
import { prefetchMoneyEntries } from '@/features/moneyEntries';
import { usePortalProjects } from '@/features/portal';
import { isProjectOpen, type Project, useProjects } from '@/features/projects';
import { prefetchReports } from '@/features/reports';
import { useIsOnline } from '@/shared/infrastructure/query';
import { useQueueSelector } from '@/shared/infrastructure/queue';
import { type User, useCurrentUser } from '@/shared/infrastructure/session';

const MAX_PROJECT_COUNT = 20;

type ProjectSummary = Pick<Project, 'id' | 'status'>;

/** Projects in progress first, then the other open ones. */
function selectProjectIds(projects: ProjectSummary[]): string[] {
  const isActive = ({ status }: ProjectSummary) =>
    Number(status === 'in_progress');
  return projects
    .filter(isProjectOpen)
    .sort((a, b) => isActive(b) - isActive(a))
    .slice(0, MAX_PROJECT_COUNT)
    .map(({ id }) => id);
}

function prefetchProject(
  queryClient: QueryClient,
  projectId: string,
  role: User['role'],
) {
  return Promise.all([
    prefetchBudgets(queryClient, projectId, role),
    prefetchContract(queryClient, projectId),
    prefetchMessages(queryClient, projectId),
    prefetchReports(queryClient, projectId),
    role === 'contractor' && prefetchMoneyEntries(queryClient, projectId),
  ]);
}

function useProjectPrefetch(projects: ProjectSummary[] = []) {
  const queryClient = useQueryClient();
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  // A queued project is not on the server yet.
  const hasQueuedProjects = useQueueSelector(writes =>
    writes.some(({ topic }) => topic === 'projects'),
  );
  const joinedIds = selectProjectIds(projects).join();

  useEffect(() => {
    let isCurrent = isOnline && !hasQueuedProjects;
    // One project at a time, so that the open screen's requests are not kept waiting.
    void (async () => {
      for (const projectId of joinedIds.split(',').filter(Boolean)) {
        if (isCurrent) {
          await prefetchProject(queryClient, projectId, role);
        }
      }
    })();
    return () => {
      isCurrent = false;
    };
  }, [queryClient, role, isOnline, hasQueuedProjects, joinedIds]);
}

function ContractorPrefetch() {
  const queryClient = useQueryClient();
  useProjectPrefetch(useProjects().data);
  useEffect(() => {
    void prefetchClients(queryClient);
    void prefetchCompany(queryClient);
    void prefetchEstimates(queryClient);
  }, [queryClient]);
  return null;
}

function ClientPrefetch() {
  useProjectPrefetch(usePortalProjects().data);
  return null;
}

/** Caches what a site visit needs while there is a signal. Renders nothing. */
export function OfflinePrefetch() {
  return useCurrentUser().role === 'contractor' ? (
    <ContractorPrefetch />
  ) : (
    <ClientPrefetch />
  );
}
