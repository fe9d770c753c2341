import { describe, expect, it } from 'vitest';
import { notify } from '../src/modules/notifications/service.js';
import { createPhoto } from './support/factories/media.js';
import { createPostWithReader, listInbox, listPushes } from './support/factories/notifications.js';
import { hidePost } from './support/factories/posts.js';
import { createBlock, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function countUnread(member: Member) {
  return (await member.client.get('/notifications/unread-count').expect(200)).body.unreadCount;
}

describe('the inbox', () => {
  it('lists a like with its actor and subject', async () => {
    const { author, reader, post, like } = await createPostWithReader(server);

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
    const { author, comment } = await createPostWithReader(server);

    await comment('Looks great');

    expect(await listInbox(author, language)).toMatchObject([{ title, body: 'Looks great' }]);
  });

  it('names a post without dishes or text by its first place', async () => {
    const { author, post, like } = await createPostWithReader(server);
    await author.client.patch(`/posts/${post.id}`).send({ dishes: [], body: '' }).expect(200);

    await like();

    expect(await listInbox(author)).toMatchObject([{ body: post.places[0].nameOriginal }]);
  });

  it("shows the subject's first photo", async () => {
    const { author, post, like } = await createPostWithReader(server);
    const photos = [await createPhoto(author), await createPhoto(author)];
    await author.client
      .patch(`/posts/${post.id}`)
      .send({ photoKeys: photos.map(({ key }) => key) })
      .expect(200);

    await like();

    expect(await listInbox(author)).toMatchObject([{ thumbnailUrl: photos[0].thumbnailUrl }]);
  });

  it('keeps a name that looks like a placeholder as typed', async () => {
    const { author, like } = await createPostWithReader(server, {}, { displayName: '{content} $&' });

    await like();

    expect(await listInbox(author)).toMatchObject([{ title: '{content} $& liked your post' }]);
  });

  it("has no entry for a member's own like", async () => {
    const { author, post } = await createPostWithReader(server);

    await author.client.put(`/posts/${post.id}/like`).expect(200);

    expect(await listInbox(author)).toEqual([]);
  });

  it('pages newest first through entries that share a timestamp', async () => {
    const { author, comment } = await createPostWithReader(server);
    for (const body of ['1', '2', '3']) await comment(body);

    const first = await author.client.get('/notifications?limit=2');
    const second = await author.client.get(`/notifications?limit=2&cursor=${first.body.nextCursor}`);

    expect([...first.body.items, ...second.body.items].map(({ body }) => body)).toEqual(['3', '2', '1']);
  });

  it('leaves an entry unread that is newer than the read mark', async () => {
    const { author, comment } = await createPostWithReader(server);
    for (const body of ['1', '2', '3']) await comment(body);
    const [, second] = await listInbox(author);

    await author.client.put('/notifications/read').send({ notificationId: second.id }).expect(204);

    expect(await countUnread(author)).toBe(1);
  });

  it("refuses to mark another member's entry", async () => {
    const { author, reader, like } = await createPostWithReader(server);
    await like();
    const [entry] = await listInbox(author);

    await reader.client.put('/notifications/read').send({ notificationId: entry.id }).expect(404);
  });
});

describe('an entry disappears from the inbox, the count and the push queue', () => {
  type Arrangement = Awaited<ReturnType<typeof createPostWithReader>> & { commentId: string };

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
    const arrangement = await createPostWithReader(server);
    const { author } = arrangement;
    const { id } = await arrangement.comment('Looks great');

    await act({ ...arrangement, commentId: id });

    expect([await listInbox(author), await countUnread(author), await listPushes(server, author)]).toEqual([
      [],
      0,
      [],
    ]);
  });

  it('when its recipient may no longer see the subject', async () => {
    const { author, reader, post } = await createPostWithReader(server);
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
    const { author, like, unlike } = await createPostWithReader(server);
    await like();

    await unlike();

    expect(await listInbox(author)).toEqual([]);
  });
});
