import { sql } from 'kysely';
import { splitIntoBatches } from '../../batches.js';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { defineScheduledJob } from '../../jobs/job.js';
import { refreshTranslationRequests } from '../places/name-translations.js';
import { DIET_IDS } from '../places/schemas.js';
import { indexPlaces } from '../search/indexer.js';
import { isAmongAvailableUsers, isPostPublic, isPublic } from '../visibility/conditions.js';

const SAVE_WINDOW_MS = 7 * DAY_MS;
const MAX_DISHES_PER_PLACE = 30;
/** Dishes and diets come from this many of the newest public posts, which bounds the cost of a write. */
const SAMPLE_POST_COUNT = 100;
const DECAY_BATCH_SIZE = 200;

const publicPostsAtPlace = sql`
  post_places JOIN posts ON posts.id = post_places.post_id
  AND post_places.place_id = places.id AND ${isPostPublic()}`;

function selectSaveCount(now: Date) {
  return sql<number>`(
    SELECT count(DISTINCT posts.author_id) FROM ${publicPostsAtPlace}
    WHERE post_places.created_at > ${addMilliseconds(now, -SAVE_WINDOW_MS)}
  )`;
}

/** Waits for other writers, so that the next statement counts their posts. The order prevents deadlocks. */
async function lockPlaces(transaction: Database, placeIds: string[]): Promise<void> {
  await transaction
    .selectFrom('places')
    .select('id')
    .where('id', 'in', placeIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Recomputes everything that places derive from public posts. Call it last in any transaction that
 * creates, edits, hides or deletes a post, with the post's places from before and after the change.
 */
export async function refreshPlaceStatistics(
  transaction: Database,
  placeIds: string[],
  now: Date,
): Promise<void> {
  if (placeIds.length === 0) return;
  await lockPlaces(transaction, placeIds);
  await sql`
    UPDATE places SET
      (post_count, rating_sum) = (
        SELECT count(*), coalesce(sum(rating), 0) FROM visits
        WHERE place_id = places.id AND ${isPublic('visits')} AND ${isAmongAvailableUsers(null, 'visits.authorId')}
      ),
      save_count_7d = ${selectSaveCount(now)},
      (post_dishes, post_diets) = (
        WITH sample AS (
          SELECT posts.dishes, posts.tag_ids FROM ${publicPostsAtPlace}
          -- A post with several places does not say which of them served a dish.
          WHERE NOT EXISTS (SELECT FROM post_places AS other WHERE post_id = posts.id AND place_id <> places.id)
          ORDER BY post_places.created_at DESC LIMIT ${SAMPLE_POST_COUNT}
        )
        SELECT
          ARRAY(
            SELECT dish FROM sample, unnest(dishes) AS dish
            GROUP BY dish ORDER BY count(*) DESC, dish LIMIT ${MAX_DISHES_PER_PLACE}
          ),
          ARRAY(SELECT DISTINCT tag_id FROM sample, unnest(tag_ids) AS tag_id WHERE tag_id = ANY(${DIET_IDS}))
      ),
      -- A tapped place is New from the moment that it becomes public.
      first_seen_at = CASE
        WHEN source = 'user' AND post_count = 0 AND EXISTS (SELECT FROM ${publicPostsAtPlace}) THEN ${now}
        ELSE first_seen_at
      END
    WHERE id = ANY(${placeIds}::uuid[])`.execute(transaction);
  await indexPlaces(transaction, [...new Set(placeIds)]);
  await refreshTranslationRequests(transaction, placeIds);
}

/** Removes posts from `saveCount7d` as they leave its window. */
export const decaySaveCountsJob = defineScheduledJob(
  'decay_save_counts',
  '0 * * * *',
  async ({ database, clock }) => {
    const saveCount = selectSaveCount(clock.now());
    const staleRows = await database
      .selectFrom('places')
      .select('id')
      .where('saveCount7d', '>', 0)
      .where('saveCount7d', '<>', saveCount)
      .execute();

    const staleIds = staleRows.map(({ id }) => id);
    for (const placeIds of splitIntoBatches(staleIds, DECAY_BATCH_SIZE)) {
      await database.transaction().execute(async (transaction) => {
        await lockPlaces(transaction, placeIds);
        await transaction
          .updateTable('places')
          .set({ saveCount7d: saveCount })
          .where('id', 'in', placeIds)
          .execute();
      });
    }
  },
);
