import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { holdLocks, startDatabaseProxy, waitForBlockedQueries } from '../support/database-faults.js';
import { createPlace } from '../support/factories/places.js';
import { buildPostInput, createPost } from '../support/factories/posts.js';
import { createMember } from '../support/factories/users.js';
import { setUpTestServer } from '../support/server.js';
import { connectSocket, startInstance } from '../support/sockets.js';

const WAIT_OPTIONS = { timeout: 30_000 };

const server = setUpTestServer();

/** Eight authors post at one place in a loop until `stop`. */
async function startPosting(port: number, placeId: string) {
  const results: { id: string; status: number }[] = [];
  let isStopped = false;
  const loops = Array.from({ length: 8 }, async () => {
    const { token } = await createMember(server);
    const client = supertest.agent(`http://127.0.0.1:${port}`).auth(token, { type: 'bearer' });
    while (!isStopped) {
      const input = await buildPostInput(server, { places: [{ placeId }] });
      results.push({ id: input.id, status: (await client.post('/posts').send(input)).status });
    }
  });
  const listIds = (status: number) =>
    results.filter((result) => result.status === status).map(({ id }) => id);

  return {
    results,
    listIds,
    async waitForResponses(status: number) {
      const expectedCount = listIds(status).length + 16;
      await vi.waitUntil(() => listIds(status).length >= expectedCount, WAIT_OPTIONS);
    },
    async stop() {
      isStopped = true;
      await Promise.all(loops);
    },
  };
}

async function restartUnderLoad() {
  const place = await createPlace(server);
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const load = await startPosting((await startInstance(server, proxy.url)).port, place.id);
  await load.waitForResponses(201);
  proxy.stop();
  await load.waitForResponses(503);
  await proxy.start();
  await load.waitForResponses(201);
  await load.stop();
  return { place, load };
}

describe('a restart of PostgreSQL', () => {
  it('answers 503 and then recovers, with no other status', async () => {
    const { load } = await restartUnderLoad();

    expect(new Set(load.results.map(({ status }) => status))).toEqual(new Set([201, 503]));
  });

  it('keeps every acknowledged post, and no post without its place and statistics', async () => {
    const { place, load } = await restartUnderLoad();

    const posts = await server.database
      .selectFrom('posts')
      .leftJoin('postPlaces', 'postPlaces.postId', 'posts.id')
      .leftJoin('places', 'places.id', 'postPlaces.placeId')
      .select(['posts.id', 'placeId', 'postCount'])
      .where(
        'posts.id',
        'in',
        load.results.map(({ id }) => id),
      )
      .execute();
    expect(posts.map(({ id }) => id)).toEqual(expect.arrayContaining(load.listIds(201)));
    expect(posts).toMatchObject(posts.map(() => ({ placeId: place.id, postCount: posts.length })));
  });

  it('during a job leaves the worker able to run later jobs', async () => {
    const author = await createMember(server);
    const post = await createPost(server, author);
    const likePost = async (displayName: string) =>
      (await createMember(server, { displayName })).client.put(`/posts/${post.id}/like`).expect(200);
    await likePost('Before');
    const releaseLocks = await holdLocks(server, 'LOCK notifications');
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const instance = await startInstance(server, proxy.url);
    await waitForBlockedQueries(server, 1);

    proxy.stop();
    await releaseLocks();
    await vi.waitUntil(() => server.logLines.join().includes('Failed to fail jobs'), WAIT_OPTIONS);
    await proxy.start();

    const client = await vi.waitFor(() => connectSocket(instance, author), WAIT_OPTIONS);
    await likePost('After');
    expect(await client.waitForFrames('notification')).toMatchObject([{ title: 'After liked your post' }]);
  });
});
