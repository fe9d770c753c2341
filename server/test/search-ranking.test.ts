import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { reindexAllPlaces } from '../src/modules/search/indexer.js';
import { searchPlaces } from '../src/modules/search/service.js';
import { builtInTranslator } from '../src/modules/translation/index.js';
import { BERLIN, MYEONGDONG, SHIBUYA } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createMember, type Member } from './support/factories/users.js';
import { buildFeature, deleteAllPlaces, importFeatures, listPlaceRows } from './support/place-files.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
let member: Member;

beforeEach(async () => {
  await deleteAllPlaces(server);
  member = await createMember(server);
});

/** `count` shops in a row, 1 m apart, north of `position`. */
function buildShops(name: string, count: number, position = MYEONGDONG) {
  return Array.from({ length: count }, (_, index) =>
    buildFeature(
      `node/${name}-${index}`,
      { name: `${name} ${index}` },
      { ...position, lat: position.lat + index * 1e-5 },
    ),
  );
}

async function search(query) {
  return (
    await member.client
      .get('/places/search')
      .query({ ...MYEONGDONG, ...query })
      .expect(200)
  ).body;
}

describe('ranking', () => {
  it('puts an exact name far away above many partial matches nearby', async () => {
    await importFeatures(server, [
      ...buildShops('Golden Dragon Express', 160),
      buildFeature('node/1', { name: 'Golden Dragon' }, SHIBUYA),
    ]);
    expect((await search({ q: 'golden dragon' })).items[0].nameOriginal).toBe('Golden Dragon');
  });

  it('puts a branch nearby above the exact name far away', async () => {
    await importFeatures(server, [
      buildFeature('node/1', { name: '하동관' }, SHIBUYA),
      buildFeature('node/2', { name: '하동관명동점' }),
    ]);
    expect((await search({ q: '하동관' })).items[0].nameOriginal).toBe('하동관명동점');
  });

  it('promotes only one far-away exact name for a short query', async () => {
    const namesakes = [1, 2, 3].map((id) =>
      buildFeature(`node/${id}`, { name: '스타' }, { lat: 37.6, lng: 127.1 }),
    );
    await importFeatures(server, [...namesakes, buildFeature('node/4', { name: '스타벅스' })]);
    expect((await search({ q: '스타' })).items[1].nameOriginal).toBe('스타벅스');
  });

  it('puts a local shop with a generic word above a far-away name of the same sound', async () => {
    await importFeatures(server, [
      buildFeature('node/1', { name: '블루바틀' }),
      buildFeature('node/2', { name: 'Blue Bottle Coffee' }, { ...SHIBUYA, lat: SHIBUYA.lat + 0.02 }),
    ]);
    expect((await search({ q: 'ブルーボトル', ...SHIBUYA })).items[0].nameOriginal).toBe(
      'Blue Bottle Coffee',
    );
  });

  it('puts a local shop with a dish before its name above the exact name far away', async () => {
    await importFeatures(server, [
      buildFeature('node/1', { name: '二郎' }, { lat: 34.7, lng: 135.5 }),
      buildFeature('node/2', { name: 'ラーメン二郎' }, SHIBUYA),
    ]);
    expect((await search({ q: '二郎', ...SHIBUYA })).items[0].nameOriginal).toBe('ラーメン二郎');
  });

  it('orders the branches of a chain by distance when only one has the translation', async () => {
    await importFeatures(server, [
      buildFeature('node/1', { name: '一蘭', 'name:ko': '이치란' }, { ...SHIBUYA, lat: SHIBUYA.lat + 0.01 }),
      buildFeature('node/2', { name: '一蘭', 'name:en': 'Ichiran' }, SHIBUYA),
    ]);
    expect((await search({ q: '이치란', ...SHIBUYA })).items[0].providerId).toBe('node/2');
  });

  it('finds the nearest shop when more match nearby than one search reads', async () => {
    await importFeatures(server, buildShops('Ramen', 1000));
    const { items } = await search({ q: 'ramen', lat: MYEONGDONG.lat + 0.01 });
    expect(items[0].nameOriginal).toBe('Ramen 999');
  });

  it('finds an open shop beyond many closed ones', async () => {
    await importFeatures(server, buildShops('Ramen', 100));
    await server.database
      .updateTable('places')
      .set({ isClosed: true })
      .where('nameOriginal', '<>', 'Ramen 99')
      .execute();
    expect((await search({ q: 'ramen' })).items.map((place) => place.nameOriginal)).toEqual(['Ramen 99']);
  });

  it('lists another shop of a dish before the third branch of a chain', async () => {
    const branches = ['명동', '회현', '시청'].map((branch) =>
      buildFeature(branch, { name: `본죽비빔밥${branch}` }),
    );
    const position = { ...MYEONGDONG, lat: MYEONGDONG.lat + 0.002 };
    await importFeatures(server, [...branches, buildFeature('node/4', { name: '고궁비빔밥' }, position)]);
    expect((await search({ q: 'bibimbap' })).items[2].nameOriginal).toBe('고궁비빔밥');
  });

  it('counts the spellings of an ampersand as one chain', async () => {
    const branches = ['본죽&비빔밥서울', '본죽앤비빔밥명동', '본죽엔비빔밥충무로'].map((name) =>
      buildFeature(name, { name }),
    );
    const position = { ...MYEONGDONG, lat: MYEONGDONG.lat + 0.002 };
    await importFeatures(server, [...branches, buildFeature('node/4', { name: '고궁비빔밥' }, position)]);
    expect((await search({ q: 'bibimbap' })).items[2].nameOriginal).toBe('고궁비빔밥');
  });

  it.each(['old town', '올드타운'])('finds for %s the local shop that joins the words', async (q) => {
    await importFeatures(server, [
      buildFeature('node/1', { name: '올드타운' }),
      buildFeature('node/2', { name: 'OldTown White Coffee' }, BERLIN),
    ]);
    expect((await search({ q, ...BERLIN })).items[0].nameOriginal).toBe('OldTown White Coffee');
  });

  it('prefers the dish nearby to a far-away shop named like its description', async () => {
    await importFeatures(server, [
      buildFeature('node/1', { name: 'Jiggly' }, SHIBUYA),
      buildFeature('node/2', { name: 'Happy Pancake' }),
    ]);
    expect((await search({ q: 'jiggly pancakes' })).items[0].nameOriginal).toBe('Happy Pancake');
  });

  it('answers a generic word with places nearby, not with a far-away namesake', async () => {
    await importFeatures(server, [
      buildFeature('node/1', { name: 'レストラン' }, SHIBUYA),
      buildFeature('node/2', { name: '하동관' }),
    ]);
    expect((await search({ q: 'レストラン' })).items).toMatchObject([{ nameOriginal: '하동관' }]);
  });

  it('does not correct an English word to a dish that sounds like it', async () => {
    await importFeatures(server, [buildFeature('node/1', { name: 'Lontong House' })]);
    expect((await search({ q: 'london' })).interpretation.correctedQuery).toBeNull();
  });

  it('finds the nearest country when more far-away places match than one search reads', async () => {
    const bangkok = { lat: 13.744, lng: 100.533 };
    await importFeatures(server, [
      ...buildShops('Ramen South', 1600, bangkok),
      ...buildShops('Ramen North', 5),
    ]);
    expect((await search({ q: 'ramen', ...BERLIN })).items[0].nameOriginal).toMatch('Ramen North');
  });

  it('finds a place across the 180° meridian first', async () => {
    await importFeatures(server, [
      ...buildShops('Ramen West', 110, { lat: -16.8, lng: 179.96 }),
      buildFeature('node/1', { name: 'Ramen East' }, { lat: -16.8, lng: -179.999 }),
    ]);
    expect((await search({ q: 'ramen', lat: -16.8, lng: 179.999 })).items[0].nameOriginal).toBe('Ramen East');
  });

  it('pages through the results in order, without a gap or repeat', async () => {
    const shops = buildShops('Ramen', 25);
    await importFeatures(server, shops);
    const names = [];
    for (let cursor; cursor !== null;) {
      const page = await search({ q: 'ramen', limit: 10, cursor });
      names.push(...page.items.map((place) => place.nameOriginal));
      cursor = page.nextCursor;
    }
    expect(names).toEqual(shops.map(({ properties }) => properties.name));
  });
});

