import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { notify } from '../src/modules/notifications/service.js';
import { createPlace } from './support/factories/places.js';
import { createPost, hidePost } from './support/factories/posts.js';
import { createBlock, createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function arrangePost(authorColumns = {}, readerColumns = {}) {
  const author = await createMember(server, authorColumns);
  const reader = await createMember(server, { displayName: 'Mina', ...readerColumns });
  const post = await createPost(server, author);
  const like = () => reader.client.put(`/posts/${post.id}/like`).expect(200);
  const unlike = () => reader.client.delete(`/posts/${post.id}/like`).expect(200);
  const comment = async (body: string) =>
    (await reader.client.post(`/posts/${post.id}/comments`).send({ body }).expect(201)).body;
  return { author, reader, post, like, unlike, comment };
}

async function listInbox(member: Member, language = 'en') {
  return (await member.client.get('/notifications').set('Accept-Language', language).expect(200)).body.items;
}

async function countUnread(member: Member) {
  return (await member.client.get('/notifications/unread-count').expect(200)).body.unreadCount;
}

async function listPushes(member: Member) {
  await server.runJobs();
  return server.pushGateway.sent.filter(({ userId }) => userId === member.id);
}

describe('the inbox', () => {
  it('lists a like with its actor and subject', async () => {
    const { author, reader, post, like } = await arrangePost();

    await like();

    expect(await listInbox(author)).toMatchObject([
      {
        kind: 'like',
        title: 'Mina liked your post',
        body: 'Kalguksu',
        actor: { id: reader.id },
        subject: { type: 'post', id: post.id },
        isRead: false,
      },
    ]);
  });

  it.each([
    ['en', 'Mina commented on your post'],
    ['ko', 'Mina님이 내 기록에 댓글을 남겼어요'],
    ['ja', 'Minaさんがあなたの投稿にコメントしました'],
  ])('renders an entry in %s when it is read', async (language, title) => {
    const { author, comment } = await arrangePost();

    await comment('Looks great');

    expect(await listInbox(author, language)).toMatchObject([{ title, body: 'Looks great' }]);
  });

  it('keeps a name that looks like a placeholder as typed', async () => {
    const { author, like } = await arrangePost({}, { displayName: '{content} $&' });

    await like();

    expect(await listInbox(author)).toMatchObject([{ title: '{content} $& liked your post' }]);
  });

  it("has no entry for a member's own like", async () => {
    const { author, post } = await arrangePost();

    await author.client.put(`/posts/${post.id}/like`).expect(200);

    expect(await listInbox(author)).toEqual([]);
  });

  it('pages newest first through entries that share a timestamp', async () => {
    const { author, comment } = await arrangePost();
    for (const body of ['1', '2', '3']) await comment(body);

    const first = await author.client.get('/notifications?limit=2');
    const second = await author.client.get(`/notifications?limit=2&cursor=${first.body.nextCursor}`);

    expect([...first.body.items, ...second.body.items].map(({ body }) => body)).toEqual(['3', '2', '1']);
  });

  it('leaves an entry unread that is newer than the read mark', async () => {
    const { author, comment } = await arrangePost();
    for (const body of ['1', '2', '3']) await comment(body);
    const [, second] = await listInbox(author);

    await author.client.put('/notifications/read').send({ notificationId: second.id }).expect(204);

    expect(await countUnread(author)).toBe(1);
  });

  it("refuses to mark another member's entry", async () => {
    const { author, reader, like } = await arrangePost();
    await like();
    const [entry] = await listInbox(author);

    await reader.client.put('/notifications/read').send({ notificationId: entry.id }).expect(404);
  });
});

describe('an entry disappears from the inbox, the count and the push queue', () => {
  type Arrangement = Awaited<ReturnType<typeof arrangePost>> & { commentId: string };

  it.each<[string, (arrangement: Arrangement) => PromiseLike<unknown>]>([
    ['the post is deleted', ({ author, post }) => author.client.delete(`/posts/${post.id}`).expect(204)],
    [
      'the comment is deleted',
      ({ reader, commentId }) => reader.client.delete(`/comments/${commentId}`).expect(204),
    ],
    [
      'the comment is hidden',
      ({ commentId }) =>
        server.database.updateTable('comments').set({ hidden: true }).where('id', '=', commentId).execute(),
    ],
    ['the recipient blocks the actor', ({ author, reader }) => createBlock(server, author, reader)],
    ['the actor blocks the recipient', ({ author, reader }) => createBlock(server, reader, author)],
    [
      "the actor's account is deleted",
      ({ reader }) => server.database.deleteFrom('users').where('id', '=', reader.id).execute(),
    ],
  ])('when %s', async (_name, act) => {
    const arrangement = await arrangePost();
    const { author } = arrangement;
    const { id } = await arrangement.comment('Looks great');

    await act({ ...arrangement, commentId: id });

    expect([await listInbox(author), await countUnread(author), await listPushes(author)]).toEqual([
      [],
      0,
      [],
    ]);
  });

  it('when its recipient may no longer see the subject', async () => {
    const { author, reader, post } = await arrangePost();
    await notify(server.database, {
      kind: 'content_restored',
      recipientIds: [reader.id],
      actorId: author.id,
      subject: { type: 'post', id: post.id },
      now: server.clock.now(),
    });

    await hidePost(server, post.id);

    expect(await listInbox(reader)).toEqual([]);
  });

  it('when the like is withdrawn', async () => {
    const { author, like, unlike } = await arrangePost();
    await like();

    await unlike();

    expect(await listInbox(author)).toEqual([]);
  });
});

describe('the push gateway', () => {
  it("receives the text in the recipient's language", async () => {
    const { author, like } = await arrangePost({ language: 'ja' });

    await like();

    expect(await listPushes(author)).toEqual([
      { userId: author.id, title: 'Minaさんがあなたの投稿にいいねしました', body: 'Kalguksu' },
    ]);
  });

  it('is called once for like, unlike, like', async () => {
    const { author, like, unlike } = await arrangePost();

    await like();
    await unlike();
    await like();

    expect(await listPushes(author)).toHaveLength(1);
  });

  it('is called again for a like a day later, which replaces the entry', async () => {
    const { author, like, unlike } = await arrangePost();
    await like();
    await unlike();
    server.clock.advance(DAY_MS);

    await like();

    expect([(await listPushes(author)).length, (await listInbox(author)).length]).toEqual([2, 1]);
  });

  it('is not called when the transaction rolls back', async () => {
    const member = await createMember(server);

    const transactionResult = server.database.transaction().execute(async (transaction) => {
      await notify(transaction, {
        kind: 'content_removed',
        recipientIds: [member.id],
        actorId: null,
        subject: { type: 'post', id: randomUUID() },
        now: server.clock.now(),
      });
      throw new Error('Rollback');
    });

    await expect(transactionResult).rejects.toThrow('Rollback');
    expect(await listPushes(member)).toEqual([]);
  });
});

describe('the switches', () => {
  it('mute only their own category', async () => {
    const { author, like, comment } = await arrangePost();
    await author.client.patch('/me/notification-settings').send({ likes: false }).expect(200);

    await like();
    await comment('Looks great');

    expect(await listInbox(author)).toMatchObject([{ kind: 'comment' }]);
  });

  it('start on, and change only as sent', async () => {
    const member = await createMember(server);
    await member.client.patch('/me/notification-settings').send({ likes: false, crews: false });

    const { body } = await member.client.patch('/me/notification-settings').send({ likes: true });

    expect(body).toEqual({
      likes: true,
      comments: true,
      follows: true,
      meetups: true,
      crews: false,
      outings: true,
    });
  });
});

describe('a cancellation notice', () => {
  async function cancelMeetup(
    recipients: Member[],
    actorId: string | null = null,
    database = server.database,
  ) {
    const place = await createPlace(server, {
      nameOriginal: '명동교자',
      nameTranslations: { en: 'Myeongdong Kyoja' },
    });
    await notify(database, {
      kind: 'meetup_cancelled',
      recipientIds: recipients.map(({ id }) => id),
      actorId,
      subject: { type: 'meetup', id: randomUUID(), placeId: place.id, visitDate: '2027-01-12' },
      now: server.clock.now(),
    });
  }

  it("is emailed in the recipient's language", async () => {
    const member = await createMember(server, { language: 'ko' });

    await cancelMeetup([member]);

    await server.runJobs();
    expect(server.mailer.messages.filter(({ to }) => to === member.email)).toMatchObject([
      { subject: '모임이 취소됐어요', text: expect.stringContaining('1월 12일 · 명동교자\n') },
    ]);
  });

  it("outlasts the meetup and the host's account", async () => {
    const [host, member] = [await createMember(server), await createMember(server)];
    await cancelMeetup([member], host.id);

    await server.database.deleteFrom('users').where('id', '=', host.id).execute();

    expect(await listInbox(member)).toMatchObject([{ body: 'Jan 12 · 명동교자 · Myeongdong Kyoja' }]);
  });

  it('arrives with the meetups switch off', async () => {
    const member = await createMember(server);
    await member.client.patch('/me/notification-settings').send({ meetups: false });

    await cancelMeetup([member]);

    expect(await listInbox(member)).toHaveLength(1);
  });

  it('is not written across a block', async () => {
    const [host, member] = [await createMember(server), await createMember(server)];
    await createBlock(server, member, host);

    await cancelMeetup([member], host.id);

    expect(await listInbox(member)).toEqual([]);
  });

  it('takes three queries for any number of recipients', async () => {
    const members = await Promise.all(Array.from({ length: 20 }, () => createMember(server)));
    const transformResult = vi.fn(async ({ result }) => result);

    await cancelMeetup(
      members,
      null,
      server.database.withPlugin({ transformQuery: ({ node }) => node, transformResult }),
    );

    expect(transformResult).toHaveBeenCalledTimes(3);
  });
});
