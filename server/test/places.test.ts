import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { computeDistanceM } from '../src/modules/places/geometry.js';
import { BERLIN, createPlace, MYEONGDONG } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createMember, type Member } from './support/factories/users.js';
import { deleteAllPlaces } from './support/place-files.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
const JUNG_GU = { en: 'Jung-gu', ko: '중구', ja: '中区' };
let member: Member;

beforeEach(async () => {
  await deleteAllPlaces(server);
  member = await createMember(server);
});

const moveNorth = (distanceM: number) => ({ lat: MYEONGDONG.lat + distanceM / 111_195 });
const getDaysAgo = (dayCount: number) => new Date(server.clock.now().getTime() - dayCount * DAY_MS);

async function listNearbyNames(query = {}) {
  const response = await member.client
    .get('/places/nearby')
    .query({ ...MYEONGDONG, ...query })
    .expect(200);
  return response.body.items.map((place) => place.nameOriginal);
}

async function listAllPages(query) {
  const places = [];
  for (let cursor; cursor !== null;) {
    const { body } = await member.client
      .get('/places/nearby')
      .query({ ...MYEONGDONG, ...query, cursor })
      .expect(200);
    places.push(...body.items);
    cursor = body.nextCursor;
  }
  return places;
}

async function postAtTappedPlace(visibility: string) {
  const post = await createPost(server, member, { places: [{ name: 'Home', ...MYEONGDONG }], visibility });
  return post.places[0];
}

describe('GET /places/:id', () => {
  it('returns each stored column in its own field', async () => {
    const fields = {
      providerId: 'semas/1',
      source: 'semas',
      nameTranslations: { en: 'Myeongdong Kyoja', ja: '明洞餃子' },
      branch: '본점',
      isApproximate: true,
      address: '명동10길 29',
      categoryIds: ['noodles'],
      website: 'https://example.com/',
      openingHours: 'Mo-Su 10:30-21:00',
      isClosed: false,
      firstSeenAt: '2025-12-31T23:59:58.007Z',
      postCount: 4,
      saveCount7d: 3,
    };
    const { id } = await createPlace(server, { ...fields, ratingSum: 18 });
    const { body } = await member.client.get(`/places/${id}`).expect(200);
    expect(body).toMatchObject({
      ...fields,
      ...MYEONGDONG,
      id,
      nameOriginal: '명동교자',
      averageRating: 4.5,
    });
  });

  it('returns the region and district in every language', async () => {
    const { id } = await createPlace(server, { district: JUNG_GU });
    const { body } = await member.client.get(`/places/${id}`).expect(200);
    expect(body).toMatchObject({
      district: JUNG_GU,
      region: { id: 'KR-11', countryCode: 'KR', names: { en: 'Seoul', ko: '서울', ja: 'ソウル' } },
    });
  });

  it('gives the distance from a position', async () => {
    const { id } = await createPlace(server, moveNorth(250));
    const { body } = await member.client.get(`/places/${id}`).query(MYEONGDONG);
    expect(body.distanceM).toBe(250);
  });

  it('names the source of each diet', async () => {
    const { id } = await createPlace(server, { diets: ['halal'], postDiets: ['halal', 'vegan'] });
    const { body } = await member.client.get(`/places/${id}`);
    expect(body.diets).toEqual([
      { id: 'vegan', source: 'members' },
      { id: 'halal', source: 'data' },
    ]);
  });

  it('labels known cuisines and leaves out the others', async () => {
    const { id } = await createPlace(server, { cuisines: ['ramen', 'regional'] });
    const { body } = await member.client.get(`/places/${id}`);
    expect(body.cuisines).toEqual([{ id: 'ramen', labels: { en: 'Ramen', ko: '라멘', ja: 'ラーメン' } }]);
  });

  it("answers for another user's private tapped place as for a missing one", async () => {
    const place = await postAtTappedPlace('private');
    const stranger = await createMember(server);
    const hidden = await stranger.client.get(`/places/${place.id}`).expect(404);
    const missing = await stranger.client.get(`/places/${randomUUID()}`).expect(404);
    expect(hidden.body).toEqual(missing.body);
  });
});

