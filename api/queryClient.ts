import {
  type InvalidateOptions,
  type InvalidateQueryFilters,
  MutationCache,
  QueryClient,
} from '@tanstack/react-query';

import { showErrorToast } from '@/utils/toast';

import { getErrorMessage, getErrorStatus } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stores the data, which must be plain JSON, for the signed-in account, so that it is readable offline. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** The caller shows the error beside its form, so no toast is needed. */
      hasInlineError?: boolean;
    };
  }
}

/** TanStack Query restarts only a fetch that has data, so a first load could keep a response from before a write. */
class RefetchingQueryClient extends QueryClient {
  override async invalidateQueries(
    filters?: InvalidateQueryFilters,
    options?: InvalidateOptions,
  ): Promise<void> {
    const firstLoads = this.getQueryCache()
      .findAll({ ...filters, fetchStatus: 'fetching' })
      .filter(({ state }) => state.data === undefined);
    await super.invalidateQueries(filters, options);
    if (firstLoads.length === 0) return;
    await super.invalidateQueries({ ...filters, predicate: (query) => firstLoads.includes(query) }, options);
  }
}

export const queryClient = new RefetchingQueryClient({
  // No write fails silently.
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, mutation) => {
      if (!mutation.meta?.hasInlineError) showErrorToast(getErrorMessage(error));
    },
  }),
  defaultOptions: {
    // With networkMode 'always', an offline request fails with a retry message instead of pausing.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 30_000,
      retry: (failureCount, error) => failureCount < 1 && (getErrorStatus(error) ?? 0) >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Marks every query under the given root keys as stale, and resolves when the active ones are refetched. */
export async function invalidateQueries(...rootKeys: string[]): Promise<void> {
  await Promise.all(rootKeys.map((rootKey) => queryClient.invalidateQueries({ queryKey: [rootKey] })));
}
