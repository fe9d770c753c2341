import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addChatMember, deleteChat, removeChatMember } from '../src/modules/chat/membership.js';
import { setChatMessageHidden } from '../src/modules/chat/service.js';
import { createChatPair, createMessages, fetchMessages, getBodies } from './support/factories/chats.js';
import { createBlock, createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function arrangeHistory(bodies = ['1', '2', '3', '4', '5']) {
  const pair = await createChatPair(server);
  await createMessages(server, pair.chatId, pair.sender, bodies);
  return { ...pair, messages: (await fetchMessages(pair.sender, pair.chatId)).items };
}

async function countUnread(member: Member, chatId: string) {
  return (await member.client.get(`/chats/${chatId}`).expect(200)).body.unreadCount;
}

describe('chat history', () => {
  it('pages from the newest messages to the oldest', async () => {
    const { chatId, receiver } = await arrangeHistory();

    const latest = await fetchMessages(receiver, chatId, { limit: 3 });
    const older = await fetchMessages(receiver, chatId, { limit: 3, cursor: latest.nextCursor });

    expect([getBodies(older.items), getBodies(latest.items), older.nextCursor]).toEqual([
      ['1', '2'],
      ['3', '4', '5'],
      null,
    ]);
  });

  it('pages forward from `after`', async () => {
    const { chatId, receiver, messages } = await arrangeHistory();
    const query = { after: messages[1].id, limit: 2 };

    const first = await fetchMessages(receiver, chatId, query);
    const second = await fetchMessages(receiver, chatId, { ...query, cursor: first.nextCursor });

    expect([getBodies(first.items), getBodies(second.items)]).toEqual([['3', '4'], ['5']]);
  });

  it('refuses an `after` that is not a message of the chat', async () => {
    const { chatId, receiver } = await arrangeHistory([]);

    await receiver.client.get(`/chats/${chatId}/messages?after=${randomUUID()}`).expect(404);
  });

  it.each(['', '/messages'])('answers /chats/:id%s with 404 to a removed member', async (path) => {
    const { chatId, receiver } = await arrangeHistory();

    await removeChatMember(server.database, chatId, receiver.id);

    await receiver.client.get(`/chats/${chatId}${path}`).expect(404);
  });

  it('is gone with its chat', async () => {
    const { chatId, sender } = await arrangeHistory();

    await deleteChat(server.database, chatId);

    await sender.client.get(`/chats/${chatId}/messages`).expect(404);
  });

  it.each(['sender', 'receiver'])(
    'omits the messages of a member after a block by the %s',
    async (blocker) => {
      const { chatId, sender, receiver } = await arrangeHistory();

      await (blocker === 'sender'
        ? createBlock(server, sender, receiver)
        : createBlock(server, receiver, sender));

      expect([(await fetchMessages(receiver, chatId)).items, await countUnread(receiver, chatId)]).toEqual([
        [],
        0,
      ]);
    },
  );

  it('shows a message under review only to its author', async () => {
    const { chatId, sender, receiver, messages } = await arrangeHistory(['1']);

    await setChatMessageHidden(server.database, messages[0].id, true);

    expect((await fetchMessages(receiver, chatId)).items).toEqual([]);
    expect((await fetchMessages(sender, chatId)).items).toMatchObject([{ hidden: true }]);
  });
});

describe("a deleted account's messages", () => {
  it('lose their text', async () => {
    const { chatId, sender } = await arrangeHistory(['1']);

    await server.database.deleteFrom('users').where('id', '=', sender.id).execute();

    const rows = await server.database
      .selectFrom('chatMessages')
      .select(['authorId', 'body'])
      .where('chatId', '=', chatId)
      .execute();
    expect(rows).toEqual([{ authorId: null, body: '' }]);
  });

  it('still work as `after`', async () => {
    const { chatId, sender, receiver, messages } = await arrangeHistory(['1', '2']);
    await createMessages(server, chatId, receiver, ['3']);

    await server.database.deleteFrom('users').where('id', '=', sender.id).execute();

    expect(getBodies((await fetchMessages(receiver, chatId, { after: messages[0].id })).items)).toEqual([
      '3',
    ]);
  });
});

describe('the unread count', () => {
  it("counts only others' messages", async () => {
    const { chatId, sender, receiver } = await arrangeHistory();

    expect([await countUnread(sender, chatId), await countUnread(receiver, chatId)]).toEqual([0, 5]);
  });

  it('follows the furthest read mark', async () => {
    const { chatId, receiver, messages } = await arrangeHistory();

    for (const { id } of [messages[3], messages[0]]) {
      await receiver.client.put(`/chats/${chatId}/read`).send({ messageId: id }).expect(204);
    }

    expect(await countUnread(receiver, chatId)).toBe(1);
  });

  it('starts at zero for a new member', async () => {
    const { chatId } = await arrangeHistory();
    const newMember = await createMember(server);

    await addChatMember(server.database, chatId, newMember.id);

    expect(await countUnread(newMember, chatId)).toBe(0);
  });
});
