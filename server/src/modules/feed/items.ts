import type { Expression, SqlBool } from 'kysely';
import type { Database } from '../../database/connection.js';
import { computeJaccard } from '../matching/jaccard.js';
import { loadPosts } from '../posts/queries.js';
import { loadSnaps } from '../snaps/queries.js';
import { loadStories } from '../stories/queries.js';
import { isContentVisible } from '../visibility/conditions.js';
import type { FeedItem } from './schemas.js';

export type FeedEntry = Pick<FeedItem, 'id' | 'type'> & { authorId: string };

/** For a query on `feed_entries`. */
export function isEntryVisible(viewerId: string): Expression<SqlBool> {
  return isContentVisible(viewerId, {
    author: 'feedEntries.authorId',
    hidden: 'feedEntries.hidden',
    visibility: 'feedEntries.visibility',
  });
}

async function loadTasteMatches(
  database: Database,
  viewerId: string,
  authorIds: string[],
): Promise<Map<string, number>> {
  const users = await database
    .selectFrom('users')
    .select(['id', 'tasteTags'])
    .where('id', 'in', [viewerId, ...authorIds])
    .execute();
  const viewerTags = users.find(({ id }) => id === viewerId)?.tasteTags ?? [];
  return new Map(users.map(({ id, tasteTags }) => [id, computeJaccard(tasteTags, viewerTags)]));
}

/** The content of those `entries` that the viewer may see, in their order and in a fixed number of queries. */
export async function loadFeedItems(
  database: Database,
  viewerId: string,
  entries: FeedEntry[],
): Promise<FeedItem[]> {
  const getIds = (type: FeedEntry['type']) =>
    entries.filter((entry) => entry.type === type).map(({ id }) => id);
  const [posts, snaps, stories, tasteMatches] = await Promise.all([
    loadPosts(database, viewerId, getIds('post')),
    loadSnaps(database, viewerId, getIds('snap')),
    loadStories(database, viewerId, getIds('story')),
    loadTasteMatches(
      database,
      viewerId,
      entries.map(({ authorId }) => authorId),
    ),
  ]);
  const contents = [
    ...posts.map((post) => ({ id: post.id, type: 'post' as const, post })),
    ...snaps.map((snap) => ({ id: snap.id, type: 'snap' as const, snap })),
    ...stories.map((story) => ({ id: story.id, type: 'story' as const, story })),
  ];
  return entries.flatMap(({ id, type, authorId }) => {
    const content = contents.find((candidate) => candidate.id === id && candidate.type === type);
    return content ? { ...content, tasteMatch: tasteMatches.get(authorId) ?? 0 } : [];
  });
}
