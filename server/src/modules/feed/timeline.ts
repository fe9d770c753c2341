import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import {
  type ChronologicalPageQuery,
  createPage,
  getChronologicalKeys,
  type Page,
} from '../../http/pagination.js';
import { type FeedEntry, isEntryVisible, loadFeedItems } from './items.js';
import type { FeedItem } from './schemas.js';

interface TimelineSource {
  /** A query with one column of distinct user ids. */
  authorIds: RawBuilder<unknown>;
  /** Limits the timeline to one kind of content. */
  type?: FeedEntry['type'] | undefined;
}

/**
 * What a set of authors shared, newest first. Private and hidden content is left out even for its author.
 * A page can only hold entries of the `limit + 1` authors who shared most recently, so the query reads one
 * entry per author to find those, and more only from them.
 */
export async function listTimeline(
  database: Database,
  viewerId: string,
  { authorIds, type }: TimelineSource,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<FeedItem>> {
  const selectNewestEntries = (authors: RawBuilder<unknown>, countPerAuthor: number) => sql`
    SELECT entry.* FROM (${authors}) AS author (id), LATERAL (
      SELECT author_id, id, type, created_at FROM feed_entries
      WHERE author_id = author.id AND visibility <> 'private' AND NOT hidden AND ${isEntryVisible(viewerId)}
        ${type ? sql`AND type = ${type}` : sql``}
        ${cursor ? sql`AND (created_at, id) < (${sql.join(cursor)})` : sql``}
      ORDER BY created_at DESC, id DESC LIMIT ${countPerAuthor}
    ) AS entry
    ORDER BY entry.created_at DESC, entry.id DESC LIMIT ${limit + 1}`;

  const recentAuthorIds = sql`SELECT author_id FROM (${selectNewestEntries(authorIds, 1)}) AS latest`;
  const { rows } = await sql<FeedEntry & { createdAt: Date }>`
    ${selectNewestEntries(recentAuthorIds, limit + 1)}`.execute(database);
  const { items, nextCursor } = createPage(rows, limit, getChronologicalKeys);
  return { items: await loadFeedItems(database, viewerId, items), nextCursor };
}

/** The authors of the Following feed: the viewer, those whom the viewer follows, and the viewer's crew mates. */
export function selectFollowingAuthorIds(viewerId: string): RawBuilder<unknown> {
  return sql`
    SELECT ${viewerId}::uuid
    UNION SELECT followee_id FROM follows WHERE follower_id = ${viewerId} AND state = 'accepted'
    UNION SELECT mates.user_id FROM crew_members AS own JOIN crew_members AS mates USING (crew_id)
    WHERE own.user_id = ${viewerId} AND own.state = 'active' AND mates.state = 'active'`;
}
