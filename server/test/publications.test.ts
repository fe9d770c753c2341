import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { loadSnaps } from '../src/modules/snaps/queries.js';
import { loadStories } from '../src/modules/stories/queries.js';
import { createPhoto } from './support/factories/media.js';
import { BERLIN, createPlace } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createSnap, createStory } from './support/factories/publications.js';
import { createBlock, createMember, type Member } from './support/factories/users.js';
import { collectPagedIds } from './support/pagination.js';
import { countQueries } from './support/query-count.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
let author: Member;
let reader: Member;
beforeEach(async () => {
  author = await createMember(server);
  reader = await createMember(server);
});

const KINDS = [
  {
    table: 'snaps',
    create: createSnap,
    load: loadSnaps,
    textField: 'caption',
    getPhoto: (snap) => snap.photo,
    buildPhotoFields: ({ key }) => ({ photoKey: key }),
    buildPlaceFields: (placeId) => ({ placeId }),
  },
  {
    table: 'stories',
    create: createStory,
    load: loadStories,
    textField: 'title',
    getPhoto: (story) => story.photos[0],
    buildPhotoFields: ({ url }) => ({ body: `![](${url})` }),
    buildPlaceFields: (placeId) => ({ placeIds: [placeId] }),
  },
] as const;

const createHomePost = (visibility: string) =>
  createPost(server, author, { visibility, places: [{ name: 'Home kitchen', ...BERLIN }] });

