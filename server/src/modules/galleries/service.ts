import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createNotFoundProblem } from '../../http/problem.js';
import type { Curation } from '../curator-actions/service.js';
import { isPostPublic } from '../visibility/conditions.js';
import {
  createEmptyGalleryProblem,
  createGalleryLimitProblem,
  createPostNotPublicProblem,
} from './problems.js';
import { getEditableGallery } from './queries.js';
import { type Gallery, type GalleryInput, type GalleryUpdate, MAX_GALLERY_COUNT } from './schemas.js';

/** Serialises gallery writes, and blocks no reader. */
async function lockGalleries(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('galleries'))`.execute(transaction);
}

async function setGalleryPosts(transaction: Database, galleryId: string, postIds: string[]): Promise<void> {
  const publicPosts = await transaction
    .selectFrom('posts')
    .select('id')
    .where('id', '=', sql<string>`ANY(${postIds}::uuid[])`)
    .where(isPostPublic())
    .forShare()
    .execute();
  const rejectedIds = postIds.filter((id) => !publicPosts.some((post) => post.id === id));
  if (rejectedIds.length > 0) throw createPostNotPublicProblem(rejectedIds);

  await transaction.deleteFrom('galleryPosts').where('galleryId', '=', galleryId).execute();
  await sql`
    INSERT INTO gallery_posts (gallery_id, post_id, position)
    SELECT ${galleryId}, * FROM unnest(${postIds}::uuid[]) WITH ORDINALITY`.execute(transaction);
}

/** Applies `isPublished` if it differs from the gallery's state, and returns the result. */
async function setPublished(
  { transaction, now, recordAction }: Curation,
  id: string,
  isPublished: boolean | undefined,
): Promise<Gallery> {
  const gallery = await getEditableGallery(transaction, id);
  if (isPublished === undefined || isPublished === (gallery.publishedAt !== null)) return gallery;
  if (isPublished && gallery.postCount === 0) throw createEmptyGalleryProblem();

  const publishedAt = isPublished ? now : null;
  await transaction.updateTable('galleries').set({ publishedAt }).where('id', '=', id).execute();
  const type = isPublished ? 'publish_gallery' : 'unpublish_gallery';
  await recordAction({ type, targetType: 'gallery', targetId: id });
  return { ...gallery, publishedAt: publishedAt?.toISOString() ?? null };
}

/** The new gallery comes first. */
export async function createGallery(curation: Curation, input: GalleryInput): Promise<Gallery> {
  const { transaction, recordAction } = curation;
  await lockGalleries(transaction);
  const galleries = await transaction.selectFrom('galleries').select('position').execute();
  if (galleries.length >= MAX_GALLERY_COUNT) throw createGalleryLimitProblem();

  const position = Math.min(0, ...galleries.map((gallery) => gallery.position)) - 1;
  const { id } = await transaction
    .insertInto('galleries')
    .values({ titles: input.titles, descriptions: input.descriptions, position })
    .returning('id')
    .executeTakeFirstOrThrow();
  await setGalleryPosts(transaction, id, input.postIds);
  await recordAction({ type: 'create_gallery', targetType: 'gallery', targetId: id });
  return setPublished(curation, id, input.isPublished);
}

export async function updateGallery(curation: Curation, id: string, update: GalleryUpdate): Promise<Gallery> {
  const { transaction, recordAction } = curation;
  const { titles, descriptions, postIds, isPublished } = update;
  await lockGalleries(transaction);
  const gallery = await transaction
    .selectFrom('galleries')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!gallery) throw createNotFoundProblem('gallery');

  if (titles || descriptions) {
    await transaction.updateTable('galleries').set({ titles, descriptions }).where('id', '=', id).execute();
  }
  if (postIds) await setGalleryPosts(transaction, id, postIds);
  if (titles || descriptions || postIds) {
    await recordAction({ type: 'update_gallery', targetType: 'gallery', targetId: id });
  }
  return setPublished(curation, id, isPublished);
}

export async function deleteGallery({ transaction, recordAction }: Curation, id: string): Promise<void> {
  await lockGalleries(transaction);
  await transaction
    .deleteFrom('galleries')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundProblem('gallery'));
  await recordAction({ type: 'delete_gallery', targetType: 'gallery', targetId: id });
}

export async function reorderGalleries(
  { transaction, recordAction }: Curation,
  galleryIds: string[],
): Promise<void> {
  await lockGalleries(transaction);
  await transaction
    .updateTable('galleries')
    .set({ position: sql`coalesce(array_position(${galleryIds}::uuid[], id), least(position, 0))` })
    .execute();
  await recordAction({ type: 'reorder_galleries', targetType: 'gallery', targetId: null });
}
