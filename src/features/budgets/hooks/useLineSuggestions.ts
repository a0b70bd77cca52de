import { useQuery } from '@tanstack/react-query';
import { matchesSearch } from '@/shared/domain/textSearch';
import { queryKeys } from '@/shared/infrastructure/query';
import { fetchLineSuggestions } from '../api';
import type { LineSuggestion } from '../domain/types';

const MIN_TEXT_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Outside the `budgets` topic, which every autosave invalidates. */
export const lineSuggestionsQuery = {
  queryKey: [...queryKeys.company.all, 'lineSuggestions'],
  queryFn: fetchLineSuggestions,
};

/** The contractor's earlier free lines that match `text`, searched on the phone. */
export function useLineSuggestions(text: string): LineSuggestion[] {
  const { data = [] } = useQuery(lineSuggestionsQuery);
  return text.trim().length < MIN_TEXT_LENGTH
    ? []
    : data
        .filter(line => matchesSearch(text, [line.description]))
        .slice(0, MAX_SUGGESTION_COUNT);
}
