import { once } from 'node:events';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { EVENT_CHANNEL } from '../src/database/events.js';
import { createSession } from '../src/modules/auth/sessions.js';
import { HEARTBEAT_INTERVAL_MS } from '../src/modules/realtime/server.js';
import { startDatabaseProxy } from './support/database-faults.js';
import { createChatPair, createMessages, fetchMessages, getBodies } from './support/factories/chats.js';
import { createPost } from './support/factories/posts.js';
import { createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';
import { connectSocket, startInstance } from './support/sockets.js';

const server = setUpTestServer();

async function arrangeSocket(options = {}) {
  const member = await createMember(server);
  const instance = await startInstance(server);
  return { member, instance, client: await connectSocket(instance, member, options) };
}

describe('the handshake', () => {
  it.each(['', 'unknown', '%00%ff'])('answers 401 to the token "%s"', async (token) => {
    await expect(connectSocket(await startInstance(server), { token })).rejects.toThrow('401');
  });

  it("answers 429 to a member's 21st socket", async () => {
    const { member, instance } = await arrangeSocket();
    await Promise.all(Array.from({ length: 19 }, () => connectSocket(instance, member)));

    await expect(connectSocket(instance, member)).rejects.toThrow('429');
  });

  it('keeps the token out of the logs', async () => {
    const { member } = await arrangeSocket();

    expect(server.logLines.join()).not.toContain(member.token);
  });
});

describe('a socket', () => {
  it.each<[string, (member: Member) => PromiseLike<unknown>]>([
    ['sign-out', (member) => member.client.post('/auth/sign-out')],
    ['sign-out on all devices', (member) => member.client.post('/auth/sign-out-all')],
    [
      'deletion of the account',
      ({ id }) => server.database.deleteFrom('users').where('id', '=', id).execute(),
    ],
  ])('closes with 4401 on %s', async (_name, endSession) => {
    const { member, client } = await arrangeSocket();

    await endSession(member);

    expect(await client.closeCode).toBe(4401);
  });

  it("stays open when another of the member's devices signs out", async () => {
    const { member, instance, client } = await arrangeSocket();
    const token = await createSession(server.database, member.id, server.clock.now());
    const otherClient = await connectSocket(instance, { token });

    await member.client.post('/auth/sign-out');

    await client.closeCode;
    otherClient.sendFrame({ type: 'ping' });
    expect(await otherClient.waitForFrames('pong')).toHaveLength(1);
  });

  it.each([
    ['text that is not JSON', '{'],
    ['null', 'null'],
    ['binary data', Buffer.from([0xff, 0])],
    ['an unknown type', '{"type":"dance"}'],
    ['an id that is not a UUID', '{"type":"join","chatId":7}'],
    ...['\\u0000', '\\ud800', ' ', 'a'.repeat(2001)].map((body) => [
      `the body "${body.slice(0, 6)}"`,
      `{"type":"send","chatId":"3f0e8f5c-52c6-4f7b-9a55-0d1f6f1f2a10","body":"${body}"}`,
    ]),
  ])('answers %s with an error and stays open', async (_name, data) => {
    const { client } = await arrangeSocket();

    client.socket.send(data ?? '');
    client.sendFrame({ type: 'ping' });

    await client.waitForFrames('pong');
    expect(client.listFrames('error')).toMatchObject([{ status: 422, code: 'invalid_request' }]);
  });

  it('closes with 1009 on a frame over 32 KB', async () => {
    const { client } = await arrangeSocket();

    client.socket.send('a'.repeat(32 * 1024 + 1));

    expect(await client.closeCode).toBe(1009);
  });

  it('closes with 4429 on the 201st frame within 10 seconds', async () => {
    const { client } = await arrangeSocket();

    for (let index = 0; index < 201; index += 1) client.sendFrame({ type: 'ping' });

    expect(await client.closeCode).toBe(4429);
  });

  it('is dropped after it leaves a heartbeat unanswered', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const { client } = await arrangeSocket({ autoPong: false });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(1006);
  });

  it('is dropped when it stops reading, while other members keep receiving', async () => {
    const { chatId, sender, receiver } = await createChatPair(server);
    const instance = await startInstance(server);
    const stalledClient = await connectSocket(instance, receiver);
    const readingClient = await connectSocket(instance, sender);
    await stalledClient.joinChat(chatId);
    stalledClient.socket.pause();

    // 16 MB in all exceeds the server's limit plus the kernel's socket buffers.
    const messageCount = 160;
    await sql`
      WITH messages AS (
        INSERT INTO chat_messages (chat_id, sequence, author_id, body, created_at)
        SELECT ${chatId}, generate_series(1, ${messageCount}::int), ${sender.id}, repeat('a', 100000), now()
        RETURNING id
      )
      SELECT pg_notify(${EVENT_CHANNEL}, json_build_object('type', 'message', 'chatId', ${chatId}::uuid, 'messageId', id)::text)
      FROM messages`.execute(server.database);

    await readingClient.waitForFrames('message', messageCount);
    stalledClient.socket.resume();
    expect(await stalledClient.closeCode).toBe(1006);
  });

  it('receives a notification that another instance caused', async () => {
    const { member, client } = await arrangeSocket();
    const post = await createPost(server, member);
    const reader = await createMember(server, { displayName: 'Mina' });
    const otherInstance = await startInstance(server);

    await fetch(`http://127.0.0.1:${otherInstance.port}/posts/${post.id}/like`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${reader.token}` },
    });

    expect(await client.waitForFrames('notification')).toEqual([
      { type: 'notification', title: 'Mina liked your post', body: 'Kalguksu' },
    ]);
  });
});

describe('a server instance', () => {
  it('stores the messages that it has received before it stops', async () => {
    const { chatId, sender } = await createChatPair(server);
    const instance = await startInstance(server);
    const client = await connectSocket(instance, sender);
    for (const body of ['1', '2', '3']) client.sendFrame({ type: 'send', chatId, body });
    client.socket.ping();
    await once(client.socket, 'pong');

    await instance.stop();

    expect(await client.closeCode).toBe(1001);
    expect(getBodies((await fetchMessages(sender, chatId)).items)).toEqual(['1', '2', '3']);
  });

  it('closes its sockets during a database outage, and delivers again afterwards', async () => {
    const { chatId, sender, receiver } = await createChatPair(server);
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const instance = await startInstance(server, proxy.url);
    const client = await connectSocket(instance, receiver);

    proxy.stop();
    expect(await client.closeCode).toBe(1013);
    await expect(connectSocket(instance, receiver)).rejects.toThrow('503');
    const countFailures = () =>
      server.logLines.filter((line) => /ECONNREFUSED.*Event listener/.test(line)).length;
    await vi.waitUntil(() => countFailures() > 0, { timeout: 15_000 });
    await proxy.start();

    const newClient = await vi.waitFor(() => connectSocket(instance, receiver), { timeout: 15_000 });
    await newClient.joinChat(chatId);
    await createMessages(server, chatId, sender, ['recovered']);
    expect(getBodies(await newClient.waitForFrames('message'))).toEqual(['recovered']);
  });
});
