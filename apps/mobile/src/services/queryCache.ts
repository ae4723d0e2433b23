import AsyncStorage from '@react-native-async-storage/async-storage';
import { MS_PER_MINUTE } from '@rightaway/shared';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { ZodType } from 'zod';
import { QUERY_CACHE_KEY } from './storage';

/** Android cannot read a stored value over 2 MB, and browsers allow about 5 MB in total. */
export const MAX_CACHE_CHARACTERS = 1_000_000;
const MAX_CACHE_AGE_MS = 24 * 60 * MS_PER_MINUTE;
const UNUSED_QUERY_LIFETIME_MS = 3 * 60 * MS_PER_MINUTE;

/** The queries that may be stored, by the first element of their key. */
type QuerySchemas = Partial<Record<string, ZodType>>;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The connectivity flag is only a hint, so requests never wait for it.
        networkMode: 'always',
        // Only the poll timer or a manual refresh repeats a failed request.
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Serialises the newest queries that fit in `MAX_CACHE_CHARACTERS`, without their errors. */
function serializeCache({ buster, timestamp, clientState }: PersistedClient): string {
  const newestFirst = [...clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const lines = [JSON.stringify({ buster, timestamp })];
  let remainingCharacters = MAX_CACHE_CHARACTERS - lines.join().length;
  for (const query of newestFirst) {
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const line = JSON.stringify({ ...query, state });
    if (line.length >= remainingCharacters) continue;
    remainingCharacters -= line.length + 1;
    lines.push(line);
  }
  return lines.join('\n');
}

/** Drops each query whose data fails its schema. If this throws, the whole cache is discarded. */
function deserializeCache(text: string, schemas: QuerySchemas): PersistedClient {
  const [header, ...queries] = text.split('\n').map((line): unknown => JSON.parse(line)) as [
    Omit<PersistedClient, 'clientState'>,
    ...PersistedClient['clientState']['queries'],
  ];
  const validQueries = queries.filter(
    (query) => schemas[String(query.queryKey[0])]?.safeParse(query.state.data).success,
  );
  return { ...header, clientState: { mutations: [], queries: validQueries } };
}

function getDataVersion(client: PersistedClient | undefined): string | undefined {
  return client?.clientState.queries.map(({ state }) => state.dataUpdatedAt).join();
}

/** react-query saves on every state change. This persister writes once a refresh, if the data changed. */
function createPersister(schemas: QuerySchemas): Persister {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
    deserialize: (text) => deserializeCache(text, schemas),
  });
  let storedVersion: string | undefined;
  return {
    ...persister,
    async restoreClient() {
      const client = await persister.restoreClient();
      storedVersion = getDataVersion(client);
      return client;
    },
    async persistClient(client) {
      const isRefreshing = client.clientState.queries.some(
        ({ state }) => state.fetchStatus === 'fetching',
      );
      if (isRefreshing) return;
      const version = getDataVersion(client);
      if (version === storedVersion) return;
      storedVersion = version;
      await persister.persistClient(client);
    },
  };
}

export function createPersistOptions(
  schemas: QuerySchemas,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    maxAge: MAX_CACHE_AGE_MS,
    persister: createPersister(schemas),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        String(queryKey[0]) in schemas && Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS,
    },
  };
}
