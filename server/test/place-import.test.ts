import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { mapSourceRecord } from '../src/modules/place-import/place-record.js';
import { seedPlaces } from '../src/modules/place-import/seed.js';
import { applyRecords, runImportTransaction } from '../src/modules/place-import/service.js';
import { MYEONGDONG, SHIBUYA } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createMember, type Member } from './support/factories/users.js';
import {
  buildFeature,
  deleteAllPlaces,
  formatLines,
  importFeatures,
  importFile,
  listPlaceRows,
} from './support/place-files.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
const first = buildFeature('node/1', { name: '첫째식당' });
const second = buildFeature('node/2', { name: '둘째식당' });
let member: Member;

beforeEach(async () => {
  await deleteAllPlaces(server);
  member = await createMember(server);
});

async function listNames(path: string, query) {
  const { body } = await member.client
    .get(path)
    .query({ ...MYEONGDONG, ...query })
    .expect(200);
  return body.items.map((place) => place.nameOriginal);
}

const listNewNames = (position = {}) => listNames('/places/nearby', { filter: 'new', ...position });
const listClosedIds = async () =>
  (await listPlaceRows(server)).filter((row) => row.isClosed).map((row) => row.providerId);

describe('baseline and additions', () => {
  it('does not list the first import of an area as new', async () => {
    await importFeatures(server, [first]);
    expect(await listNewNames()).toEqual([]);
  });

  it('lists an addition by a later import as new', async () => {
    await importFeatures(server, [first]);
    await importFeatures(server, [first, second]);
    expect(await listNewNames()).toEqual(['둘째식당']);
  });

  it('does not renew an addition when it is imported again', async () => {
    await importFeatures(server, [first]);
    await importFeatures(server, [first, second]);
    server.clock.advance(31 * DAY_MS);
    member = await createMember(server);
    await importFeatures(server, [first, second]);
    expect(await listNewNames()).toEqual([]);
  });

  it('treats a later import of another area as its baseline', async () => {
    await importFeatures(server, [first]);
    await importFeatures(server, [buildFeature('node/3', { name: '一蘭' }, SHIBUYA)]);
    expect(await listNewNames(SHIBUYA)).toEqual([]);
  });

  it('treats both the seed places and the first import after them as baseline', async () => {
    await seedPlaces(server.database, server.clock.now());
    await importFeatures(server, [first]);
    expect(await listNewNames()).toEqual([]);
  });
});

describe('a re-import', () => {
  const modelTranslation = { nameTranslations: { en: 'First Diner' }, translationOrigins: { en: 'model' } };

  async function importAndTranslate() {
    await importFeatures(server, [first]);
    return server.database
      .updateTable('places')
      .set(modelTranslation)
      .returning('id')
      .executeTakeFirstOrThrow();
  }

  it('keeps the id and the cached translations of an updated place', async () => {
    const { id } = await importAndTranslate();
    await importFeatures(server, [buildFeature('node/1', { name: '첫째식당', branch: '본점' })]);
    expect(await listPlaceRows(server)).toMatchObject([{ id, branch: '본점', ...modelTranslation }]);
  });

  it('replaces a cached translation with one from the source', async () => {
    await importAndTranslate();
    await importFeatures(server, [buildFeature('node/1', { name: '첫째식당', 'name:en': 'Cheotjjae' })]);
    expect(await listPlaceRows(server)).toMatchObject([{ nameTranslations: { en: 'Cheotjjae' } }]);
  });

  it('drops the cached translations of a renamed place', async () => {
    await importAndTranslate();
    await importFeatures(server, [buildFeature('node/1', { name: '새이름' })]);
    expect((await listPlaceRows(server))[0].nameTranslations).toEqual({});
  });

  it('does not block a post at an unchanged place while it runs', async () => {
    const { id } = await importAndTranslate();
    const record = mapSourceRecord({ providerId: first.id, tags: first.properties, ...MYEONGDONG });
    const post = await runImportTransaction(server.database, async (transaction) => {
      await applyRecords(transaction, [record], { now: server.clock.now() });
      return createPost(server, member, { places: [{ placeId: id }] });
    });
    expect(post.places).toMatchObject([{ id, postCount: 1 }]);
  });

  it('keeps the dishes of public posts searchable', async () => {
    const { id } = await importAndTranslate();
    await createPost(server, member, { places: [{ placeId: id }], dishes: ['냉면'] });
    await importFeatures(server, [first]);
    expect(await listNames('/places/search', { q: 'naengmyeon' })).toEqual(['첫째식당']);
  });
});

