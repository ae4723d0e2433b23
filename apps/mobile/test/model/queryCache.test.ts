import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import * as z from 'zod';
import { createPersistOptions, MAX_CACHE_CHARACTERS } from '@/services/queryCache';
import { QUERY_CACHE_KEY } from '@/services/storage';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

/** Stores `queryClient`, and returns the key of each query that a restart restores. */
async function listRestoredKeys(queryClient) {
  const options = createPersistOptions({ board: z.string() });
  const restoredClient = createClient();
  await persistQueryClientSave({ ...options, queryClient });
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient.getQueriesData({}).map(([key]) => key.join(' '));
}

test('the stored cache keeps the newest queries that fit its size limit', async () => {
  const client = createClient();
  for (const age of [4, 3, 2, 1])
    client.setQueryData(['board', age], 'x'.repeat(0.4 * MAX_CACHE_CHARACTERS), {
      updatedAt: Date.now() - age * 1000,
    });

  expect(await listRestoredKeys(client)).toEqual(['board 1', 'board 2']);
  expect((await AsyncStorage.getItem(QUERY_CACHE_KEY)).length).toBeLessThan(MAX_CACHE_CHARACTERS);
});

test('data of the wrong shape is dropped, and the rest is restored', async () => {
  const client = createClient();
  client.setQueryData(['board', 'valid'], 'rows');
  client.setQueryData(['board', 'invalid'], 7);

  expect(await listRestoredKeys(client)).toEqual(['board valid']);
});

test('data whose last refresh failed is still stored', async () => {
  const client = createClient();
  client.setQueryData(['board', 'failed'], 'rows');
  await client.prefetchQuery({
    queryKey: ['board', 'failed'],
    queryFn: () => Promise.reject(new Error('Offline')),
  });

  expect(await listRestoredKeys(client)).toEqual(['board failed']);
});
