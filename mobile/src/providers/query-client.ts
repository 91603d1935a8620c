import { MutationCache, QueryClient } from '@tanstack/react-query';
import { failureKindOf } from '../services/call-failure';
import type { QuerySubject } from '../storage/query-subjects';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QuerySubject, ...unknown[]];
    mutationMeta: {
      /** The only queries that a mutation outdates. */
      outdates?: QuerySubject[];
    };
  }
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5000,
        gcTime: 24 * 60 * 60_000,
        // Such a retry waits for the network to come back. Any other failure is shown at once.
        retry: (failures, error) => failureKindOf(error) === 'offline' && failures < 3,
      },
      // A change that cannot be sent fails in front of the user; it never waits unseen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    // By default any change outdates everything. Only the screen in view fetches again.
    mutationCache: new MutationCache({
      onSettled: (_answer, _error, _variables, _result, { meta }) => {
        void queryClient.invalidateQueries({
          predicate: ({ queryKey: [subject] }) => meta?.outdates?.includes(subject) ?? true,
        });
      },
    }),
  });
  return queryClient;
}
