import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { join } from 'node:path';
import { describe, it, onTestFinished } from 'vitest';
import { getMediaPath } from '../../src/modules/media/storage.js';
import { createPhoto } from '../support/factories/media.js';
import { createPost } from '../support/factories/posts.js';
import { createMember } from '../support/factories/users.js';
import { setUpTestServer } from '../support/server.js';

const DOWNLOAD_COUNT_ABOVE_POOL_SIZE = 12;
const BYTE_COUNT_ABOVE_SOCKET_BUFFERS = 16_000_000;

const server = setUpTestServer();

async function startStalledDownload() {
  const member = await createMember(server);
  const { key: photoKey } = await createPhoto(member);
  await createPost(server, member, { photoKeys: [photoKey] });
  const photoPath = join(server.config.MEDIA_DIRECTORY, getMediaPath(photoKey, 'full'));
  await writeFile(photoPath, randomBytes(BYTE_COUNT_ABOVE_SOCKET_BUFFERS));

  const request = get(`${server.url}/me/data.zip`, { headers: { authorization: `Bearer ${member.token}` } });
  onTestFinished(() => void request.destroy());
  const [response] = await once(request, 'response');
  await once(response, 'readable');
}

describe('clients that stop reading a download', () => {
  it('hold no database connection', async () => {
    for (let index = 0; index < DOWNLOAD_COUNT_ABOVE_POOL_SIZE; index++) await startStalledDownload();

    await server.visitor.get('/health').expect(200);
  });
});
