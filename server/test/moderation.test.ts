import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { routes } from '../src/routes.js';
import { createChatPair, createMessages, fetchMessages } from './support/factories/chats.js';
import {
  createCurator,
  createGallery,
  createReportedPost,
  createReports,
  decideReports,
  findQueueItem,
  listNotificationKinds,
  suspendMember,
} from './support/factories/curation.js';
import { createPhoto } from './support/factories/media.js';
import { createMeetup } from './support/factories/meetups.js';
import { createPost } from './support/factories/posts.js';
import { createSnap, createStory } from './support/factories/publications.js';
import { createRoute, createStopPosts } from './support/factories/routes.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

describe('curator operations', () => {
  const curatorRoutes = routes.filter(
    ({ path, access }) => path.startsWith('/curator') || access === 'curator',
  );

  it.each(curatorRoutes)('$operationId refuses a member', async ({ method, path }) => {
    const member = await createMember(server);

    const response = await member.client[method](path.replace(':id', randomUUID())).expect(403);

    expect(response.body.code).toBe('forbidden');
  });
});

describe('the report queue', () => {
  const TARGET_FACTORIES = {
    snap: (author) => createSnap(author, { caption: 'Buy now' }),
    story: (author) => createStory(author, { body: 'Buy now' }),
    route: async (author) =>
      createRoute(author, await createStopPosts(server, author), { description: 'Buy now' }),
    meetup: (host) => createMeetup(server, { host, note: 'Buy now' }),
    user: async (author) => (await author.client.patch('/me').send({ bio: 'Buy now' })).body,
    async comment(author) {
      const post = await createPost(server, author);
      return (await author.client.post(`/posts/${post.id}/comments`).send({ body: 'Buy now' })).body;
    },
    async crew(owner) {
      const input = {
        name: 'Deals',
        description: 'Buy now',
        tagIds: ['noodles'],
        regionId: 'KR-11',
        joinMode: 'open',
      };
      return (await owner.client.post('/crews').send(input).expect(201)).body;
    },
  };

  it.each(Object.entries(TARGET_FACTORIES))('shows a reported %s', async (targetType, createTarget) => {
    const author = await createMember(server);
    const target = { targetType, targetId: (await createTarget(author)).id };

    await createReports(server, target);

    expect(await findQueueItem(await createCurator(server), target)).toMatchObject({
      author: { id: author.id },
      content: { text: 'Buy now' },
      reportedVersions: [],
    });
  });

  it.each(Object.keys(TARGET_FACTORIES).filter((type) => type !== 'user'))(
    'hides a reported %s on request',
    async (targetType) => {
      const target = {
        targetType,
        targetId: (await TARGET_FACTORIES[targetType](await createMember(server))).id,
      };
      const curator = await createCurator(server);
      await createReports(server, target);

      await decideReports(curator, target, 'hide').expect(204);

      expect(await findQueueItem(curator, target, 'hidden')).toMatchObject({ hidden: true });
    },
  );

  it("shows a reported chat message with the reporter's note", async () => {
    const { chatId, sender, receiver } = await createChatPair(server);
    await createMessages(server, chatId, sender, ['Buy now']);
    const target = { targetType: 'message', targetId: (await fetchMessages(receiver, chatId)).items[0].id };

    await receiver.client
      .post('/reports')
      .send({ ...target, body: 'An advert' })
      .expect(201);

    expect(await findQueueItem(await createCurator(server), target)).toMatchObject({
      content: { text: 'Buy now' },
      notes: ['An advert'],
    });
  });

  it('shows a hidden post with its photos, reasons and counts', async () => {
    const { curator, photo, target } = await createReportedPost(server);

    expect(await findQueueItem(curator, target)).toMatchObject({
      hidden: true,
      content: { title: '명동교자 · Kalguksu', text: 'Rich broth.', photos: [photo] },
      reportCount: 3,
      reasons: [
        { reason: 'spam', count: 2 },
        { reason: 'privacy', count: 1 },
      ],
    });
  });

  it('lets only a curator load the photo of a hidden post', async () => {
    const { curator, photo, reporters } = await createReportedPost(server);

    await curator.client.get(photo.url).expect(200);
    await reporters[0].client.get(photo.url).expect(404);
  });

  it('withholds the current content of a post that its author has made private', async () => {
    const { curator, author, post, target } = await createReportedPost(server);

    await author.client.patch(`/posts/${post.id}`).send({ visibility: 'private' }).expect(200);

    expect((await findQueueItem(curator, target)).content).toBeNull();
  });

  it('gives a curator no access to the photo of an unreported followers-only post', async () => {
    const author = await createMember(server);
    const photo = await createPhoto(author);
    await createPost(server, author, { photoKeys: [photo.key], visibility: 'followers' });

    await (await createCurator(server)).client.get(photo.url).expect(404);
  });

  it('drops a deleted post', async () => {
    const { curator, author, post, target } = await createReportedPost(server);

    await author.client.delete(`/posts/${post.id}`).expect(204);

    expect(await findQueueItem(curator, target)).toBeUndefined();
  });

  it('pages each target once, and as many as the summary counts', async () => {
    const { curator } = await createReportedPost(server);
    const targetIds = [];

    let cursor;
    do {
      const { body } = await curator.client.get('/curator/reports').query({ limit: 2, cursor }).expect(200);
      targetIds.push(...body.items.map(({ targetId }) => targetId));
      cursor = body.nextCursor;
    } while (cursor);

    expect(targetIds).toEqual([...new Set(targetIds)]);
    expect((await curator.client.get('/curator/summary')).body.reportedItemCount).toBe(targetIds.length);
  });
});

