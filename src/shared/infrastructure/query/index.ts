export { findInList } from './findInList';
export { invalidateTopics } from './queryClient';
export { queryKeys, type Topic } from './queryKeys';
export { mapQueryState, type QueryState } from './queryState';
export { useIsOnline } from './useIsOnline';
