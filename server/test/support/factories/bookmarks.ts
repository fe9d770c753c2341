import { sql } from 'kysely';
import { insertBookmarks } from '../../../src/modules/bookmarks/service.js';
import type { TestServer } from '../server.js';
import type { Member } from './users.js';

/** Each is at a new place that has an address. */
export async function createManyBookmarks(server: TestServer, member: Member, bookmarkCount: number) {
  const { rows } = await sql<{ placeId: string }>`
    INSERT INTO places (provider_id, source, name_original, address, lat, lng, region_id, first_seen_at)
    SELECT gen_random_uuid(), 'imported', '명동 국수집', '서울특별시 중구 명동10길 29', 37, 127, 'KR-11', now()
    FROM generate_series(1, ${bookmarkCount})
    RETURNING id AS place_id`.execute(server.database);
  await server.database
    .transaction()
    .execute((transaction) => insertBookmarks(transaction, member.id, rows, server.clock.now()));
}