describe('a shop in two sources', () => {
  const osmRecord = buildFeature('node/1', { name: '바나프레소' });
  const listProviderIds = async () =>
    (await search({ q: '바나프레소' })).items.map((place) => place.providerId).sort();

  it('is listed once', async () => {
    await importFeatures(server, [osmRecord, buildFeature('semas/1', { name: '바나프레소명동점' })]);
    expect(await listProviderIds()).toEqual(['node/1']);
  });

  it('is listed by the record that has posts', async () => {
    await importFeatures(server, [osmRecord, buildFeature('semas/1', { name: '바나프레소' })]);
    const [, semasRow] = await listPlaceRows(server);
    await createPost(server, member, { places: [{ placeId: semasRow.id }], visibility: 'public' });
    expect(await listProviderIds()).toEqual(['semas/1']);
  });

  it('does not hide a branch in the next street', async () => {
    const position = { ...MYEONGDONG, lat: MYEONGDONG.lat + 0.001 };
    await importFeatures(server, [osmRecord, buildFeature('semas/1', { name: '바나프레소' }, position)]);
    expect(await listProviderIds()).toEqual(['node/1', 'semas/1']);
  });
});

describe('reindexing', () => {
  it('restores the documents of every place', async () => {
    await importFeatures(server, buildShops('Ramen', 3));
    await server.database.deleteFrom('placeSearchDocuments').execute();
    await reindexAllPlaces(server.database, () => undefined);
    expect((await search({ q: 'ramen' })).items).toHaveLength(3);
  });
});

