import { describe, expect, it } from 'vitest';
import { createPost } from './support/factories/posts.js';
import { createSnap, createStory } from './support/factories/publications.js';
import { createRoute, createStopPosts } from './support/factories/routes.js';
import { createBlock, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const CONTENT_KINDS = {
  post: { path: '/posts', create: (author) => createPost(server, author) },
  snap: { path: '/snaps', create: (author) => createSnap(author) },
  story: { path: '/stories', create: (author) => createStory(author) },
  route: {
    path: '/routes',
    create: async (author) => createRoute(author, await createStopPosts(server, author)),
  },
};

function sendReport(reporter, targetType, targetId) {
  return reporter.client.post('/reports').send({ targetType, targetId, body: 'Spam.' });
}

async function reportConcurrently(reporterCount, targetType, targetId) {
  const reporters = await Promise.all(Array.from({ length: reporterCount }, () => createMember(server)));
  await Promise.all(reporters.map((reporter) => sendReport(reporter, targetType, targetId).expect(201)));
  return reporters[0];
}

describe.each(Object.entries(CONTENT_KINDS))('a reported %s', (targetType, { path, create }) => {
  it('stays visible after two reporters', async () => {
    const { id } = await create(await createMember(server));

    const reporter = await reportConcurrently(2, targetType, id);

    await reporter.client.get(`${path}/${id}`).expect(200);
  });

  it('is hidden by the third reporter', async () => {
    const { id } = await create(await createMember(server));

    const reporter = await reportConcurrently(3, targetType, id);

    await reporter.client.get(`${path}/${id}`).expect(404);
  });
});

it('counts repeated reports by one member once', async () => {
  const post = await createPost(server, await createMember(server));
  const reporter = await createMember(server);

  await Promise.all([1, 2, 3].map(() => sendReport(reporter, 'post', post.id).expect(201)));

  await reporter.client.get(`/posts/${post.id}`).expect(200);
});

it('tells the author that the content is under review', async () => {
  const author = await createMember(server);
  const post = await createPost(server, author);

  await reportConcurrently(3, 'post', post.id);

  expect((await author.client.get('/notifications')).body.items).toMatchObject([{ kind: 'content_hidden' }]);
});

it('takes a hidden comment out of the comment count', async () => {
  const author = await createMember(server);
  const post = await createPost(server, author);
  const { body: comment } = await author.client.post(`/posts/${post.id}/comments`).send({ body: 'Buy now.' });

  await reportConcurrently(3, 'comment', comment.id);

  expect((await author.client.get(`/posts/${post.id}`)).body.commentCount).toBe(0);
});

it('never hides an account', async () => {
  const user = await createMember(server);

  const reporter = await reportConcurrently(3, 'user', user.id);

  await reporter.client.get(`/users/${user.id}`).expect(200);
});

it('accepts a report of a member who has blocked the reporter', async () => {
  const [user, reporter] = await Promise.all([createMember(server), createMember(server)]);
  await createBlock(server, user, reporter);

  await sendReport(reporter, 'user', user.id).expect(201);
});

it('answers 404 for a comment on a post that the reporter may not see', async () => {
  const author = await createMember(server);
  const post = await createPost(server, author, { visibility: 'private' });
  const { body: comment } = await author.client.post(`/posts/${post.id}/comments`).send({ body: 'Note.' });

  await sendReport(await createMember(server), 'comment', comment.id).expect(404);
});

it('refuses a report of own content', async () => {
  const author = await createMember(server);

  await sendReport(author, 'post', (await createPost(server, author)).id).expect(403);
});
