import {
  api,
  buildPath,
  fetchAllPages,
  type Schemas,
} from '@/shared/infrastructure/api';
import type { QueuedResource } from '@/shared/infrastructure/queue';

export type Estimate = Schemas['EstimateResponse'];
export type EstimateLine = Schemas['EstimateLineResponse'];
export type BudgetLine = Schemas['BudgetLineResponse'];

export function fetchEstimates(): Promise<Estimate[]> {
  return fetchAllPages(query => api.get('/estimates', { query }));
}

export const estimateResource: QueuedResource<
  Estimate,
  Schemas['EstimateRequest']
> = {
  topic: 'estimates',
  toBody: ({ name, lines }) => ({ name, lines }),
  getTarget: (estimate, operation) => ({
    path:
      operation === 'create'
        ? buildPath('/estimates')
        : buildPath('/estimates/{estimate_id}', { estimate_id: estimate.id }),
  }),
  getLabel: estimate => estimate.name,
};
