import type { QueryClient } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { findInList, queryKeys } from '@/shared/infrastructure/query';
import { useQueuedList, useRecordWriter } from '@/shared/infrastructure/queue';
import { type Estimate, estimateResource, fetchEstimates } from '../api';

type EstimateContent = Pick<Estimate, 'name' | 'lines'>;

export function useEstimates() {
  return useQueuedList('estimates', null, fetchEstimates);
}

export function prefetchEstimates(queryClient: QueryClient) {
  const queryKey = queryKeys.estimates.list();
  return queryClient.prefetchQuery({ queryKey, queryFn: fetchEstimates });
}

export function useEstimate(estimateId: string) {
  return findInList(useEstimates(), estimateId);
}

export function useEstimateWriter() {
  const { createRecord, updateRecord, deleteRecord } =
    useRecordWriter(estimateResource);
  return {
    async createEstimate(content: EstimateContent): Promise<Estimate> {
      const createdAt = new Date().toISOString();
      const estimate = {
        ...content,
        id: createUuid(),
        isExample: false,
        createdAt,
      };
      await createRecord(estimate);
      return estimate;
    },
    updateEstimate: (estimate: Estimate, changes: Partial<EstimateContent>) =>
      updateRecord({ ...estimate, ...changes, isExample: false }),
    deleteEstimate: (estimate: Estimate) => deleteRecord(estimate),
  };
}
