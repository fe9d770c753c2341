import { sql } from 'kysely';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage, type Page } from '../../http/pagination.js';
import { isUnsuspended } from '../visibility/conditions.js';
import { type FeedEntry, isEntryVisible, loadFeedItems } from './items.js';
import { type Candidate, rankCandidates } from './ranking.js';
import type { DiscoverQuery, FeedItem } from './schemas.js';

const CANDIDATE_COUNT = 5000;

/** Counts commenters other than the author, so that no member can raise an entry by commenting repeatedly. */
async function findCandidates(database: Database): Promise<Candidate[]> {
  const { rows } = await sql<Candidate>`
    SELECT entry.id, entry.author_id, entry.created_at, counts.like_count, (
      SELECT count(DISTINCT comments.author_id) FROM comments
      WHERE counts.comment_count > 0 AND target_id = entry.id AND NOT comments.hidden
        AND comments.author_id <> entry.author_id AND ${isUnsuspended('comments.authorId')}
    ) AS commenter_count
    FROM (
      SELECT * FROM feed_entries WHERE visibility = 'public' AND NOT hidden
      ORDER BY created_at DESC LIMIT ${CANDIDATE_COUNT}
    ) AS entry, LATERAL (
      SELECT like_count, comment_count FROM posts WHERE entry.type = 'post' AND id = entry.id
      UNION ALL SELECT like_count, comment_count FROM snaps WHERE entry.type = 'snap' AND id = entry.id
      UNION ALL SELECT like_count, comment_count FROM stories WHERE entry.type = 'story' AND id = entry.id
    ) AS counts`.execute(database);
  return rows;
}

/** Returns the key of the current minute's ranking, which the first reader of that minute computes. */
async function ensureRanking({ database, clock }: Dependencies): Promise<Date> {
  const now = clock.now();
  const rankedAt = addMilliseconds(now, -(now.getTime() % MINUTE_MS));
  const findRanking = (executor: Database) =>
    executor
      .selectFrom('discoverRankings')
      .select('rankedAt')
      .where('rankedAt', '=', rankedAt)
      .executeTakeFirst();
  if (await findRanking(database)) return rankedAt;

  await runTransaction(database, async (transaction) => {
    // Concurrent readers wait for one computation instead of repeating it.
    await sql`LOCK TABLE discover_rankings IN SHARE ROW EXCLUSIVE MODE`.execute(transaction);
    if (await findRanking(transaction)) return;
    const entryIds = rankCandidates(await findCandidates(transaction), now);
    await transaction.insertInto('discoverRankings').values({ rankedAt, entryIds }).execute();
    await transaction
      .deleteFrom('discoverRankings')
      .where('rankedAt', '<', addMilliseconds(now, -DAY_MS))
      .execute();
  });
  return rankedAt;
}

/** A cursor older than a day ends the list. */
export async function listDiscoverFeed(
  dependencies: Dependencies,
  viewerId: string,
  { cursor, limit }: DiscoverQuery,
): Promise<Page<FeedItem>> {
  const [rankedAt, lastPosition] = cursor ?? [await ensureRanking(dependencies), 0];
  const { rows } = await sql<FeedEntry & { position: number }>`
    SELECT entry.*, ranked.position
    FROM unnest((SELECT entry_ids FROM discover_rankings WHERE ranked_at = ${rankedAt}))
      WITH ORDINALITY AS ranked (id, position),
    LATERAL (
      SELECT id, type, author_id FROM feed_entries
      WHERE id = ranked.id AND visibility = 'public' AND NOT hidden AND ${isEntryVisible(viewerId)} LIMIT 1
    ) AS entry
    WHERE ranked.position > ${lastPosition}
    ORDER BY ranked.position LIMIT ${limit + 1}`.execute(dependencies.database);
  const { items, nextCursor } = createPage(rows, limit, ({ position }) => [rankedAt, position]);
  return { items: await loadFeedItems(dependencies.database, viewerId, items), nextCursor };
}
