import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { holdLocks, waitForBlockedQueries } from '../support/database-faults.js';
import { createPhoto } from '../support/factories/media.js';
import { createPlace } from '../support/factories/places.js';
import { buildPostInput, createPost } from '../support/factories/posts.js';
import { createMember } from '../support/factories/users.js';
import { setUpTestServer } from '../support/server.js';

const MEMBER_COUNT = 3;

const server = setUpTestServer();

const getStops = ({ id, places }) => places.map(({ placeId }) => ({ postId: id, placeId }));

/** Each takes the acting member and another, who have `client`, `id` and the input of one post. */
const WRITES = {
  like: ({ client }, other) => client.put(`/posts/${other.post.id}/like`),
  unlike: ({ client }, other) => client.delete(`/posts/${other.post.id}/like`),
  comment: ({ client }, other) => client.post(`/posts/${other.post.id}/comments`).send({ body: 'Nice' }),
  create: ({ client, post }) => client.post('/posts').send({ ...post, id: randomUUID() }),
  resend: ({ client, post }) => client.post('/posts').send(post),
  edit: ({ client, post }, other) =>
    client.patch(`/posts/${post.id}`).send({ places: other.post.places, photoKeys: post.photoKeys }),
  delete: ({ client, post }) => client.delete(`/posts/${post.id}`),
  bookmark: ({ client }, other) => client.put(`/bookmarks/${other.post.places[0].placeId}`).send({}),
  unbookmark: ({ client }, other) => client.delete(`/bookmarks/${other.post.places[0].placeId}`),
  follow: ({ client }, other) => client.put(`/follows/${other.id}`),
  unfollow: ({ client }, other) => client.delete(`/follows/${other.id}`),
  block: async ({ client }, other) => {
    const response = await client.put(`/blocks/${other.id}`);
    return response.ok ? client.delete(`/blocks/${other.id}`) : response;
  },
  avatar: ({ client, post }) => client.patch('/me').send({ avatarKey: post.photoKeys[0] }),
  route: ({ client, post }) => client.post('/routes').send({ title: 'Walk', stops: getStops(post) }),
  collect: ({ client }, other) =>
    client.post('/collections').send({ title: 'Best', postIds: [other.post.id] }),
  report: ({ client }, other) =>
    client.post('/reports').send({ targetType: 'post', targetId: other.post.id }),
};

const WRITES_WITH_DELETION = { ...WRITES, deleteAccount: ({ client }) => client.delete('/me') };

/** Members with one post each. The posts share their places, in different orders. */
async function createAuthors() {
  const placeIds = [
    (await createPlace(server)).id,
    (await createPlace(server)).id,
    (await createPlace(server)).id,
  ];
  return Promise.all(
    Array.from({ length: MEMBER_COUNT }, async (_value, index) => {
      const member = await createMember(server);
      const places = [index, index + 1].map((offset) => ({ placeId: placeIds[offset % placeIds.length] }));
      const post = await buildPostInput(server, { places, photoKeys: [(await createPhoto(member)).key] });
      await member.client.post('/posts').send(post).expect(201);
      return { ...member, post };
    }),
  );
}

async function runMixedWrites(seed: number, writesByName = WRITES) {
  const authors = await createAuthors();
  const author = fc.constantFrom(...authors);
  const writes = fc.sample(
    fc.noBias(fc.tuple(fc.constantFrom(...Object.keys(writesByName)), author, author)),
    {
      seed,
      numRuns: 60,
    },
  );
  return Promise.all(
    writes.map(async ([name, actor, other]) => ({
      name,
      status: (await writesByName[name](actor, other)).status,
    })),
  );
}

describe('mixed concurrent writes to the same members, posts and places', () => {
  it.each([1, 2, 3, 4, 5, 6])('cause no 5xx (seed %i)', async (seed) => {
    const results = await runMixedWrites(seed);

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });

  it.each([1, 2, 3])('cause no 5xx while accounts are deleted (seed %i)', async (seed) => {
    const results = await runMixedWrites(seed, WRITES_WITH_DELETION);

    expect(results).toContainEqual({ name: 'deleteAccount', status: 204 });
    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });

  it('keep every counter equal to its rows', async () => {
    await runMixedWrites(7);

    const { rows } = await sql`
      SELECT id FROM posts
      WHERE like_count <> (SELECT count(*) FROM likes WHERE target_id = posts.id)
        OR comment_count <> (SELECT count(*) FROM comments WHERE target_id = posts.id)
      UNION ALL
      SELECT id FROM places
      WHERE post_count <> (
        SELECT count(*) FROM post_places JOIN posts ON posts.id = post_id WHERE place_id = places.id AND NOT hidden
      )`.execute(server.database);
    expect(rows).toEqual([]);
  });
});

describe('a write that waits for an account deletion', () => {
  /** Pauses the deletion at `table` until `sendWrite` is blocked too. Returns the status of each. */
  async function raceDeletion(member, table, sendWrite) {
    const releaseLocks = await holdLocks(server, `SELECT FROM ${table} FOR UPDATE`);
    const deletion = member.client.delete('/me').then(({ status }) => status);
    await waitForBlockedQueries(server, 1);
    const write = sendWrite().then(({ status }) => status);
    await waitForBlockedQueries(server, 2);
    await releaseLocks();
    return Promise.all([deletion, write]);
  }

  it("answers 404 when it updates the deleted member's profile", async () => {
    const member = await createMember(server);
    await createPhoto(member);

    const statuses = await raceDeletion(member, 'media', () =>
      member.client.patch('/me').send({ bio: 'Hi' }),
    );

    expect(statuses).toEqual([204, 404]);
  });

  it('succeeds when it deletes a post that the member liked, which deadlocks', async () => {
    const [member, author] = [await createMember(server), await createMember(server)];
    const post = await createPost(server, author);
    await member.client.put(`/posts/${post.id}/like`);

    const statuses = await raceDeletion(member, 'likes', () => author.client.delete(`/posts/${post.id}`));

    expect(statuses).toEqual([204, 204]);
  });
});
