import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '@/shared/ports';
import { createMemoryStore } from '@/testing/memoryServices';
import { createPersistOptions } from '../cachePersistence';

const createClient = () =>
  new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, retry: false } },
  });

async function saveAndRestore(
  queryClient: QueryClient,
  store: KeyValueStore = createMemoryStore(),
  isSignedIn = true,
) {
  const options = createPersistOptions(store, 'user', () => isSignedIn);
  await persistQueryClientSave({ ...options, queryClient });
  const restoredClient = createClient();
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient;
}

const listKeys = (queryClient: QueryClient) =>
  queryClient
    .getQueryCache()
    .getAll()
    .map(query => query.queryKey.join('/'));

function createOversizedClient() {
  const queryClient = createClient();
  const megabyte = 'x'.repeat(1_000_000);
  queryClient.setQueryData(['budgets', 'old'], megabyte, { updatedAt: 1 });
  queryClient.setQueryData(['budgets', 'new'], megabyte, { updatedAt: 2 });
  queryClient.setQueryData(['products', 'newest'], megabyte, { updatedAt: 3 });
  return queryClient;
}

test('an oversized cache drops catalogue pages, then the oldest queries', async () => {
  expect(listKeys(await saveAndRestore(createOversizedClient()))).toEqual([
    'budgets/new',
  ]);
});

test('eviction leaves the queue alone', async () => {
  const store = createMemoryStore();
  await store.setItem('queue/user/1', 'write');

  await saveAndRestore(createOversizedClient(), store);

  expect(await store.getItem('queue/user/1')).toBe('write');
});

test('data stays cached after a failed refetch', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(['clients'], ['Elena']);
  await queryClient.prefetchQuery({
    queryKey: ['clients'],
    queryFn: () => Promise.reject(new Error('Timeout')),
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryState(['clients'])).toMatchObject({
    status: 'success',
    data: ['Elena'],
  });
});

test('nothing is saved after signing out', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(['clients'], ['Elena']);

  expect(listKeys(await saveAndRestore(queryClient, undefined, false))).toEqual(
    [],
  );
});
