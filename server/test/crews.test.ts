import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listCrews } from '../src/modules/crews/queries.js';
import {
  addMember,
  createCrew,
  CREW_INPUT,
  fetchBody,
  fetchItems,
  joinCrew,
} from './support/factories/crews.js';
import { createPost } from './support/factories/posts.js';
import { createBlock, createFollow, createMember } from './support/factories/users.js';
import { collectPagedIds } from './support/pagination.js';
import { countQueries } from './support/query-count.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const getIds = (items) => items.map(({ id }) => id);
const searchCrewIds = async (viewer, text) =>
  getIds(await fetchItems(viewer, `/crews?q=${encodeURIComponent(text)}`));

describe('creating and editing', () => {
  it('makes the creator the owner and only member', async () => {
    expect(await createCrew(server)).toMatchObject({ isOwner: true, viewerState: 'active', memberCount: 1 });
  });

  it.each([
    ['name', { name: '가'.repeat(41) }],
    ['name', { name: ' ' }],
    ['tagIds', { tagIds: ['unknown'] }],
    ['regionId', { regionId: 'XX-99' }],
  ])('refuses an invalid %s', async (field, overrides) => {
    const member = await createMember(server);

    const response = await member.client
      .post('/crews')
      .send({ ...CREW_INPUT, ...overrides })
      .expect(422);

    expect(response.body.errors).toHaveProperty(field);
  });

  it('keeps the fields that an edit omits', async () => {
    const crew = await createCrew(server);

    const response = await crew.owner.client.patch(crew.path).send({ name: 'Renamed' });

    expect(response.body).toMatchObject({ ...CREW_INPUT, name: 'Renamed' });
  });

  it('names the chat after the crew', async () => {
    const crew = await createCrew(server);

    expect((await fetchBody(crew.owner, `/chats/${crew.chatId}`)).subject).toEqual({
      type: 'crew',
      id: crew.id,
      name: crew.name,
    });
  });
});

describe('browsing', () => {
  it('ranks by taste and distance, rescaled', async () => {
    const viewer = await createMember(server, { tasteTags: ['curry', 'tea', 'wine'], homeRegionId: 'TH-10' });
    const near = await createCrew(server, { tagIds: ['pizza'], regionId: 'TH-10' });
    const best = await createCrew(server, { tagIds: ['curry', 'tea', 'wine'], regionId: 'TH-10' });
    const far = await createCrew(server, { tagIds: ['curry', 'tea', 'wine'], regionId: 'JP-13' });

    const crews = await fetchItems(viewer, '/crews?limit=3');

    expect(crews.map(({ id, matchScore }) => [id, matchScore])).toEqual([
      [best.id, expect.closeTo(1)],
      [far.id, expect.closeTo(0.625)],
      [near.id, expect.closeTo(0.375)],
    ]);
  });

  it('pages through equal scores without a gap or a repeat', async () => {
    const crews = await Promise.all([1, 2, 3, 4, 5].map(() => createCrew(server, { name: 'Paged' })));

    const ids = await collectPagedIds(await createMember(server), '/crews?q=paged');

    expect(ids.toSorted()).toEqual(getIds(crews).toSorted());
  });

  it.each([
    ['을지로 노포 탐험대', '노포'],
    ['東京ラーメン部', 'らーめん'],
    ['Café Crawlers', 'CAFE'],
  ])('finds %s by %s', async (name, text) => {
    const crew = await createCrew(server, { name });

    expect(await searchCrewIds(await createMember(server), text)).toEqual([crew.id]);
  });

  it('finds a crew by its new name', async () => {
    const crew = await createCrew(server);
    await crew.owner.client.patch(crew.path).send({ name: 'Hotpot Society' });

    expect(await searchCrewIds(crew.owner, 'society')).toEqual([crew.id]);
  });

  it("lists a joined crew among the member's own instead", async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);

    expect(getIds(await fetchItems(member, '/me/crews'))).toEqual([crew.id]);
    expect(getIds(await fetchItems(member, '/crews?limit=100'))).not.toContain(crew.id);
  });

  it('reads a page in two queries', async () => {
    const { owner } = await createCrew(server);

    expect(await countQueries(server, (database) => listCrews(database, owner.id, { limit: 100 }))).toBe(2);
  });

  it('shows a non-member no member and no chat', async () => {
    const crew = await createCrew(server);

    expect(await fetchBody(await createMember(server), crew.path)).toMatchObject({
      chatId: null,
      memberPreview: [],
    });
  });

  it('refuses someone whom the owner has blocked', async () => {
    const crew = await createCrew(server);
    const stranger = await createMember(server);
    await createBlock(server, crew.owner, stranger);

    expect((await joinCrew(stranger, crew)).status).toBe(404);
  });

  it('hides a crew from non-members after three reports', async () => {
    const crew = await createCrew(server);
    for (let index = 0; index < 3; index++) {
      const reporter = await createMember(server);
      await reporter.client.post('/reports').send({ targetType: 'crew', targetId: crew.id }).expect(201);
    }

    await (await createMember(server)).client.get(crew.path).expect(404);
    expect((await fetchBody(crew.owner, crew.path)).hidden).toBe(true);
  });
});

describe('the feed', () => {
  it("does not widen a post's visibility", async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    const publicPost = await createPost(server, crew.owner);
    await createPost(server, crew.owner, { visibility: 'followers' });
    await createPost(server, crew.owner, { visibility: 'private' });

    expect(getIds(await fetchItems(member, `${crew.path}/feed`))).toEqual([publicPost.id]);
  });

  it('shows a followers-only post to a member who follows its author', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    await createFollow(server, member, crew.owner);
    const post = await createPost(server, crew.owner, { visibility: 'followers' });

    expect(getIds(await fetchItems(member, `${crew.path}/feed`))).toEqual([post.id]);
  });

  it("adds crew mates' posts to the Following feed", async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    const post = await createPost(server, crew.owner);

    expect(getIds(await fetchItems(member, '/feed/following'))).toEqual([post.id]);
  });
});

describe('the invitation page', () => {
  it('offers a visitor a link into the app', async () => {
    const crew = await createCrew(server);

    const page = await server.visitor.get(`/invite/${crew.id}`).query({ lang: 'ko' }).expect(200);

    expect(page.text).toContain(`href="platepin://invite/${crew.id}">Platepin에서 열기`);
  });

  it('is the same for a crew and for an unknown id', async () => {
    const crew = await createCrew(server);
    const unknownId = randomUUID();

    const crewPage = await server.visitor.get(`/invite/${crew.id}`).expect(200);
    const unknownPage = await server.visitor.get(`/invite/${unknownId}`).expect(200);

    expect(crewPage.text.replace(crew.id, unknownId)).toBe(unknownPage.text);
  });
});
