import { randomUUID } from 'node:crypto';

import { createLocalPlace } from '@/api/postDraft';
import { enqueuePost, findPostDraft } from '@/api/uploadQueue';

import { positions } from './accounts';

export function createDraft(fields = {}) {
  return {
    places: [createLocalPlace(randomUUID(), 'Night stall', positions.berlin)],
    dishes: [],
    rating: 4,
    body: '',
    photos: [],
    tagIds: [],
    visitDate: '2024-03-09',
    visibility: 'private',
    ...fields,
  };
}

/** Queues `changes` as an editor that opened on `initialDraft` does. */
export function editPost(id, changes, initialDraft = findPostDraft(id)) {
  return enqueuePost(id, { ...initialDraft, ...changes }, initialDraft);
}

export async function listServerPosts(account) {
  return (await account.http.get('/me/posts')).data.items;
}