describe('a model', () => {
  const FREE_FORM_QUERY = 'something chilled and slurpable';

  async function searchWithModel(q: string, parseQuery) {
    await importFeatures(server, [buildFeature('node/1', { name: '오장동냉면' })]);
    const translator = { ...builtInTranslator, parseQuery };
    const { items } = await searchPlaces(
      { ...server.dependencies, translator },
      { q, ...MYEONGDONG, limit: 20 },
    );
    return items.map((place) => place.nameOriginal);
  }

  it('turns a free-form query into dishes', async () => {
    const parsedQuery = { dishWords: ['soba', 'naengmyeon'], area: null, diet: null, nameWords: [] };
    expect(await searchWithModel(FREE_FORM_QUERY, async () => parsedQuery)).toEqual(['오장동냉면']);
  });

  it('is not asked about a query that the glossary parses', async () => {
    const parseQuery = () => Promise.reject(new Error('Unexpected call'));
    expect(await searchWithModel('cold noodles near me', parseQuery)).toEqual(['오장동냉면']);
  });

  it('leaves the result by rules when it fails', async () => {
    expect(await searchWithModel(`naengmyeon or ${FREE_FORM_QUERY}`, async () => null)).toEqual([
      '오장동냉면',
    ]);
  });
});

describe('input', () => {
  it.each([{ q: '' }, { q: 'a'.repeat(201) }, { q: 'a\0' }, { q: 'a', lat: 1 }, { q: 'a', cursor: 'x' }])(
    'refuses %j',
    async (query) => {
      await member.client.get('/places/search').query(query).expect(422);
    },
  );

  it.each(['%', '🍜', "' | !(", 'a:* & b\\', '\u0301'])('finds nothing for %j', async (q) => {
    await importFeatures(server, [buildFeature('node/1', { name: '하동관' })]);
    expect((await search({ q })).items).toEqual([]);
  });

  it('answers any mix of scripts, terms and symbols from any position', async () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 3 }),
      fc.constantFrom(
        ' ',
        "'",
        '\\',
        'ㅁ',
        'ㅏ',
        'ㄳ',
        'ー',
        '゙',
        '명동',
        '渋谷',
        'の',
        'halal',
        'ramen',
        'dong',
        '1',
        '𠮷',
        'ำ',
      ),
    );
    const query = fc.record({
      q: fc
        .array(fragment, { minLength: 1, maxLength: 6 })
        .map((parts) => parts.join(''))
        .filter((q) => q.trim() !== ''),
      lat: fc.constantFrom(-90, 37.5, 90),
      lng: fc.constantFrom(-180, 127, 180),
    });
    await fc.assert(
      fc.asyncProperty(query, async (parameters) => void (await search(parameters))),
      { seed: 1, numRuns: 300 },
    );
  });
});