describe.each(KINDS)(
  '$table',
  ({ table, create, load, textField, getPhoto, buildPhotoFields, buildPlaceFields }) => {
    const getPath = ({ id }) => `/${table}/${id}`;
    const hideContent = ({ id }) =>
      server.database.updateTable(table).set({ hidden: true }).where('id', '=', id).execute();

    /** The distinct statuses of every way to read or react to `content`, with 404 for its absence from the list. */
    async function getAccessStatuses({ client }: Member, content) {
      const responses = await Promise.all([
        client.get(getPath(content)),
        client.get(getPhoto(content).url),
        client.get(getPhoto(content).thumbnailUrl),
        client.get(`${getPath(content)}/comments`),
        client.put(`${getPath(content)}/like`),
        client.post(`${getPath(content)}/comments`).send({ body: 'Nice.' }),
      ]);
      const { body: page } = await client.get(`/${table}`).query({ authorId: author.id });
      return [
        ...new Set([
          ...responses.map(({ ok, status }) => (ok ? 200 : status)),
          page.items.length > 0 ? 200 : 404,
        ]),
      ];
    }

    it('are open to a stranger', async () => {
      expect(await getAccessStatuses(reader, await create(author))).toEqual([200]);
    });

    it('do not exist for a member whom the author blocked', async () => {
      await createBlock(server, author, reader);

      expect(await getAccessStatuses(reader, await create(author))).toEqual([404]);
    });

    it('do not exist for a member who blocked the author', async () => {
      await createBlock(server, reader, author);

      expect(await getAccessStatuses(reader, await create(author))).toEqual([404]);
    });

    it('exist only for the author while under review', async () => {
      const content = await create(author);

      await hideContent(content);

      expect([await getAccessStatuses(author, content), await getAccessStatuses(reader, content)]).toEqual([
        [200],
        [404],
      ]);
    });

    it('need a session', async () => {
      await server.visitor.get(getPath(await create(author))).expect(401);
    });

    it("are listed newest first across pages, by author, with everyone's in the recent list", async () => {
      const ids = [];
      for (const member of [author, author, reader, author]) {
        server.clock.set(new Date(server.clock.now().getTime() + 1000));
        ids.unshift((await create(member)).id);
      }

      expect(await collectPagedIds(reader, `/${table}?authorId=${author.id}`)).toEqual(ids.toSpliced(1, 1));
      expect((await collectPagedIds(reader, `/${table}`)).slice(0, 4)).toEqual(ids);
    });

    it('count likes and comments', async () => {
      const content = await create(author);

      await reader.client.put(`${getPath(content)}/like`);
      await reader.client.post(`${getPath(content)}/comments`).send({ body: 'Nice.' });

      expect((await reader.client.get(getPath(content))).body).toMatchObject({
        likeCount: 1,
        isLiked: true,
        commentCount: 1,
      });
    });

    it('are created once when the same id is sent twice at once', async () => {
      const id = randomUUID();

      await Promise.all([create(author, { id }), create(author, { id })]);

      expect(await collectPagedIds(author, `/${table}?authorId=${author.id}`)).toEqual([id]);
    });

    it("cannot be overwritten by sending another member's id", async () => {
      const { id } = await create(author);

      const input = { id, [textField]: 'Mine now', ...buildPhotoFields(await createPhoto(reader)) };

      await reader.client.post(`/${table}`).send(input).expect(403);
    });

    it('keep the fields that an edit leaves out', async () => {
      const content = await create(author, buildPlaceFields((await createPlace(server)).id));

      const { body } = await author.client
        .patch(getPath(content))
        .send({ [textField]: 'Changed' })
        .expect(200);

      expect(body).toEqual({ ...content, [textField]: 'Changed' });
    });

    it.each(['patch', 'delete'])("refuse another member's %s", async (method) => {
      await reader.client[method](getPath(await create(author)))
        .send({})
        .expect(403);
    });

    it("refuse another member's photo", async () => {
      const content = await create(author);

      const response = await author.client
        .patch(getPath(content))
        .send(buildPhotoFields(await createPhoto(reader)));

      expect(response.body).toMatchObject({ status: 422, code: 'photo_unavailable' });
    });

    it('delete the photo that an edit replaces', async () => {
      const content = await create(author);

      await author.client
        .patch(getPath(content))
        .send(buildPhotoFields(await createPhoto(author)))
        .expect(200);

      await author.client.get(getPhoto(content).url).expect(404);
    });

    it('take their photo files, likes and comments with them when deleted', async () => {
      const content = await create(author);
      await getAccessStatuses(reader, content);

      await author.client.delete(getPath(content)).expect(204);
      await server.runJobs();

      const fileNames = await readdir(server.config.MEDIA_DIRECTORY, { recursive: true });
      expect(fileNames.filter((name) => name.includes(getPhoto(content).key))).toEqual([]);
      for (const interactionTable of ['likes', 'comments'] as const)
        expect(
          await server.database
            .selectFrom(interactionTable)
            .selectAll()
            .where('targetId', '=', content.id)
            .execute(),
        ).toEqual([]);
    });

    it('refuse a privately tapped place', async () => {
      const [placeId] = (await createHomePost('private')).placeIds;

      await author.client
        .patch(getPath(await create(author)))
        .send(buildPlaceFields(placeId))
        .expect(422);
    });

    it('stop showing a tapped place when its last public post becomes private', async () => {
      const post = await createHomePost('public');
      const content = await create(author, buildPlaceFields(post.placeIds[0]));

      await author.client.patch(`/posts/${post.id}`).send({ visibility: 'private' });

      expect(JSON.stringify(content)).toContain(post.placeIds[0]);
      expect((await reader.client.get(getPath(content)).expect(200)).text).not.toContain(post.placeIds[0]);
    });

    it('load in the order of the requested ids', async () => {
      const [first, second, third] = [await create(author), await create(author), await create(author)];
      const ids = [second.id, third.id, first.id];

      expect((await load(server.database, reader.id, ids)).map(({ id }) => id)).toEqual(ids);
    });

    it('load by id in as many queries for five as for one', async () => {
      const ids = [];
      for (let count = 0; count < 5; count++)
        ids.push((await create(author, buildPlaceFields((await createPlace(server)).id))).id);
      // The first load stores the places' translations.
      await load(server.database, reader.id, ids);

      const singleQueryCount = await countQueries(server, (database) => load(database, reader.id, [ids[0]]));

      expect(await countQueries(server, (database) => load(database, reader.id, ids))).toBe(singleQueryCount);
    });
  },
);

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

describe('a story', () => {
  it("has the photos of its body in order, once each, and no other server's", async () => {
    const [first, second] = [await createPhoto(author), await createPhoto(author)];
    const body = `![](${second.url}) ![x](https://example.com/media/abc) ![Soup](${first.url}) ![](${second.url})`;

    expect((await createStory(author, { body })).photos).toEqual([second, first]);
  });

  it('has a plain-text excerpt', async () => {
    const body =
      '## Lunch\n\n![](https://example.com/a.jpg)\n\n- **Cold** noodles at [the market](https://example.com)\n> 5 stars';

    expect((await createStory(author, { body })).excerpt).toBe('Lunch Cold noodles at the market 5 stars');
  });

  it('takes a body of 10,000 four-byte code points', async () => {
    const body = '🍜'.repeat(10_000);

    expect((await createStory(author, { body })).body).toBe(body);
  });

  it.each([
    ['a blank title', 'title', '  '],
    ['10,001 characters', 'body', 'a'.repeat(10_001)],
    ['21 photos', 'body', Array.from({ length: 21 }, (_, index) => `![](/media/key${index})`).join('\n')],
  ])('is refused with %s', async (_name, field, value) => {
    const { body } = await author.client
      .post('/stories')
      .send({ title: 'Title', body: 'Body', [field]: value })
      .expect(422);

    expect(Object.keys(body.errors)).toEqual([field]);
  });
});
