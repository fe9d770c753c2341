import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MINUTE_MS } from '../src/clock.js';
import { createSession } from '../src/modules/auth/sessions.js';
import { createImage, createPhoto, uploadFile } from './support/factories/media.js';
import { buildPostInput, createPost } from './support/factories/posts.js';
import { createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

/** As if each limit that has counted a request had counted `requestCount`. */
function setRequestCounts(requestCount: number) {
  return server.database.updateTable('rateLimits').set({ requestCount }).execute();
}

const updateBio = (member: Member) => member.client.patch('/me').send({ bio: 'Noodles' });

/** Sends the headers of an upload and none of its body. */
async function getStatusBeforeBody(member: Member, byteCount: number) {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${member.token}`,
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': byteCount,
    },
  });
  onTestFinished(() => void upload.on('error', () => undefined).destroy());
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  return response.statusCode;
}

describe('the write limit', () => {
  async function createLimitedMember() {
    const member = await createMember(server);
    await updateBio(member);
    await setRequestCounts(599);
    await updateBio(member).expect(200);
    return member;
  }

  it("refuses a session's 601st write of a minute and says when to retry", async () => {
    await updateBio(await createLimitedMember())
      .expect(429)
      .expect('Retry-After', '60');
  });

  it('leaves reads available', async () => {
    await (await createLimitedMember()).client.get('/me').expect(200);
  });

  it('lets another device end the limited session', async () => {
    const token = await createSession(server.database, (await createLimitedMember()).id, server.clock.now());

    await server.createClient(token).post('/auth/sign-out-all').expect(204);
  });
});

describe('the post limit', () => {
  it("refuses a member's 601st post of an hour", async () => {
    const member = await createMember(server);
    await createPost(server, member);
    await setRequestCounts(600);
    server.clock.advance(MINUTE_MS);

    await member.client
      .post('/posts')
      .send(await buildPostInput(server))
      .expect(429);
  });
});

describe('an upload', () => {
  it('is refused before its body when it is the 601st of an hour', async () => {
    const member = await createMember(server);
    await createPhoto(member);
    await setRequestCounts(600);
    server.clock.advance(MINUTE_MS);

    expect(await getStatusBeforeBody(member, 1000)).toBe(429);
  });

  it('is refused before its body when it declares 1 GB', async () => {
    expect(await getStatusBeforeBody(await createMember(server), 2 ** 30)).toBe(413);
  });

  it.each([
    ['jpeg', { progressive: true }],
    ['webp', { lossless: true, effort: 0 }],
  ])('is refused over 16 megapixels when it is a %s that cannot be streamed', async (format, options) => {
    const content = await createImage(4001, 4000).toFormat(format, options).toBuffer();

    const { body } = await uploadFile(await createMember(server), content);

    expect(body).toMatchObject({ status: 413, code: 'image_too_large' });
  });
});
