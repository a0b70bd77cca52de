import { api, fetchAllPages, type Schemas } from '@/shared/infrastructure/api';

export type DeletionTerms = Schemas['DeletionTermsResponse'];
export type RetainedContract = Schemas['RetainedContractResponse'];

export function fetchRetainedContracts(): Promise<RetainedContract[]> {
  return fetchAllPages(query =>
    api.get('/account/retained-contracts', { query }),
  );
}