describe('GET /places/nearby', () => {
  it('limits the nearby filter to 3 km, nearest first', async () => {
    await createPlace(server, { nameOriginal: 'Far', ...moveNorth(2990) });
    await createPlace(server, { nameOriginal: 'Near', ...moveNorth(100) });
    await createPlace(server, { nameOriginal: 'Outside', ...moveNorth(3010) });
    expect(await listNearbyNames({ filter: 'nearby', radius: 10_000 })).toEqual(['Near', 'Far']);
  });

  it('lists once a shop that two sources have', async () => {
    await createPlace(server, { nameOriginal: '바나프레소', source: 'openstreetmap', ...moveNorth(10) });
    await createPlace(server, { nameOriginal: '바나프레소명동점', source: 'semas', ...moveNorth(20) });
    expect(await listNearbyNames()).toEqual(['바나프레소']);
  });

  it('lists the places within 50 m of a tapped point', async () => {
    await createPlace(server, { nameOriginal: 'Inside', ...moveNorth(49) });
    await createPlace(server, { nameOriginal: 'Outside', ...moveNorth(51) });
    expect(await listNearbyNames({ radius: 50 })).toEqual(['Inside']);
  });

  it('lists as new only places first seen within 30 days', async () => {
    await createPlace(server, { nameOriginal: 'New', firstSeenAt: getDaysAgo(29) });
    await createPlace(server, { nameOriginal: 'Old', firstSeenAt: getDaysAgo(31) });
    expect(await listNearbyNames({ filter: 'new' })).toEqual(['New']);
  });

  it('orders popular places by saves across pages, and leaves out those with none', async () => {
    await createPlace(server, { nameOriginal: 'Unsaved' });
    await createPlace(server, { nameOriginal: 'Second', saveCount7d: 1 });
    await createPlace(server, { nameOriginal: 'First', saveCount7d: 5, ...moveNorth(900) });
    const places = await listAllPages({ filter: 'popular', limit: 1 });
    expect(places.map((place) => place.nameOriginal)).toEqual(['First', 'Second']);
  });

  it('lists nothing for a filter outside discovery regions', async () => {
    await createPlace(server, { ...BERLIN, regionId: 'DE-BE' });
    expect(await listNearbyNames({ ...BERLIN, filter: 'nearby' })).toEqual([]);
  });

  it('lists places outside discovery regions when there is no filter', async () => {
    await createPlace(server, { nameOriginal: 'Imbiss', ...BERLIN, regionId: 'DE-BE' });
    expect(await listNearbyNames(BERLIN)).toEqual(['Imbiss']);
  });

  it('leaves out a closed place', async () => {
    await createPlace(server, { isClosed: true });
    expect(await listNearbyNames()).toEqual([]);
  });

  it.each([
    ['private', []],
    ['public', ['Home']],
  ])('with a %s post, lists its tapped place as %j', async (visibility, names) => {
    await postAtTappedPlace(visibility);
    expect(await listNearbyNames()).toEqual(names);
  });

  it.each([179.99, -179.99])('finds a place across the 180° meridian from longitude %d', async (lng) => {
    await createPlace(server, { lat: -16.8, lng: -lng });
    const { body } = await member.client.get('/places/nearby').query({ lat: -16.8, lng });
    expect(body.items.map((place) => place.distanceM)).toEqual([2129]);
  });

  it('pages through many shops at one point without a gap or repeat', async () => {
    for (let index = 0; index < 70; index++) await createPlace(server);
    const ids = (await listAllPages({ limit: 9 })).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([70, 70]);
  });

  it('pages through scattered places in order of distance', async () => {
    const offset = fc.integer({ min: -4000, max: 4000 }).map((value) => value / 10_000);
    const places = [];
    for (const [north, east] of fc.sample(fc.tuple(offset, offset), {
      seed: 1,
      numRuns: 90,
      unbiased: true,
    })) {
      places.push(await createPlace(server, { lat: MYEONGDONG.lat + north, lng: MYEONGDONG.lng + east }));
    }
    const expectedDistances = places
      .map((place) => Math.round(computeDistanceM(MYEONGDONG, place)))
      .filter((distanceM) => distanceM <= 40_000)
      .sort((first, second) => first - second);
    const listed = await listAllPages({ limit: 7, radius: 40_000 });
    expect(listed.map((place) => place.distanceM)).toEqual(expectedDistances);
  });

  it('has no next page after a last page that is full', async () => {
    for (let index = 0; index < 2; index++) await createPlace(server);
    const { body } = await member.client.get('/places/nearby').query({ ...MYEONGDONG, limit: 2 });
    expect([body.items.length, body.nextCursor]).toEqual([2, null]);
  });

  it('answers at the pole', async () => {
    expect(await listNearbyNames({ lat: 90, lng: 180, radius: 50_000 })).toEqual([]);
  });

  it.each([{ lat: '' }, { lat: 91 }, { radius: 0 }, { radius: 50_001 }, { filter: 'best' }, { cursor: 'x' }])(
    'refuses %j',
    async (query) => {
      await member.client
        .get('/places/nearby')
        .query({ ...MYEONGDONG, ...query })
        .expect(422);
    },
  );
});

describe('reverse geocoding', () => {
  it('gives a tapped place its region and the district of its neighbours', async () => {
    await createPlace(server, { district: JUNG_GU, ...moveNorth(200) });
    expect(await postAtTappedPlace('private')).toMatchObject({ regionId: 'KR-11', district: JUNG_GU });
  });

  it('gives only the region where no indexed place is close', async () => {
    await createPlace(server, { district: JUNG_GU, ...moveNorth(5000) });
    const { body } = await member.client.get('/places/reverse-geocode').query(MYEONGDONG).expect(200);
    expect(body).toMatchObject({ region: { id: 'KR-11' }, district: null });
  });
});
