import { describe, expect, it } from 'vitest';
import { seedReferenceData } from '../src/seed.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function getAsMember(path: string, language = 'en') {
  const { client } = await createMember(server);
  return client.get(path).set('Accept-Language', language);
}

describe('GET /tags', () => {
  it('lists tags in display order with labels in three languages', async () => {
    const { body } = await getAsMember('/tags');

    expect(body.items[0]).toEqual({
      id: 'noodles',
      kind: 'taste',
      labels: { en: 'Noodles', ko: '면 요리', ja: '麺類' },
    });
  });
});

describe('GET /categories', () => {
  it('lists categories with labels in three languages', async () => {
    const { body } = await getAsMember('/categories');

    expect(body.items).toContainEqual({ id: 'cafe', labels: { en: 'Café', ko: '카페', ja: 'カフェ' } });
  });
});

describe('GET /regions', () => {
  it('returns a matching region with its country and centre', async () => {
    const { body } = await getAsMember('/regions?q=tokyo');

    expect(body.items[0]).toEqual({
      id: 'JP-13',
      countryCode: 'JP',
      names: { en: 'Tokyo', ko: '도쿄', ja: '東京' },
      countryNames: { en: 'Japan', ko: '일본', ja: '日本' },
      lat: 35.681,
      lng: 139.767,
      supportedForDiscovery: true,
    });
  });

  it.each([
    ['ko', 'KR-11'],
    ['ja', 'JP-13'],
  ])('suggests home regions for speakers of %s without a query', async (language, expectedId) => {
    const { body } = await getAsMember('/regions', language);

    expect(body.items[0].id).toBe(expectedId);
  });

  it('continues after the cursor', async () => {
    const { body: firstPage } = await getAsMember('/regions?q=malaysia&limit=10');

    const { body: secondPage } = await getAsMember(
      `/regions?q=malaysia&limit=10&cursor=${firstPage.nextCursor}`,
    );

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(16);
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('GET /regions/lookup', () => {
  it.each([
    ['Seoul', 'lat=37.5665&lng=126.978', true],
    ['Berlin', 'lat=52.52&lng=13.405', false],
  ])('tells whether discovery covers %s', async (name, query, isSupported) => {
    const { body } = await getAsMember(`/regions/lookup?${query}`);

    expect(body).toMatchObject({ names: { en: name }, supportedForDiscovery: isSupported });
  });

  it.each(['lat=&lng=127', 'lat=91&lng=127', 'lat=37'])('refuses %s', async (query) => {
    const response = await getAsMember(`/regions/lookup?${query}`);

    expect(response.status).toBe(422);
  });
});

describe('seedReferenceData', () => {
  it('restores changed labels without adding rows', async () => {
    const selectTags = () => server.database.selectFrom('tags').selectAll().orderBy('id').execute();
    const expectedRows = await selectTags();
    await server.database
      .updateTable('tags')
      .set({ labels: { en: 'old', ko: 'old', ja: 'old' } })
      .execute();

    await seedReferenceData(server.database);

    expect(await selectTags()).toEqual(expectedRows);
  });
});
