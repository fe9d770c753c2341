import { type InferResult, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import {
  type ChronologicalPageQuery,
  createPage,
  getChronologicalKeys,
  type Page,
} from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { loadPosts } from '../posts/queries.js';
import type { Post } from '../posts/schemas.js';
import { isPostVisible } from '../visibility/conditions.js';
import type { Collection, CollectionDetail } from './schemas.js';

const COVER_COUNT = 3;

/** A post that becomes invisible keeps its row, and shows again if its author restores it. */
export function selectOwnCollections(database: Database, ownerId: string) {
  return database
    .selectFrom('collections')
    .selectAll()
    .select(
      sql<string[]>`ARRAY(
        SELECT post_id FROM collection_posts JOIN posts ON posts.id = collection_posts.post_id
        WHERE collection_id = collections.id AND ${isPostVisible(ownerId)} ORDER BY position DESC
      )`.as('postIds'),
    )
    .where('ownerId', '=', ownerId);
}

type CollectionRow = InferResult<ReturnType<typeof selectOwnCollections>>[number];

function mapCollection(row: CollectionRow, posts: Post[]): Collection {
  return {
    id: row.id,
    ownerId: row.ownerId,
    title: row.title,
    postIds: row.postIds,
    tagIds: row.tagIds,
    covers: row.postIds
      .slice(0, COVER_COUNT)
      .flatMap((postId) => posts.find(({ id }) => id === postId) ?? [])
      .map(({ photos, places }) => ({ photo: photos[0] ?? null, categoryIds: places[0]?.categoryIds ?? [] })),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getCollection(
  database: Database,
  ownerId: string,
  id: string,
): Promise<CollectionDetail> {
  const row = await selectOwnCollections(database, ownerId).where('id', '=', id).executeTakeFirst();
  if (!row) throw createNotFoundProblem('collection');
  const posts = await loadPosts(database, ownerId, row.postIds);
  return { ...mapCollection(row, posts), posts };
}

/** Newest first. */
export async function listCollections(
  database: Database,
  ownerId: string,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<Collection>> {
  let query = selectOwnCollections(database, ownerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(created_at, id) < (${sql.join(cursor)})`);

  const { items: rows, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  const coverPosts = await loadPosts(
    database,
    ownerId,
    rows.flatMap(({ postIds }) => postIds.slice(0, COVER_COUNT)),
  );
  return { items: rows.map((row) => mapCollection(row, coverPosts)), nextCursor };
}
