import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPhoto } from './support/factories/media.js';
import { createPlace } from './support/factories/places.js';
import { createSnap } from './support/factories/publications.js';
import { createMember, type Member } from './support/factories/users.js';
import { collectPagedIds } from './support/pagination.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

let author: Member;
beforeEach(async () => {
  author = await createMember(server);
});

describe('a snap', () => {
  it('takes a caption of 150 code points', async () => {
    const caption = '🍜'.repeat(150);

    expect(await createSnap(author, { caption })).toMatchObject({ caption });
  });

  it.each([
    ['caption', { caption: '가'.repeat(151) }],
    ['photoKey', { photoKey: undefined }],
    ['tagIds', { tagIds: ['no-such-tag'] }],
    ['placeId', { placeId: randomUUID() }],
  ])('is refused with an error on an invalid %s', async (field, fields) => {
    const { key } = await createPhoto(author);

    const { body } = await author.client
      .post('/snaps')
      .send({ photoKey: key, ...fields })
      .expect(422);

    expect(Object.keys(body.errors)).toEqual([field]);
    expect(await collectPagedIds(author, `/snaps?authorId=${author.id}`)).toEqual([]);
  });

  it('loses its place when an edit sends null', async () => {
    const snap = await createSnap(author, { placeId: (await createPlace(server)).id });

    const { body } = await author.client.patch(`/snaps/${snap.id}`).send({ placeId: null });

    expect(body.place).toBeNull();
  });
});
