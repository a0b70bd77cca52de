import { matchesSearch } from '@/shared/domain/textSearch';
import type { Estimate } from './api';

/** Returns the matching estimates by name, the contractor's own before the examples. */
export function searchEstimates(
  estimates: Estimate[],
  query: string,
): Estimate[] {
  return estimates
    .filter(({ name }) => matchesSearch(query, [name]))
    .sort(
      (a, b) =>
        Number(a.isExample) - Number(b.isExample) ||
        a.name.localeCompare(b.name),
    );
}
