import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/clock.js';
import { METRES_PER_DEGREE } from '../src/modules/places/geometry.js';
import {
  addAttendee,
  addRequester,
  cancelMeetup,
  createMeetup,
  getMeetup,
  getTimeInHours,
} from './support/factories/meetups.js';
import { createPlace, MYEONGDONG, SHIBUYA } from './support/factories/places.js';
import { createBlock, createMember } from './support/factories/users.js';
import { collectPagedIds } from './support/pagination.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

beforeEach(async () => {
  await server.database.deleteFrom('meetups').execute();
});

/** At `distanceM` north of Myeongdong. */
async function createMeetupAt(distanceM: number, overrides = {}) {
  const place = await createPlace(server, { lat: MYEONGDONG.lat + distanceM / METRES_PER_DEGREE });
  return createMeetup(server, { placeId: place.id, ...overrides });
}

async function listNearby(query: object = MYEONGDONG, viewer?) {
  const { client } = viewer ?? (await createMember(server));
  return (await client.get('/meetups').query(query).expect(200)).body.items;
}

const getIds = (meetups) => meetups.map(({ id }) => id);

describe('match score', () => {
  it.each([
    { tagIds: ['noodles', 'sushi', 'spicy'], distanceM: 0, hours: 48, expectedScore: 1 },
    { tagIds: ['noodles', 'tea'], distanceM: 5000, hours: 24, expectedScore: 0.125 + 0.225 + 0.2 },
    { tagIds: [], distanceM: 10_000, hours: 48.01, expectedScore: 0.15 + 0.1 },
  ])(
    'is $expectedScore for $tagIds at $distanceM m in $hours h',
    async ({ tagIds, distanceM, hours, expectedScore }) => {
      await createMeetupAt(distanceM, { tagIds, startsAt: getTimeInHours(server, hours) });

      expect((await listNearby())[0].matchScore).toBeCloseTo(expectedScore, 6);
    },
  );

  it('clamps the distance term at 0 beyond 20 km', async () => {
    const meetup = await createMeetup(server, { tagIds: [] });

    const { matchScore } = await getMeetup(await createMember(server, { homeRegionId: 'JP-13' }), meetup);

    expect(matchScore).toBeCloseTo(0.2, 6);
  });

  it('rounds the distance to 0.5 km', async () => {
    await createMeetupAt(1320);

    expect((await listNearby())[0].distanceM).toBe(1500);
  });
});

describe('nearby meetups', () => {
  it('ranks all candidates before paging, and lists ties once', async () => {
    const tiedMeetups = [await createMeetupAt(0), await createMeetupAt(0), await createMeetupAt(0)];
    const worst = await createMeetupAt(100, { tagIds: [] });
    const best = await createMeetupAt(15_000, { tagIds: ['noodles', 'sushi', 'spicy'] });

    const ids = await collectPagedIds(
      await createMember(server),
      `/meetups?lat=${MYEONGDONG.lat}&lng=${MYEONGDONG.lng}`,
    );

    expect(ids).toEqual([best.id, ...getIds(tiedMeetups).sort().reverse(), worst.id]);
  });

  it('skips no meetup that comes within 48 hours between two pages', async () => {
    await createMeetupAt(1000);
    const laterMeetup = await createMeetupAt(0, { startsAt: getTimeInHours(server, 49) });
    const viewer = await createMember(server);
    const { body } = await viewer.client.get('/meetups').query({ ...MYEONGDONG, limit: 1 });

    server.clock.advance(2 * HOUR_MS);

    expect(getIds(await listNearby({ ...MYEONGDONG, cursor: body.nextCursor }, viewer))).toEqual([
      laterMeetup.id,
    ]);
  });

  it('ends at 20 km', async () => {
    const inside = await createMeetupAt(19_990);
    await createMeetupAt(20_010);

    expect(getIds(await listNearby())).toEqual([inside.id]);
  });

  it('reaches across the 180° meridian', async () => {
    const place = await createPlace(server, { lat: -16.8, lng: 179.99 });
    await createMeetup(server, { placeId: place.id });

    expect(await listNearby({ lat: -16.8, lng: -179.99 })).toMatchObject([{ distanceM: 2000 }]);
  });

  it('leaves out full, cancelled, started and blocked meetups', async () => {
    const viewer = await createMember(server);
    const open = await createMeetup(server);
    await addAttendee(server, await createMeetup(server, { seats: 2 }));
    await cancelMeetup(await createMeetup(server));
    await createMeetup(server, { startsAt: getTimeInHours(server, 1) });
    await createBlock(server, (await createMeetup(server)).host, viewer);

    server.clock.advance(HOUR_MS);

    expect(getIds(await listNearby(MYEONGDONG, viewer))).toEqual([open.id]);
  });

  it('uses the home region without a position', async () => {
    const place = await createPlace(server, { ...SHIBUYA, regionId: 'JP-13' });
    const tokyoMeetup = await createMeetup(server, { placeId: place.id });
    await createMeetup(server);

    const meetups = await listNearby({}, await createMember(server, { homeRegionId: 'JP-13' }));

    expect(getIds(meetups)).toEqual([tokyoMeetup.id]);
  });

  it.each([
    ['today', ['2027-01-10']],
    ['tomorrow', ['2027-01-11']],
    ['week', ['2027-01-10', '2027-01-11', '2027-01-16']],
  ])("filters %s by the place's calendar", async (day, expectedDates) => {
    for (const time of ['10T23:30', '11T00:30', '16T23:30', '17T00:30']) {
      await createMeetup(server, { startsAt: `2027-01-${time}:00+09:00` });
    }

    const meetups = await listNearby({ ...MYEONGDONG, day });

    expect(meetups.map(({ localDate }) => localDate).sort()).toEqual(expectedDates);
  });

  it('filters by language', async () => {
    const korean = await createMeetup(server, { language: 'ko' });
    await createMeetup(server, { language: 'en' });

    expect(getIds(await listNearby({ ...MYEONGDONG, language: 'ko' }))).toEqual([korean.id]);
  });

  it.each(['lat=37.5', 'lat=91&lng=0', 'day=never', 'cursor=x'])('refuses the query %s', async (query) => {
    await (await createMember(server)).client.get(`/meetups?${query}`).expect(422);
  });
});

describe("the member's meetups", () => {
  it.each([
    ['upcoming', ['hosted', 'joined', 'requested']],
    ['hosting', ['hosted']],
    ['joined', ['joined']],
    ['requested', ['requested']],
    ['past', ['cancelled', 'done later', 'done']],
  ])('lists the scope %s in order', async (scope, expectedNames) => {
    const member = await createMember(server);
    const createAtHour = (hours, host?) =>
      createMeetup(server, { host, startsAt: getTimeInHours(server, hours) });
    const meetups = {
      done: await createAtHour(1, member),
      'done later': await createAtHour(4, member),
      hosted: await createAtHour(10, member),
      joined: await createAtHour(20),
      requested: await createAtHour(30),
      cancelled: await createAtHour(40, member),
    };
    await addAttendee(server, meetups.joined, member);
    await addRequester(server, meetups.requested, member);
    await cancelMeetup(meetups.cancelled);
    server.clock.advance(7 * HOUR_MS);

    const ids = await collectPagedIds(member, `/me/meetups?scope=${scope}`);

    expect(ids).toEqual(expectedNames.map((name) => meetups[name].id));
  });
});
