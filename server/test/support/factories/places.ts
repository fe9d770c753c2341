import { randomUUID } from 'node:crypto';
import { indexPlaces } from '../../../src/modules/search/indexer.js';
import type { TestServer } from '../server.js';

export const MYEONGDONG = { lat: 37.5636, lng: 126.985 };
export const SHIBUYA = { lat: 35.659, lng: 139.7005 };
export const BERLIN = { lat: 52.52, lng: 13.405 };

/** An indexed baseline place in Myeongdong. `overrides` are `places` columns. */
export async function createPlace(server: TestServer, overrides = {}) {
  const place = await server.database
    .insertInto('places')
    .values({
      providerId: `node/${randomUUID()}`,
      source: 'openstreetmap',
      nameOriginal: '명동교자',
      ...MYEONGDONG,
      regionId: 'KR-11',
      firstSeenAt: '2026-01-01T00:00:00Z',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await indexPlaces(server.database, [place.id]);
  return place;
}
