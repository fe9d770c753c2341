import { beforeEach, describe, expect, it } from 'vitest';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../src/clock.js';
import { rankCandidates } from '../src/modules/feed/ranking.js';
import { listTimeline, selectFollowingAuthorIds } from '../src/modules/feed/timeline.js';
import { suspendMember } from './support/factories/curation.js';
import { createPost } from './support/factories/posts.js';
import { createSnap, createStory } from './support/factories/publications.js';
import { createFollow, createMember } from './support/factories/users.js';
import { collectPagedIds } from './support/pagination.js';
import { countQueries } from './support/query-count.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

function advanceMinute() {
  server.clock.set(addMilliseconds(server.clock.now(), MINUTE_MS));
}

async function createFollowedAuthors(viewer, count) {
  const authors = await Promise.all(Array.from({ length: count }, () => createMember(server)));
  await Promise.all(authors.map((author) => createFollow(server, viewer, author)));
  return authors;
}

/** One post a minute, in the order of `authors`. Resolves to the ids, newest first. */
async function createPostSequence(authors) {
  const ids: string[] = [];
  for (const author of authors) {
    advanceMinute();
    ids.unshift((await createPost(server, author)).id);
  }
  return ids;
}

/** Reads the first page, runs `interrupt`, then reads the rest. */
async function readInterrupted(viewer, path, interrupt) {
  const { body: first } = await viewer.client.get(path).query({ limit: 2 }).expect(200);
  await interrupt();
  const { body: rest } = await viewer.client
    .get(path)
    .query({ limit: 100, cursor: first.nextCursor })
    .expect(200);
  return [...first.items, ...rest.items].map(({ id }) => id);
}

describe('the Following feed', () => {
  it('mixes posts, snaps and stories, newest first', async () => {
    const viewer = await createMember(server);
    const [author] = await createFollowedAuthors(viewer, 1);
    for (const create of [createSnap, (member) => createPost(server, member), createStory]) {
      advanceMinute();
      await create(author);
    }

    const { body } = await viewer.client.get('/feed/following').expect(200);

    expect(body.items.map(({ type }) => type)).toEqual(['story', 'post', 'snap']);
  });

  it('pages in order through more authors than a page holds', async () => {
    const viewer = await createMember(server);
    const authors = await createFollowedAuthors(viewer, 5);
    const expectedIds = await createPostSequence(
      [0, 0, 1, 2, 0, 3, 4, 4, 4, 4, 1].map((index) => authors[index]),
    );

    expect(await collectPagedIds(viewer, '/feed/following')).toEqual(expectedIds);
  });

  it('has no repeats or gaps while new content arrives', async () => {
    const viewer = await createMember(server);
    const authors = await createFollowedAuthors(viewer, 4);
    const expectedIds = await createPostSequence(authors);

    expect(await readInterrupted(viewer, '/feed/following', () => createPostSequence(authors))).toEqual(
      expectedIds,
    );
  });

  it('drops a post when it becomes private', async () => {
    const viewer = await createMember(server);
    const [author] = await createFollowedAuthors(viewer, 1);
    const post = await createPost(server, author);

    await author.client.patch(`/posts/${post.id}`).send({ visibility: 'private' }).expect(200);

    expect(await collectPagedIds(viewer, '/feed/following')).toEqual([]);
  });

  it('costs the same number of queries for any page size', async () => {
    const viewer = await createMember(server);
    await createPostSequence(await createFollowedAuthors(viewer, 8));
    const source = { authorIds: selectFollowingAuthorIds(viewer.id) };
    const countPageQueries = (limit) =>
      countQueries(server, (database) => listTimeline(database, viewer.id, source, { limit }));

    expect(await countPageQueries(8)).toBe(await countPageQueries(1));
  });
});

describe('the Discover feed', () => {
  beforeEach(async () => {
    await server.database.deleteFrom('feedEntries').execute();
    await server.database.deleteFrom('discoverRankings').execute();
  });

  it('ranks a liked post above a newer one', async () => {
    const viewer = await createMember(server);
    const [newerId, likedId] = await createPostSequence(await createFollowedAuthors(viewer, 2));
    await viewer.client.put(`/posts/${likedId}/like`).expect(200);

    expect(await collectPagedIds(viewer, '/feed/discover')).toEqual([likedId, newerId]);
  });

  describe('with comments', () => {
    const createComment = (member, postId) =>
      member.client.post(`/posts/${postId}/comments`).send({ body: 'Looks good' }).expect(201);

    async function arrangePosts() {
      const viewer = await createMember(server);
      const authors = await createFollowedAuthors(viewer, 2);
      const [newerId, olderId] = await createPostSequence(authors);
      return { viewer, olderAuthor: authors[0], newerId, olderId };
    }

    it('ranks a commented post above a newer one', async () => {
      const { viewer, newerId, olderId } = await arrangePosts();
      await createComment(viewer, olderId);

      expect(await collectPagedIds(viewer, '/feed/discover')).toEqual([olderId, newerId]);
    });

    it('counts a member once however often they comment', async () => {
      const { viewer, newerId, olderId } = await arrangePosts();
      for (const postId of [olderId, olderId, newerId]) await createComment(viewer, postId);

      expect(await collectPagedIds(viewer, '/feed/discover')).toEqual([newerId, olderId]);
    });

    it("ignores the author's own comment", async () => {
      const { viewer, olderAuthor, newerId, olderId } = await arrangePosts();
      await createComment(olderAuthor, olderId);

      expect(await collectPagedIds(viewer, '/feed/discover')).toEqual([newerId, olderId]);
    });

    it("ignores a suspended member's comment", async () => {
      const { viewer, newerId, olderId } = await arrangePosts();
      const commenter = await createMember(server);
      await createComment(commenter, olderId);
      await suspendMember(server, commenter);

      expect(await collectPagedIds(viewer, '/feed/discover')).toEqual([newerId, olderId]);
    });
  });

  it('has no repeats or gaps while likes change the ranking', async () => {
    const viewer = await createMember(server);
    const expectedIds = await createPostSequence(await createFollowedAuthors(viewer, 4));

    const ids = await readInterrupted(viewer, '/feed/discover', async () => {
      await viewer.client.put(`/posts/${expectedIds.at(-1)}/like`).expect(200);
      advanceMinute();
      await viewer.client.get('/feed/discover').expect(200);
    });

    expect(ids).toEqual(expectedIds);
  });
});

describe('rankCandidates', () => {
  const buildCandidate = (id, authorId, likeCount, ageDays = 0) => ({
    id,
    authorId,
    likeCount,
    commenterCount: 0,
    createdAt: addMilliseconds(server.clock.now(), -ageDays * DAY_MS),
  });

  it("puts other authors between one author's popular entries", () => {
    const candidates = [
      buildCandidate('a1', 'a', 90),
      buildCandidate('a2', 'a', 80),
      buildCandidate('b1', 'b', 0),
    ];

    expect(rankCandidates(candidates, server.clock.now())).toEqual(['a1', 'b1', 'a2']);
  });

  it('prefers a few likes today to many a month ago', () => {
    const candidates = [buildCandidate('old', 'a', 100, 30), buildCandidate('new', 'b', 2)];

    expect(rankCandidates(candidates, server.clock.now())).toEqual(['new', 'old']);
  });
});
