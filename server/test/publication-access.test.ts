import { beforeEach, describe, expect, it } from 'vitest';
import { BERLIN } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createBlock, createMember, type Member } from './support/factories/users.js';
import { PUBLICATION_KINDS } from './support/publication-kinds.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

let author: Member;
let reader: Member;
beforeEach(async () => {
  author = await createMember(server);
  reader = await createMember(server);
});

const createHomePost = (visibility: string) =>
  createPost(server, author, { visibility, places: [{ name: 'Home kitchen', ...BERLIN }] });

describe.each(PUBLICATION_KINDS)('$table', ({ table, create, getPhoto, buildPlaceFields }) => {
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
});
