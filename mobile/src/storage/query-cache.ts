import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../device/storage';
import { browsingSubjects, ownSubjects } from './query-subjects';

/** Raise it when an answer changes shape. The old cache is then dropped and fetched anew. */
const cacheVersion = 1;

/** Android cannot read back a value over about 2 MB, and a character takes up to 3 bytes. */
const mostCharacters = 600_000;
const mostCharactersPerList = mostCharacters / 3;

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** The cache of one user, or of a guest. Nobody else's is ever restored. */
export function queryCacheOptions(
  storage: KeyValueStorage,
  queryClient: QueryClient,
  currentUserId: () => string | undefined,
): PersistQueryClientOptions {
  const ownerTag = (): string => `${cacheVersion}:${currentUserId() ?? 'guest'}`;
  return {
    queryClient,
    buster: ownerTag(),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: isWorthStoring,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      storage,
      key: 'cache',
      serialize: (client) =>
        JSON.stringify({
          ...client,
          buster: ownerTag(),
          clientState: { mutations: [], queries: thatFit(client.clientState.queries) },
        }),
    }),
  };
}

/** Whatever has data, even if its last refresh failed: that is when it is needed most. */
function isWorthStoring({ queryKey: [subject], state }: Query): boolean {
  return (
    state.data !== undefined &&
    [...ownSubjects, ...browsingSubjects].some((stored) => stored === subject)
  );
}

function thatFit(queries: StoredQuery[]): StoredQuery[] {
  const byImportance = [...queries].sort(
    (first, second) =>
      rank(first) - rank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );

  const kept: StoredQuery[] = [];
  let room = mostCharacters;
  for (const query of byImportance) {
    const trimmed = trim(query);
    room -= JSON.stringify(trimmed).length;
    if (room < 0) break;
    kept.push(trimmed);
  }
  return kept;
}

/** The user's own first. Then Home, without which no stored product could be reached. */
function rank({ queryKey: [subject], queryHash }: StoredQuery): number {
  if (ownSubjects.some((own) => own === subject)) return 0;
  return queryHash === hashKey(['catalogue', {}]) ? 1 : 2;
}

function trim(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const settled = {
    status: 'success',
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
  } as const;
  return {
    ...query,
    state: { ...query.state, ...settled, data: isPaged(data) ? firstPagesOf(data) : data },
  };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function firstPagesOf({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  let count = 0;
  for (let size = 0; count < pages.length && size < mostCharactersPerList; count += 1) {
    size += JSON.stringify(pages[count]).length;
  }
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}
