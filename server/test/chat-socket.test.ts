import { describe, expect, it } from 'vitest';
import { addChatMember, removeChatMember } from '../src/modules/chat/membership.js';
import { setChatMessageHidden } from '../src/modules/chat/service.js';
import { createChatPair, createMessages, fetchMessages, getBodies } from './support/factories/chats.js';
import { createBlock, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';
import { connectSocket, startInstance } from './support/sockets.js';

const server = setUpTestServer();

/** Two members of a chat, each joined through a different server instance. */
async function arrangeLiveChat() {
  const pair = await createChatPair(server);
  const [senderInstance, receiverInstance] = await Promise.all([
    startInstance(server),
    startInstance(server),
  ]);
  const senderSocket = await connectSocket(senderInstance, pair.sender);
  const receiverSocket = await connectSocket(receiverInstance, pair.receiver);
  await Promise.all([senderSocket.joinChat(pair.chatId), receiverSocket.joinChat(pair.chatId)]);
  const buildSendFrame = (body: string) => ({
    type: 'send',
    chatId: pair.chatId,
    body,
    clientMessageId: body,
  });
  return { ...pair, senderInstance, receiverInstance, senderSocket, receiverSocket, buildSendFrame };
}

const createBodies = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`);

describe('a chat across two server instances', () => {
  it('delivers a message that is already stored', async () => {
    const { chatId, sender, receiver, senderSocket, receiverSocket } = await arrangeLiveChat();

    senderSocket.sendFrame({ type: 'send', chatId, body: ' 안녕하세요 ' });

    const [frame] = await receiverSocket.waitForFrames('message');
    expect(frame).toMatchObject({
      chatId,
      userId: sender.id,
      body: '안녕하세요',
      at: server.clock.now().toISOString(),
    });
    expect(frame).toMatchObject((await fetchMessages(receiver, chatId)).items[0]);
  });

  it('gives concurrent messages one order, live and in the history', async () => {
    const { chatId, sender, senderSocket, receiverSocket, buildSendFrame } = await arrangeLiveChat();

    for (const body of createBodies('a', 30)) senderSocket.sendFrame(buildSendFrame(body));
    for (const body of createBodies('b', 30)) receiverSocket.sendFrame(buildSendFrame(body));

    const senderOrder = getBodies(await senderSocket.waitForFrames('message', 60));
    expect(getBodies(await receiverSocket.waitForFrames('message', 60))).toEqual(senderOrder);
    expect(getBodies((await fetchMessages(sender, chatId, { limit: 100 })).items)).toEqual(senderOrder);
    expect(senderOrder.filter((body) => body.startsWith('a'))).toEqual(createBodies('a', 30));
  });

  it('stores once a message sent through both instances at the same time', async () => {
    const { chatId, sender, receiverInstance, senderSocket, buildSendFrame } = await arrangeLiveChat();
    const secondSocket = await connectSocket(receiverInstance, sender);

    for (const socket of [senderSocket, secondSocket]) {
      socket.sendFrame(buildSendFrame('once'));
      socket.sendFrame({ type: 'ping' });
    }

    await Promise.all([senderSocket.waitForFrames('pong'), secondSocket.waitForFrames('pong')]);
    expect(getBodies((await fetchMessages(sender, chatId)).items)).toEqual(['once']);
  });

  it('acknowledges a resend to its sender only', async () => {
    const { senderSocket, receiverSocket, buildSendFrame } = await arrangeLiveChat();

    for (const body of ['first', 'first', 'last']) senderSocket.sendFrame(buildSendFrame(body));

    expect(getBodies(await receiverSocket.waitForFrames('message', 2))).toEqual(['first', 'last']);
    expect(getBodies(await senderSocket.waitForFrames('message', 3))).toEqual(['first', 'first', 'last']);
  });

  it('tells a member who has not joined only that the unread count changed', async () => {
    const { chatId, sender, receiver, receiverInstance } = await arrangeLiveChat();
    const idleSocket = await connectSocket(receiverInstance, receiver);

    await createMessages(server, chatId, sender, ['1']);

    expect(await idleSocket.waitForFrames('unread_change')).toEqual([{ type: 'unread_change', chatId }]);
  });

  it('does not deliver across a block', async () => {
    const { chatId, sender, receiver, receiverSocket } = await arrangeLiveChat();
    await createBlock(server, receiver, sender);

    await createMessages(server, chatId, sender, ['blocked']);
    await createMessages(server, chatId, receiver, ['own']);

    expect(getBodies(await receiverSocket.waitForFrames('message'))).toEqual(['own']);
  });

  it('announces a hidden message by id', async () => {
    const { chatId, sender, receiverSocket } = await arrangeLiveChat();
    await createMessages(server, chatId, sender, ['reported']);
    const [{ id }] = (await fetchMessages(sender, chatId)).items;

    await setChatMessageHidden(server.database, id, true);

    expect(await receiverSocket.waitForFrames('message_change')).toEqual([
      { type: 'message_change', chatId, id },
    ]);
  });

  it('refuses the 121st message of a minute and names it', async () => {
    const { senderSocket, buildSendFrame } = await arrangeLiveChat();

    for (const body of createBodies('m', 121)) senderSocket.sendFrame(buildSendFrame(body));

    expect(await senderSocket.waitForFrames('error')).toMatchObject([
      { code: 'rate_limited', clientMessageId: 'm120' },
    ]);
  });
});

describe('chat membership', () => {
  it.each([{ type: 'join' }, { type: 'send', body: 'Hello' }])('is required to $type', async (frame) => {
    const { chatId } = await createChatPair(server);
    const strangerSocket = await connectSocket(await startInstance(server), await createMember(server));

    strangerSocket.sendFrame({ ...frame, chatId });

    expect(await strangerSocket.waitForFrames('error')).toMatchObject([{ code: 'not_found', chatId }]);
  });

  it('announces a removal to the member and to those who stay', async () => {
    const { chatId, receiver, senderSocket, receiverSocket } = await arrangeLiveChat();

    await removeChatMember(server.database, chatId, receiver.id);

    const expected = [{ type: 'member_change', chatId, userId: receiver.id, change: 'left' }];
    expect(await senderSocket.waitForFrames('member_change')).toEqual(expected);
    expect(await receiverSocket.waitForFrames('member_change')).toEqual(expected);
  });

  it('ends live delivery with the removal', async () => {
    const { chatId, sender, receiver, receiverInstance, receiverSocket } = await arrangeLiveChat();
    const witnessSocket = await connectSocket(receiverInstance, sender);
    await removeChatMember(server.database, chatId, receiver.id);

    await createMessages(server, chatId, sender, ['after the removal']);

    // The instance sends a message to all of its recipients at once, so any copy precedes the pong.
    await witnessSocket.waitForFrames('message');
    receiverSocket.sendFrame({ type: 'ping' });
    await receiverSocket.waitForFrames('pong');
    expect(receiverSocket.listFrames('message')).toEqual([]);
  });

  it('announces a new member', async () => {
    const { chatId, senderSocket } = await arrangeLiveChat();
    const newMember = await createMember(server);

    await addChatMember(server.database, chatId, newMember.id);

    expect(await senderSocket.waitForFrames('member_change')).toMatchObject([
      { userId: newMember.id, change: 'joined' },
    ]);
  });
});