describe('a decision', () => {
  it.each([
    [[], { hidden: true, isRemoved: false }],
    [['hide'], { hidden: true, isRemoved: true }],
    [['hide', 'restore'], { hidden: false, isRemoved: false }],
  ])('sequence %j shows the author %j', async (decisions, expectedState) => {
    const { curator, author, post, target } = await createReportedPost(server);

    for (const decision of decisions) await decideReports(curator, target, decision).expect(204);

    expect((await author.client.get(`/posts/${post.id}`)).body).toMatchObject(expectedState);
  });

  it('hides a post with one report and moves it to the hidden list', async () => {
    const { curator, post, target, reporters } = await createReportedPost(server, ['spam']);

    await decideReports(curator, target, 'hide').expect(204);

    await reporters[0].client.get(`/posts/${post.id}`).expect(404);
    expect(await findQueueItem(curator, target)).toBeUndefined();
    expect(await findQueueItem(curator, target, 'hidden')).toMatchObject({ reportCount: 1 });
  });

  it('restores a post that the same reporters cannot hide again', async () => {
    const { curator, post, target, reporters } = await createReportedPost(server);

    await decideReports(curator, target, 'restore').expect(204);
    for (const reporter of reporters) await reporter.client.post('/reports').send(target).expect(201);

    await reporters[0].client.get(`/posts/${post.id}`).expect(200);
  });

  it.each([
    ['hide', 'content_removed', 'report_upheld'],
    ['restore', 'content_restored', 'report_dismissed'],
  ])('to %s notifies the author and the reporters once', async (decision, authorKind, reporterKind) => {
    const { curator, author, target, reporters } = await createReportedPost(server);

    await Promise.all([1, 2].map(() => decideReports(curator, target, decision).expect(204)));

    expect(await listNotificationKinds(author)).toEqual([authorKind, 'content_hidden']);
    expect(await listNotificationKinds(reporters[0])).toEqual([reporterKind]);
  });

  it('does not tell the author about a dismissed report of visible content', async () => {
    const { curator, author, target } = await createReportedPost(server, ['spam']);

    await decideReports(curator, target, 'restore').expect(204);

    expect(await listNotificationKinds(author)).toEqual([]);
  });

  it('is refused for content that nobody reported', async () => {
    const { curator, target } = await createReportedPost(server, []);

    await decideReports(curator, target, 'hide').expect(404);
  });
});

describe('the action log', () => {
  const listActions = async (curator, limit) =>
    (await curator.client.get('/curator/actions').query({ limit }).expect(200)).body.items;

  it('records each step, newest first', async () => {
    const { curator, post, target } = await createReportedPost(server, ['spam']);

    await createGallery(curator, [post]);
    await decideReports(curator, target, 'suspend').expect(204);

    expect(await listActions(curator, 4)).toMatchObject([
      { type: 'suspend_member', curator: { id: curator.id }, member: { id: post.authorId } },
      { type: 'hide_content', targetId: post.id },
      { type: 'publish_gallery', targetNames: { en: 'Winter soups' } },
      { type: 'create_gallery' },
    ]);
  });

  it('keeps an entry with no link to the deleted member or curator', async () => {
    const member = await createMember(server);
    const curator = await suspendMember(server, member);

    await server.database.deleteFrom('users').where('id', 'in', [member.id, curator.id]).execute();

    expect(await listActions(await createCurator(server), 1)).toMatchObject([
      { type: 'suspend_member', targetId: null, member: null, curator: null },
    ]);
  });
});
