import { i18n } from '@/shared/i18n';
import { ApiError } from '../api';
import { mapQueryState, type QueryState } from './queryState';

/** Narrows a list to one record. A settled list without it gives a 404. */
export function findInList<Item extends { id: string }>(
  list: QueryState<Item[]>,
  id: string,
): QueryState<Item> {
  const state = mapQueryState(list, items =>
    items.find(item => item.id === id),
  );
  if (list.data && !state.data && list.fetchStatus === 'idle' && !list.error) {
    const message = i18n.t('common.errors.notFound');
    return { ...state, error: new ApiError(404, { message }) };
  }
  return state;
}