describe('closing missing places', () => {
  beforeEach(async () => {
    await importFeatures(server, [first, second]);
  });

  it('closes nothing unless asked', async () => {
    await importFeatures(server, [first]);
    expect(await listClosedIds()).toEqual([]);
  });

  it('removes a missing place from search', async () => {
    await importFeatures(server, [first], { closeMissingIn: 'KR' });
    expect(await listNames('/places/search', { q: '째식당' })).toEqual(['첫째식당']);
  });

  it('keeps the posts of a closed place', async () => {
    const [, { id: placeId }] = await listPlaceRows(server);
    const post = await createPost(server, member, { places: [{ placeId }] });
    await importFeatures(server, [first], { closeMissingIn: 'KR-11' });
    const { body } = await member.client.get(`/posts/${post.id}`).expect(200);
    expect(body.places).toMatchObject([{ id: placeId, isClosed: true }]);
  });

  it('leaves other countries and other sources open', async () => {
    await importFeatures(server, [
      buildFeature('node/3', { name: '一蘭' }, SHIBUYA),
      buildFeature('semas/1', { name: '셋째' }),
    ]);
    await importFeatures(server, [first], { closeMissingIn: 'KR' });
    expect(await listClosedIds()).toEqual(['node/2']);
  });

  it('reopens a place that returns', async () => {
    await importFeatures(server, [first], { closeMissingIn: 'KR' });
    await importFeatures(server, [first, second]);
    expect(await listClosedIds()).toEqual([]);
  });

  it('does not close a place whose row is invalid', async () => {
    await importFeatures(server, [first, { ...second, geometry: null }], { closeMissingIn: 'KR' });
    expect(await listClosedIds()).toEqual([]);
  });

  it('refuses a file that is cut off inside a row', async () => {
    const result = importFile(server, 'geojsonl', formatLines([first, second]).slice(0, -9), {
      closeMissingIn: 'KR',
    });
    await expect(result).rejects.toThrow('an invalid row has no id');
    expect(await listClosedIds()).toEqual([]);
  });

  it('refuses an unknown area', async () => {
    await expect(importFeatures(server, [first], { closeMissingIn: 'KOREA' })).rejects.toThrow(
      '"KOREA" is not',
    );
  });
});

describe('seed places', () => {
  const record = buildFeature('semas/1', { name: '명동교자 본점' }, { lat: 37.5629, lng: 126.9859 });
  const loadSeedPlaces = () => seedPlaces(server.database, server.clock.now());
  const listKyojaRows = async () =>
    (await listPlaceRows(server)).filter((row) => row.nameOriginal.startsWith('명동교자'));
  const mergedColumns = {
    providerId: 'semas/1',
    isApproximate: false,
    lat: 37.5629,
    cuisines: ['korean', 'kalguksu', 'dumpling'],
    categoryIds: ['noodles', 'dumplings', 'korean'],
    nameTranslations: { en: 'Myeongdong Kyoja' },
  };

  it('marks a seed place as approximate', async () => {
    await loadSeedPlaces();
    expect(await listKyojaRows()).toMatchObject([{ source: 'seed', isApproximate: true }]);
  });

  it('keeps its id, translations and categories when the real record arrives', async () => {
    await loadSeedPlaces();
    const [{ id }] = await listKyojaRows();
    await importFeatures(server, [record]);
    expect(await listKyojaRows()).toMatchObject([{ id, ...mergedColumns }]);
  });

  it('merges into a real record that came first', async () => {
    await importFeatures(server, [record]);
    const [{ id }] = await listKyojaRows();
    await loadSeedPlaces();
    expect(await listKyojaRows()).toMatchObject([{ id, ...mergedColumns }]);
  });

  it('keeps its name as a translation when the record is named in another language', async () => {
    await loadSeedPlaces();
    const tags = { name: 'Myeongdong Kyoja' };
    await importFeatures(server, [buildFeature('node/1', tags, { lat: 37.5629, lng: 126.9859 })]);
    const row = (await listPlaceRows(server)).find(({ providerId }) => providerId === 'node/1');
    expect(row.nameTranslations.ko).toBe('명동교자');
  });

  it('changes nothing when seeding and importing are repeated after a merge', async () => {
    await loadSeedPlaces();
    await importFeatures(server, [record]);
    const rows = await listPlaceRows(server);
    await loadSeedPlaces();
    await importFeatures(server, [record]);
    expect(await listPlaceRows(server)).toEqual(rows);
  });

  it('does not merge with a namesake across town', async () => {
    await loadSeedPlaces();
    await importFeatures(server, [
      buildFeature('semas/2', { name: '명동교자' }, { lat: 37.531, lng: 126.991 }),
    ]);
    expect(await listKyojaRows()).toHaveLength(2);
  });
});
