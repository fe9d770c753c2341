import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { callApi } from './client';
import { useChangedFields } from './editing';
import { type OwnPost, useOwnPosts } from './ownPosts';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

// The server allows no more collections than one page holds.
const PAGE_SIZE = 100;
const LIST_KEY = ['collections', 'list'];

const getDetailKey = (id: string): string[] => ['collections', 'detail', id];

const collectionsQuery = queryOptions({
  queryKey: LIST_KEY,
  queryFn: async ({ signal }) =>
    (await callApi('get', '/collections', { query: { limit: PAGE_SIZE }, signal })).items,
  meta: { isPersisted: true },
});

/** Every collection of the account, readable offline. */
export function useCollections(): UseQueryResult<Schemas['Collection'][]> {
  return useQuery(collectionsQuery);
}

/** Keeps the stored list current, so that it is readable offline without having been opened. */
export function useCollectionSync(): void {
  useQuery({ ...collectionsQuery, notifyOnChangeProps: [] });
}

/** The cached list, which is fetched only if there is none. */
export function loadCollections(): Promise<Schemas['Collection'][]> {
  return queryClient.ensureQueryData(collectionsQuery);
}

/** Offline, `posts` can lack other members' posts that `postIds` names. */
export type CollectionWithPosts = Schemas['Collection'] & { posts: OwnPost[] };

type CollectionQuery = Pick<UseQueryResult<CollectionWithPosts>, 'data' | 'error' | 'refetch'>;

/** A collection that was never opened online is assembled from the list and the member's cached posts. */
export function useCollection(id: string): CollectionQuery {
  const { data: collections } = useCollections();
  const { data: ownPosts } = useOwnPosts();
  const {
    data: detail,
    error,
    refetch,
  } = useQuery<CollectionWithPosts>({
    queryKey: getDetailKey(id),
    queryFn: ({ signal }) => callApi('get', '/collections/{id}', { path: { id }, signal }),
    meta: { isPersisted: true },
  });

  const summary = collections?.find((collection) => collection.id === id);
  // After a failed refresh, the list is the more recent copy: every write refetches it.
  const collection = error ? (summary ?? detail) : detail;
  const postsById = new Map([...(detail?.posts ?? []), ...(ownPosts ?? [])].map((post) => [post.id, post]));
  return {
    data: collection && {
      ...collection,
      posts: collection.postIds.flatMap((postId) => postsById.get(postId) ?? []),
    },
    error,
    refetch,
  };
}

function storeCollection(collection: Schemas['CollectionDetail']): void {
  queryClient.setQueryData(getDetailKey(collection.id), collection);
  void queryClient.invalidateQueries({ queryKey: LIST_KEY });
}

/** Creates a collection, or saves the changes to `collection`. */
export function useSaveCollection(
  collection: Schemas['Collection'] | undefined,
): UseMutationResult<Schemas['CollectionDetail'], Error, Schemas['CollectionInput']> {
  // Each attempt sends the same id, so a retry after a timeout creates no duplicate.
  const [newId] = useState(randomUUID);
  const getChangedFields = useChangedFields<Schemas['CollectionUpdate']>();
  return useMutation({
    mutationFn(fields) {
      if (!collection) return callApi('post', '/collections', { body: { ...fields, id: newId } });
      const body = getChangedFields(collection, fields);
      return callApi('patch', '/collections/{id}', { path: { id: collection.id }, body });
    },
    meta: { hasInlineError: true },
    onSuccess: storeCollection,
  });
}

interface PostSelection {
  initialIds: string[];
  selectedIds: string[];
}

/** Applies the difference to the server's current posts, which another device may have changed. */
export function useSavePostSelection(
  id: string,
): UseMutationResult<Schemas['CollectionDetail'], Error, PostSelection> {
  return useMutation({
    async mutationFn({ initialIds, selectedIds }) {
      const { postIds: currentIds } = await callApi('get', '/collections/{id}', { path: { id } });
      const removedIds = initialIds.filter(
        (postId) => !selectedIds.includes(postId) || !currentIds.includes(postId),
      );
      const postIds = [...new Set([...selectedIds, ...currentIds])].filter(
        (postId) => !removedIds.includes(postId),
      );
      return callApi('patch', '/collections/{id}', { path: { id }, body: { postIds } });
    },
    meta: { hasInlineError: true },
    onSuccess: storeCollection,
  });
}

export function useDeleteCollection(id: string): UseMutationResult<undefined, Error, void> {
  return useMutation({
    mutationFn: () => callApi('delete', '/collections/{id}', { path: { id } }),
    onSuccess: () => {
      queryClient.setQueryData<Schemas['Collection'][]>(LIST_KEY, (collections) =>
        collections?.filter((collection) => collection.id !== id),
      );
      queryClient.removeQueries({ queryKey: getDetailKey(id) });
    },
  });
}

interface Membership {
  id: string;
  postId: string;
  isIncluded: boolean;
}

export function useSetCollectionPost(): UseMutationResult<undefined, Error, Membership> {
  return useMutation({
    mutationFn: ({ isIncluded, ...path }) =>
      callApi(isIncluded ? 'put' : 'delete', '/collections/{id}/posts/{postId}', { path }),
    onSuccess: () => invalidateQueries('collections'),
  });
}
