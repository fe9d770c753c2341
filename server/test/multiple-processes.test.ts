import { beforeAll, describe, expect, it } from 'vitest';
import { createChatPair, fetchMessages, getBodies } from './support/factories/chats.js';
import { createPhoto } from './support/factories/media.js';
import { createPost } from './support/factories/posts.js';
import { createMember } from './support/factories/users.js';
import { type ServerProcess, startServerProcess } from './support/server-process.js';
import { setUpTestServer } from './support/server.js';
import { connectSocket } from './support/sockets.js';

const server = setUpTestServer();
let first: ServerProcess;
let second: ServerProcess;

beforeAll(async () => {
  [first, second] = await Promise.all([startServerProcess(server), startServerProcess(server)]);
  return () => Promise.all([first.kill(), second.kill()]);
});

describe('two server processes', () => {
  it('end a session in both when it signs out through one', async () => {
    const member = await createMember(server);
    await second.createClient(member).get('/me').expect(200);

    await first.createClient(member).post('/auth/sign-out').expect(204);

    await second.createClient(member).get('/me').expect(401);
  });

  it('count one rate limit together', async () => {
    const member = await createMember(server);
    const post = await createPost(server, member);

    const responses = await Promise.all(
      Array.from({ length: 32 }, (_value, index) =>
        [first, second][index % 2]
          .createClient(member)
          .post(`/posts/${post.id}/comments`)
          .send({ body: 'Nice' }),
      ),
    );

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(30);
  });

  it("serve each other's photos", async () => {
    const member = await createMember(server);

    const photo = await createPhoto({ ...member, client: first.createClient(member) });

    await second.createClient(member).get(photo.url).expect(200);
  });

  it('carry a chat between their sockets', async () => {
    const { chatId, sender, receiver } = await createChatPair(server);
    const receiverClient = await connectSocket(second, receiver);
    await receiverClient.joinChat(chatId);

    (await connectSocket(first, sender)).sendFrame({ type: 'send', chatId, body: 'Hello' });

    expect(getBodies(await receiverClient.waitForFrames('message'))).toEqual(['Hello']);
  });

  it('lose and double no message when both sockets drop in the middle of a burst', async () => {
    const { chatId, sender, receiver } = await createChatPair(server);
    const bodies = Array.from({ length: 40 }, (_value, index) => `Message ${index}`);
    const frames = bodies.map((body, index) => ({
      type: 'send',
      chatId,
      body,
      clientMessageId: `m${index}`,
    }));
    const senderClient = await connectSocket(first, sender);
    const receiverClient = await connectSocket(second, receiver);
    await receiverClient.joinChat(chatId);
    for (const frame of frames.slice(0, 20)) senderClient.sendFrame(frame);
    const receivedBeforeDrop = await receiverClient.waitForFrames('message', 5);
    senderClient.socket.terminate();
    receiverClient.socket.terminate();

    const reconnectedClient = await connectSocket(second, sender);
    for (const frame of [...frames, { type: 'ping' }]) reconnectedClient.sendFrame(frame);
    await reconnectedClient.waitForFrames('pong');
    const missed = await fetchMessages({ ...receiver, client: first.createClient(receiver) }, chatId, {
      after: receivedBeforeDrop.at(-1)?.id,
      limit: 100,
    });

    expect(getBodies([...receivedBeforeDrop, ...missed.items])).toEqual(bodies);
  });

  it('run each notification job once', async () => {
    const author = await createMember(server);
    const post = await createPost(server, author);
    const client = await connectSocket(second, author);
    const names = ['A1', 'A2', 'A3', 'A4', 'A5', 'A6'];

    for (const displayName of names) {
      await first.createClient(await createMember(server, { displayName })).put(`/posts/${post.id}/like`);
    }

    const frames = await client.waitForFrames('notification', names.length);
    expect(frames.map(({ title }) => title).sort()).toEqual(names.map((name) => `${name} liked your post`));
  });
});
