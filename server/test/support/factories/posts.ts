import { randomUUID } from 'node:crypto';
import { setPostHidden } from '../../../src/modules/posts/service.js';
import type { TestServer } from '../server.js';
import { createPlace } from './places.js';
import type { Member } from './users.js';

/** A valid body for `POST /posts`: a public post at a new place. */
export async function buildPostInput(server: TestServer, overrides: Record<string, unknown> = {}) {
  return {
    id: randomUUID(),
    places: overrides.places ?? [{ placeId: (await createPlace(server)).id }],
    dishes: ['Kalguksu'],
    rating: 4,
    body: 'Rich broth.',
    photoKeys: [],
    tagIds: ['noodles'],
    visitDate: '2027-01-09',
    visibility: 'public',
    ...overrides,
  };
}

/** Creates a post through the API and returns the response body. `overrides` are request fields. */
export async function createPost(server: TestServer, author: Member, overrides = {}) {
  const response = await author.client
    .post('/posts')
    .send(await buildPostInput(server, overrides))
    .expect(201);
  return response.body;
}

export function hidePost(server: TestServer, postId: string) {
  return server.database
    .transaction()
    .execute((transaction) => setPostHidden(transaction, postId, true, server.clock.now()));
}
