import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { deleteExpiredUploadsJob } from '../src/modules/media/jobs.js';
import { createImage, createPhoto, uploadFile } from './support/factories/media.js';
import { buildPostInput, createPost } from './support/factories/posts.js';
import { createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
let owner: Member;
beforeEach(async () => {
  owner = await createMember(server);
});

async function getMetadata(url: string) {
  return sharp((await owner.client.get(url).expect(200)).body).metadata();
}

async function countFiles(key: string) {
  const paths = await readdir(server.config.MEDIA_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.includes(key)).length;
}

describe('POST /media', () => {
  it('serves a JPEG with GPS tags and orientation 6 upright and without metadata', async () => {
    const jpeg = await createImage(60, 40)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 49/1' } })
      .jpeg()
      .toBuffer();

    const { body: photo } = await uploadFile(owner, jpeg);

    const { width, height, exif, xmp, orientation } = await getMetadata(photo.url);
    expect({ width, height, exif, xmp, orientation }).toEqual({ width: 40, height: 60 });
  });

  it('gives the colour of a greyscale photo in three channels', async () => {
    const jpeg = await sharp({ create: { width: 60, height: 40, channels: 3, background: '#808080' } })
      .toColourspace('b-w')
      .jpeg()
      .toBuffer();

    const { body: photo } = await uploadFile(owner, jpeg);

    expect(photo.color).toBe('#808080');
  });

  it('limits the photo to 2048 px and its thumbnail to 720 px', async () => {
    const { body: photo } = await uploadFile(owner, await createImage(3000, 1500).png().toBuffer());

    expect(photo).toMatchObject({ width: 2048, height: 1024 });
    expect(await getMetadata(photo.thumbnailUrl)).toMatchObject({ width: 720, height: 360 });
  });

  it('refuses a file over 15 MB', async () => {
    const response = await uploadFile(owner, Buffer.alloc(15 * 1024 * 1024 + 1));

    expect(response.body).toMatchObject({ status: 413, code: 'file_too_large' });
  });

  it('refuses an image with too many pixels', async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(30_000, frameOffset + 5);
    jpeg.writeUInt16BE(30_000, frameOffset + 7);

    expect((await uploadFile(owner, jpeg)).body).toMatchObject({ status: 413, code: 'image_too_large' });
  });

  it.each([
    ['text', async () => Buffer.from('not an image')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 1500)],
  ])('answers 415 for %s', async (_name, createContent) => {
    await uploadFile(owner, await createContent()).expect(415);
  });

  it('answers 422 when the file part is missing', async () => {
    await owner.client.post('/media').send({}).expect(422);
  });
});

describe('GET /media/:key', () => {
  it('forbids shared caches and unchecked reuse', async () => {
    const { url } = await createPhoto(owner);

    await owner.client.get(url).expect('Cache-Control', 'private, no-cache');
  });

  it('hides an unattached photo from other members', async () => {
    const { url } = await createPhoto(owner);

    await (await createMember(server)).client.get(url).expect(404);
  });

  it('stops serving others once the post becomes private', async () => {
    const photo = await createPhoto(owner);
    const post = await createPost(server, owner, { photoKeys: [photo.key] });
    const stranger = await createMember(server);
    const { headers } = await stranger.client.get(photo.url).expect(200);

    await owner.client.patch(`/posts/${post.id}`).send({ visibility: 'private' });

    await stranger.client.get(photo.url).set('If-None-Match', headers.etag).expect(404);
  });
});

describe('attaching', () => {
  it("names the keys that are another member's or expired", async () => {
    const expiredPhoto = await createPhoto(owner);
    server.clock.advance(7 * DAY_MS);
    const [ownPhoto, foreignPhoto] = [
      await createPhoto(owner),
      await createPhoto(await createMember(server)),
    ];
    const input = await buildPostInput(server, {
      photoKeys: [expiredPhoto.key, ownPhoto.key, foreignPhoto.key],
    });

    const response = await owner.client.post('/posts').send(input);

    expect(response.body).toMatchObject({
      status: 422,
      code: 'photo_unavailable',
      photoKeys: [expiredPhoto.key, foreignPhoto.key],
    });
  });
});

describe('files', () => {
  it('are removed with their post', async () => {
    const { key } = await createPhoto(owner);
    const post = await createPost(server, owner, { photoKeys: [key] });

    await owner.client.delete(`/posts/${post.id}`);
    await server.runJobs();

    expect(await countFiles(key)).toBe(0);
  });

  it('are removed when an edit drops the photo', async () => {
    const keys = [(await createPhoto(owner)).key, (await createPhoto(owner)).key];
    const post = await createPost(server, owner, { photoKeys: keys });

    await owner.client.patch(`/posts/${post.id}`).send({ photoKeys: [keys[1]] });
    await server.runJobs();

    expect(await Promise.all(keys.map(countFiles))).toEqual([0, 2]);
  });

  it('stay while another post uses the photo', async () => {
    const { key } = await createPhoto(owner);
    await createPost(server, owner, { photoKeys: [key] });
    const post = await createPost(server, owner, { photoKeys: [key] });

    await owner.client.delete(`/posts/${post.id}`);
    await server.runJobs();

    expect(await countFiles(key)).toBe(2);
  });

  it('are removed after 7 days only if never attached', async () => {
    const keys = [(await createPhoto(owner)).key, (await createPhoto(owner)).key];
    await createPost(server, owner, { photoKeys: [keys[1]] });
    server.clock.advance(7 * DAY_MS);

    await deleteExpiredUploadsJob.run(null, server.dependencies);
    await server.runJobs();

    expect(await Promise.all(keys.map(countFiles))).toEqual([0, 2]);
  });
});
