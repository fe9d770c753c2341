import { sql } from 'kysely';
import type { Database } from '../../../src/database/connection.js';

/** Inserts public posts with SQL, each at a place of its own. */
export async function insertPosts(database: Database, authorId: string, postCount: number) {
  await sql`
    WITH items AS (SELECT gen_random_uuid() AS id, index FROM generate_series(1, ${postCount}) AS index),
      new_places AS (
        INSERT INTO places (id, provider_id, source, name_original, lat, lng, region_id, first_seen_at, post_count, rating_sum)
        SELECT id, 'node/' || id, 'openstreetmap', '국수집 ' || index, 37 + random(), 127 + random(), 'KR-41', now(), 1, 4 FROM items
      )
    INSERT INTO posts (id, author_id, dishes, rating, body, tag_ids, visit_date, visibility, created_at, updated_at)
    SELECT id, ${authorId}, '{Kalguksu}', 4, 'Post ' || index, '{}', '2027-01-09', 'public', now(), now() FROM items`.execute(
    database,
  );
  await sql`
    INSERT INTO post_places SELECT id, id, 0, created_at FROM posts WHERE author_id = ${authorId}`.execute(
    database,
  );
}
