import { beforeEach, expect, it } from 'vitest';
import { buildLabels, createCurator } from './support/factories/curation.js';
import { MYEONGDONG, SHIBUYA } from './support/factories/places.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

beforeEach(() => server.database.deleteFrom('festivals').execute());

function buildInput(overrides = {}) {
  return {
    names: buildLabels('Oyster Days'),
    description: buildLabels('Oysters by the harbour.'),
    categoryId: 'seafood',
    address: '',
    ...MYEONGDONG,
    startDate: '2027-12-28',
    endDate: '2028-02-01',
    ...overrides,
  };
}

async function sendFestival(overrides = {}) {
  return (await createCurator(server)).client.post('/curator/festivals').send(buildInput(overrides));
}

async function createFestival(overrides = {}) {
  const response = await sendFestival(overrides);
  expect(response.status).toBe(201);
  return response.body;
}

async function fetchAsMember(path, query = {}) {
  return (await (await createMember(server)).client.get(path).query(query).expect(200)).body;
}

const listIds = async (query = {}) => (await fetchAsMember('/festivals', query)).items.map(({ id }) => id);

it.each([
  ['2027-11', 0],
  ['2027-12', 1],
  ['2028-01', 1],
  ['2028-02', 1],
  ['2028-03', 0],
  ['2027-01', 0],
])('lists a festival from 2027-12-28 to 2028-02-01 in %s: %i', async (month, expectedCount) => {
  await createFestival();

  expect(await listIds({ month })).toHaveLength(expectedCount);
});

it('filters by the region of the position', async () => {
  await createFestival();
  const festival = await createFestival(SHIBUYA);

  expect(await listIds({ regionId: 'JP-13' })).toEqual([festival.id]);
});

it('offers only regions with a festival that has not ended', async () => {
  await createFestival({ startDate: '2026-05-01', endDate: '2026-05-02' });
  await createFestival(SHIBUYA);

  expect((await fetchAsMember('/festival-regions')).items).toMatchObject([{ id: 'JP-13' }]);
});

it.each([
  ['2027-12-27T14:59:00Z', 'upcoming'],
  ['2027-12-27T15:00:00Z', 'ongoing'],
  ['2028-02-01T14:59:00Z', 'ongoing'],
  ['2028-02-01T15:00:00Z', 'ended'],
])('at %s a Seoul festival is %s', async (time, status) => {
  const { id } = await createFestival();

  server.clock.set(new Date(time));

  expect(await fetchAsMember(`/festivals/${id}`)).toMatchObject({ status, startDate: '2027-12-28' });
});

it('stops listing a festival when its last day ends locally', async () => {
  await createFestival();

  server.clock.set(new Date('2028-02-01T15:00:00Z'));

  expect(await listIds()).toEqual([]);
});

it('pages by start date', async () => {
  const laterFestival = await createFestival();
  await createFestival({ startDate: '2027-12-01' });

  const { nextCursor } = await fetchAsMember('/festivals', { limit: 1 });

  expect(await listIds({ cursor: nextCursor })).toEqual([laterFestival.id]);
});

it('moves an edited festival to its new region', async () => {
  const { id } = await createFestival();
  const curator = await createCurator(server);

  await curator.client.put(`/curator/festivals/${id}`).send(buildInput(SHIBUYA)).expect(200);

  expect((await fetchAsMember(`/festivals/${id}`)).regionId).toBe('JP-13');
});

it.each([
  ['endDate', { endDate: '2027-12-27' }],
  ['names.en', { names: { en: ' ', ko: '굴 축제', ja: '' } }],
  ['categoryId', { categoryId: 'unknown' }],
])('refuses an invalid %s', async (field, overrides) => {
  const response = await sendFestival(overrides);

  expect(Object.keys(response.body.errors)).toEqual([field]);
});
