import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { addMilliseconds, MINUTE_MS } from '../../src/clock.js';
import { JOB_LOCK_TIMEOUT_MS, releaseAbandonedJobsJob } from '../../src/jobs/recovery.js';
import { holdLocks, waitForBlockedQueries } from '../support/database-faults.js';
import { createChatPair, fetchMessages } from '../support/factories/chats.js';
import { createPhoto } from '../support/factories/media.js';
import { buildPostInput, createPost } from '../support/factories/posts.js';
import { createMember } from '../support/factories/users.js';
import { startServerProcess } from '../support/server-process.js';
import { setUpTestServer } from '../support/server.js';
import { connectSocket, startInstance } from '../support/sockets.js';

// The test server has no job worker, and takes the part of the restarted process.
const server = setUpTestServer();

async function startProcess() {
  const serverProcess = await startServerProcess(server);
  onTestFinished(serverProcess.kill);
  return serverProcess;
}

describe('SIGKILL', { timeout: 120_000 }, () => {
  it('during an upload keeps the acknowledged photo and nothing of the interrupted one', async () => {
    const member = await createMember(server);
    const serverProcess = await startProcess();
    const photo = await createPhoto({ ...member, client: serverProcess.createClient(member) });
    const upload = request(`http://127.0.0.1:${serverProcess.port}/media`, {
      method: 'POST',
      headers: { authorization: `Bearer ${member.token}`, 'content-type': 'multipart/form-data; boundary=b' },
    });
    const uploadError = once(upload, 'error');
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    // More than the socket buffers hold, so the callback shows that the server is reading.
    await new Promise((resolve) => upload.write(Buffer.alloc(12 * 2 ** 20), resolve));

    await Promise.all([serverProcess.kill(), uploadError]);

    await member.client.get(photo.url).expect(200);
    const rows = await server.database
      .selectFrom('media')
      .select('key')
      .where('ownerId', '=', member.id)
      .execute();
    expect(rows).toEqual([{ key: photo.key }]);
  });

  it('during a post stores none of it, and a resend stores all of it', async () => {
    const author = await createMember(server);
    const photoKeys = [(await createPhoto(author)).key];
    const input = await buildPostInput(server, { photoKeys, visitDate: '2024-03-09' });
    const serverProcess = await startProcess();
    // The statistics of its places are the last thing that a post writes.
    const releaseLocks = await holdLocks(server, 'SELECT FROM places FOR NO KEY UPDATE');
    const outcome = Promise.allSettled([serverProcess.createClient(author).post('/posts').send(input)]);
    await waitForBlockedQueries(server, 1);

    await Promise.all([serverProcess.kill(), outcome]);
    await releaseLocks();

    await author.client.get(`/posts/${input.id}`).expect(404);
    const { body } = await author.client.post('/posts').send(input).expect(201);
    expect(body).toMatchObject({ photoKeys, places: [{ postCount: 1 }] });
  });

  it('during a chat loses and doubles no message once the client resends', async () => {
    const { chatId, sender, receiver } = await createChatPair(server);
    const frames = ['1', '2'].map((body) => ({ type: 'send', chatId, body, clientMessageId: body }));
    const serverProcess = await startProcess();
    const client = await connectSocket(serverProcess, sender);
    await client.joinChat(chatId);
    client.sendFrame(frames[0]);
    await client.waitForFrames('message');
    const releaseLocks = await holdLocks(server, 'LOCK chat_messages IN SHARE MODE');
    client.sendFrame(frames[1]);
    await waitForBlockedQueries(server, 1);

    await serverProcess.kill();
    await releaseLocks();

    const newClient = await connectSocket(await startInstance(server), sender);
    await newClient.joinChat(chatId);
    frames.forEach(newClient.sendFrame);
    await newClient.waitForFrames('message', 2);
    expect((await fetchMessages(receiver, chatId)).items).toMatchObject([
      { body: '1', sequence: 1 },
      { body: '2', sequence: 2 },
    ]);
  });

  it('during a notification job leaves the job to another process', async () => {
    const author = await createMember(server);
    const post = await createPost(server, author);
    await (await createMember(server)).client.put(`/posts/${post.id}/like`).expect(200);
    const releaseLocks = await holdLocks(server, 'LOCK notifications');
    const serverProcess = await startProcess();
    await waitForBlockedQueries(server, 1);
    const sendSpy = vi.spyOn(server.pushGateway, 'send');

    await serverProcess.kill();
    await releaseLocks();
    server.clock.set(addMilliseconds(new Date(), JOB_LOCK_TIMEOUT_MS + MINUTE_MS));
    await releaseAbandonedJobsJob.run({}, server.dependencies);
    await server.runJobs();

    expect(sendSpy).toHaveBeenCalledExactlyOnceWith(author.id, 'Test Member liked your post', 'Kalguksu');
  });
});
