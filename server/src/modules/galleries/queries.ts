import { type InferResult, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import {
  type ChronologicalPageQuery,
  createPage,
  getChronologicalKeys,
  type Page,
} from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { mapPhoto } from '../media/mapper.js';
import { loadPosts } from '../posts/queries.js';
import type { Post } from '../posts/schemas.js';
import { isPostPublic, isPostVisible } from '../visibility/conditions.js';
import type { Gallery, GallerySummary } from './schemas.js';

function selectGalleries(database: Database, viewerId: string | null) {
  const visiblePosts = sql`gallery_posts JOIN posts ON posts.id = gallery_posts.post_id
    AND gallery_posts.gallery_id = galleries.id AND ${isPostPublic()} AND ${isPostVisible(viewerId)}`;
  return database
    .selectFrom('galleries')
    .selectAll()
    .select([
      sql<string[]>`ARRAY(SELECT posts.id FROM ${visiblePosts} ORDER BY gallery_posts.position)`.as(
        'postIds',
      ),
      sql<Parameters<typeof mapPhoto>[0] | null>`(
        SELECT to_json(media) FROM ${visiblePosts}
        JOIN media_attachments ON target_id = posts.id AND target_type = 'post'
        JOIN media ON media.key = media_key
        ORDER BY gallery_posts.position, media_attachments.position LIMIT 1
      )`.as('coverPhoto'),
    ])
    .orderBy('position')
    .orderBy('id');
}

type GalleryRow = InferResult<ReturnType<typeof selectGalleries>>[number];

function mapGallerySummary(row: GalleryRow): GallerySummary {
  return {
    id: row.id,
    titles: row.titles,
    descriptions: row.descriptions,
    postCount: row.postIds.length,
    coverPhoto: row.coverPhoto && mapPhoto(row.coverPhoto),
    publishedAt: row.publishedAt?.toISOString() ?? null,
  };
}

async function loadGallery(database: Database, viewerId: string | null, row?: GalleryRow): Promise<Gallery> {
  if (!row) throw createNotFoundProblem('gallery');
  return {
    ...mapGallerySummary(row),
    postIds: row.postIds,
    posts: await loadPosts(database, viewerId, row.postIds),
  };
}

/** A gallery with no post that the viewer may see is left out. */
export async function listPublishedGalleries(
  database: Database,
  viewerId: string,
): Promise<Page<GallerySummary>> {
  const rows = await selectGalleries(database, viewerId).where('publishedAt', 'is not', null).execute();
  return { items: rows.filter(({ postIds }) => postIds.length > 0).map(mapGallerySummary), nextCursor: null };
}

export async function getPublishedGallery(
  database: Database,
  viewerId: string,
  id: string,
): Promise<Gallery> {
  const query = selectGalleries(database, viewerId).where('id', '=', id).where('publishedAt', 'is not', null);
  return loadGallery(database, viewerId, await query.executeTakeFirst());
}

export async function listEditableGalleries(database: Database): Promise<Page<GallerySummary>> {
  return {
    items: (await selectGalleries(database, null).execute()).map(mapGallerySummary),
    nextCursor: null,
  };
}

/** Ignores the curator's own blocks, so that saving an edit drops no post. */
export async function getEditableGallery(database: Database, id: string): Promise<Gallery> {
  return loadGallery(
    database,
    null,
    await selectGalleries(database, null).where('id', '=', id).executeTakeFirst(),
  );
}

/** Public posts, newest first. */
export async function listGalleryCandidates(
  database: Database,
  viewerId: string,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<Post>> {
  let query = database
    .selectFrom('feedEntries as entry')
    .innerJoin('posts', 'posts.id', 'entry.id')
    .select(['entry.id', 'entry.createdAt'])
    .where(sql<boolean>`entry.type = 'post' AND entry.visibility = 'public' AND NOT entry.hidden`)
    .where(isPostVisible(viewerId))
    .orderBy('entry.createdAt', 'desc')
    .orderBy('entry.id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(entry.created_at, entry.id) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  const ids = items.map(({ id }) => id);
  return { items: await loadPosts(database, viewerId, ids), nextCursor };
}
