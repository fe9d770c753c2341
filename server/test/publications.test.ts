import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPhoto } from './support/factories/media.js';
import { createPlace } from './support/factories/places.js';
import { createMember, type Member } from './support/factories/users.js';
import { collectPagedIds } from './support/pagination.js';
import { PUBLICATION_KINDS } from './support/publication-kinds.js';
import { countQueries } from './support/query-count.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

let author: Member;
let reader: Member;
beforeEach(async () => {
  author = await createMember(server);
  reader = await createMember(server);
});

describe.each(PUBLICATION_KINDS)(
  '$table',
  ({ table, create, load, textField, getPhoto, buildPhotoFields, buildPlaceFields }) => {
    const getPath = ({ id }) => `/${table}/${id}`;

    it("are listed newest first across pages, by author, with everyone's in the recent list", async () => {
      const ids = [];
      for (const member of [author, author, reader, author]) {
        server.clock.advance(1000);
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

    it('have their photo files removed when deleted', async () => {
      const content = await create(author);

      await author.client.delete(getPath(content)).expect(204);
      await server.runJobs();

      const fileNames = await readdir(server.config.MEDIA_DIRECTORY, { recursive: true });
      expect(fileNames.filter((name) => name.includes(getPhoto(content).key))).toEqual([]);
    });

    it.each(['likes', 'comments'] as const)(
      'have their %s removed when deleted',
      async (interactionTable) => {
        const content = await create(author);
        await reader.client.put(`${getPath(content)}/like`).expect(200);
        await reader.client
          .post(`${getPath(content)}/comments`)
          .send({ body: 'Nice.' })
          .expect(201);

        await author.client.delete(getPath(content)).expect(204);

        const query = server.database
          .selectFrom(interactionTable)
          .selectAll()
          .where('targetId', '=', content.id);
        expect(await query.execute()).toEqual([]);
      },
    );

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
