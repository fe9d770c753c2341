import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/** Rewrites the items of each cached page of a paged query. Returns false when nothing is cached. */
export function updateCachedItems<Item>(
  queryKey: QueryKey,
  update: (items: Item[], isLastPage: boolean) => Item[],
): boolean {
  const updated = queryClient.setQueryData<InfiniteData<{ items: Item[] }>>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: update(page.items, index === data.pages.length - 1),
        })),
      },
  );
  return updated !== undefined;
}
