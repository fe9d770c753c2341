import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { notify } from '../src/modules/notifications/service.js';
import { createPostWithReader, listInbox, listPushes } from './support/factories/notifications.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

describe('the push gateway', () => {
  it("receives the text in the recipient's language", async () => {
    const { author, like } = await createPostWithReader(server, { language: 'ja' });

    await like();

    expect(await listPushes(server, author)).toEqual([
      { userId: author.id, title: 'Minaさんがあなたの投稿にいいねしました', body: 'Kalguksu' },
    ]);
  });

  it('is called once for like, unlike, like', async () => {
    const { author, like, unlike } = await createPostWithReader(server);

    await like();
    await unlike();
    await like();

    expect(await listPushes(server, author)).toHaveLength(1);
  });

  it('is called again for a like a day later, which replaces the entry', async () => {
    const { author, like, unlike } = await createPostWithReader(server);
    await like();
    await unlike();
    server.clock.advance(DAY_MS);

    await like();

    expect([(await listPushes(server, author)).length, (await listInbox(author)).length]).toEqual([2, 1]);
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
    expect(await listPushes(server, member)).toEqual([]);
  });
});

describe('the switches', () => {
  it('mute only their own category', async () => {
    const { author, like, comment } = await createPostWithReader(server);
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
