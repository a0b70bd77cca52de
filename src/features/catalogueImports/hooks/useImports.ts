import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';
import { usePagedList } from '@/shared/infrastructure/query/usePagedList';
import { isRunning } from '../domain/importState';

const PROGRESS_INTERVAL_MS = 700;
const HISTORY_INTERVAL_MS = 2000;
const FIRST_CURSOR = null as string | null;

/** An import changes suppliers when its worker finishes, which is after its request settled. */
function useSupplierRefresh(appliedIds: string | undefined) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (appliedIds) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.suppliers.all });
    }
  }, [appliedIds, queryClient]);
}

export function useImportHistory() {
  const query = useInfiniteQuery({
    queryKey: [...queryKeys.catalogueImports.all, 'history'],
    queryFn: ({ pageParam }) =>
      api.get('/operator/imports', { query: { cursor: pageParam, limit: 20 } }),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: page => page.nextCursor,
    refetchInterval: ({ state }) =>
      state.data?.pages.some(page => page.items.some(isRunning)) === true &&
      HISTORY_INTERVAL_MS,
  });
  const history = usePagedList(query);
  useSupplierRefresh(
    history.data
      ?.filter(job => job.state === 'applied')
      .map(job => job.id)
      .join(),
  );
  return history;
}

export function useImport(importId: string) {
  return useQuery({
    queryKey: queryKeys.catalogueImports.record(importId),
    queryFn: () =>
      api.get('/operator/imports/{import_id}', {
        path: { import_id: importId },
      }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data !== undefined && isRunning(state.data) && PROGRESS_INTERVAL_MS,
  });
}

export function useImportIssues(importId: string, isHeading: boolean) {
  const query = useInfiniteQuery({
    queryKey: [
      ...queryKeys.catalogueImports.all,
      'issues',
      importId,
      isHeading,
    ],
    async queryFn({ pageParam }) {
      const page = await api.get('/operator/imports/{import_id}/issues', {
        path: { import_id: importId },
        query: { cursor: pageParam, isHeading },
      });
      const items = page.items.map(item => ({
        ...item,
        id: String(item.line),
      }));
      return { ...page, items };
    },
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: page => page.nextCursor,
  });
  return usePagedList(query);
}
