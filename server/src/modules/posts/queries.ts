import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { executePrepared } from '../../database/prepared.js';
import { getSyncEpoch } from '../../database/sync-epoch.js';
import {
  type ChronologicalPageQuery,
  createPage,
  encodeCursor,
  getChronologicalKeys,
  type Page,
} from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { loadPlaces } from '../places/repository.js';
import { isPostPublic } from '../visibility/conditions.js';
import { mapPost } from './mapper.js';
import { findVisiblePlaceIds } from './post-places.js';
import { findRevisions, type PostRow, selectVisiblePosts } from './repository.js';
import type { DiaryQuery, Post, PostChanges, PostChangesQuery } from './schemas.js';

/** Loads the places of all rows in one query. */
export async function mapPostRows(database: Database, rows: PostRow[]): Promise<Post[]> {
  const placesById = await loadPlaces(database, [...new Set(rows.flatMap(({ placeIds }) => placeIds))]);
  return rows.map((row) => mapPost(row, placesById));
}

/** Those of `ids` that the viewer may see, in the order of `ids`. */
export async function loadPosts(database: Database, viewerId: string | null, ids: string[]): Promise<Post[]> {
  if (ids.length === 0) return [];
  const query = selectVisiblePosts(database, viewerId)
    .where('posts.id', '=', sql<string>`ANY(${ids}::uuid[])`)
    .orderBy(sql`array_position(${ids}::uuid[], posts.id)`);
  return mapPostRows(database, await executePrepared(database, query));
}

export async function getPost(database: Database, viewerId: string, postId: string): Promise<Post> {
  const [post] = await loadPosts(database, viewerId, [postId]);
  if (!post) throw createNotFoundProblem('post');
  return post;
}

/** Those of the author's posts that the viewer may see, latest visit first. */
export async function listAuthorPosts(
  database: Database,
  viewerId: string,
  authorId: string,
  { cursor, limit }: DiaryQuery,
): Promise<Page<Post>> {
  let query = selectVisiblePosts(database, viewerId)
    .where('authorId', '=', authorId)
    .orderBy('visitDate', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(visit_date, created_at, id) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [
    row.visitDate,
    row.createdAt,
    row.id,
  ]);
  return { items: await mapPostRows(database, items), nextCursor };
}

/** The public posts at a place, newest first. */
export async function listPlacePosts(
  database: Database,
  viewerId: string,
  placeId: string,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<Post>> {
  const visibleIds = await findVisiblePlaceIds(database, viewerId, [placeId]);
  if (!visibleIds.has(placeId)) throw createNotFoundProblem('place');

  let query = selectVisiblePosts(database, viewerId)
    .innerJoin('postPlaces as visit', 'visit.postId', 'posts.id')
    .where('visit.placeId', '=', placeId)
    .where(isPostPublic())
    .orderBy('visit.createdAt', 'desc')
    .orderBy('visit.postId', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(visit.created_at, visit.post_id) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  return { items: await mapPostRows(database, items), nextCursor };
}

/** What changed among the viewer's own posts since a sync token, which holds the last revision received and its epoch. */
export async function listPostChanges(
  database: Database,
  viewerId: string,
  { since, limit }: PostChangesQuery,
): Promise<PostChanges> {
  const epoch = await getSyncEpoch(database);
  const isReset = since !== undefined && since[1] !== epoch;
  const lastRevision = since && !isReset ? since[0] : 0;
  const rows = await findRevisions(database, viewerId, lastRevision, limit + 1);
  const changes = rows.slice(0, limit);
  const getIds = (isDeleted: boolean) =>
    changes.filter((row) => row.isDeleted === isDeleted).map(({ id }) => id);
  return {
    isReset,
    items: await loadPosts(database, viewerId, getIds(false)),
    deletedIds: getIds(true),
    syncToken: encodeCursor([changes.at(-1)?.revision ?? lastRevision, epoch]),
    hasMore: rows.length > limit,
  };
}
