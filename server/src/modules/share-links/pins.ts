/** A map's pins: one per place where the owner has a public post. `openShareLink` has checked the owner. */
import { type InferResult, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createPage, type Page } from '../../http/pagination.js';
import { selectPhotos } from '../media/attachments.js';
import { mapPhoto } from '../media/mapper.js';
import { loadPlaces } from '../places/repository.js';
import { isPublic } from '../visibility/conditions.js';
import type { OpenLink } from './access.js';
import { mapSharedPhoto } from './mapper.js';
import type { SharedContentQuery, SharedPin } from './schemas.js';

export function selectPublicVisits(database: Database, { ownerId }: OpenLink) {
  return database.selectFrom('visits').where('visits.authorId', '=', ownerId).where(isPublic('visits'));
}

/** Each place's latest post, latest first. It walks the diary index, so a page does not read the whole map. */
function selectPins(database: Database, link: OpenLink) {
  const visitsAtPlace = selectPublicVisits(database, link).where(
    sql<boolean>`visits.place_id = post_places.place_id`,
  );
  const laterVisits = visitsAtPlace
    .innerJoin('posts as later', 'later.id', 'visits.postId')
    .select('later.id')
    .where(sql<boolean>`visits.post_id <> posts.id`)
    .where(
      sql<boolean>`(later.visit_date, later.created_at, later.id) > (posts.visit_date, posts.created_at, posts.id)`,
    );
  return database
    .selectFrom('posts')
    .innerJoin('postPlaces', 'postPlaces.postId', 'posts.id')
    .select(['postId', 'placeId', 'position', 'dishes', 'rating', 'visitDate', 'posts.createdAt'])
    .select([
      sql<number>`${visitsAtPlace.select(({ fn }) => fn.countAll().as('count'))}`.as('visitCount'),
      selectPhotos('post', 'posts.id').as('photos'),
    ])
    .where('posts.authorId', '=', link.ownerId)
    .where(isPublic('posts'))
    .where(({ not, exists }) => not(exists(laterVisits)))
    .orderBy('visitDate', 'desc')
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc')
    .orderBy('position');
}

type PinRow = InferResult<ReturnType<typeof selectPins>>[number];

async function mapPins(database: Database, link: OpenLink, rows: PinRow[]): Promise<SharedPin[]> {
  const placesById = await loadPlaces(
    database,
    rows.map(({ placeId }) => placeId),
  );
  return rows.flatMap(({ placeId, postId, dishes, rating, visitCount, photos: [photoRow] }) => {
    const place = placesById.get(placeId);
    const photo = photoRow ? mapSharedPhoto(link, mapPhoto(photoRow)) : null;
    return place ? { place, postId, dishes, rating, photo, visitCount } : [];
  });
}

export async function listPins(
  database: Database,
  link: OpenLink,
  { cursor, limit, regionId }: SharedContentQuery & { regionId?: string | undefined },
): Promise<Page<SharedPin>> {
  let query = selectPins(database, link).limit(limit + 1);
  if (regionId) {
    const placeIds = selectPublicVisits(database, link).select('placeId').where('regionId', '=', regionId);
    query = query.where('postPlaces.placeId', 'in', placeIds);
  }
  if (cursor) {
    const [visitDate, createdAt, postId, position] = cursor;
    query = query.where(sql<boolean>`
      (posts.visit_date, posts.created_at, posts.id) <= (${visitDate}, ${createdAt}, ${postId})
      AND (posts.id <> ${postId} OR position > ${position})`);
  }
  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [
    row.visitDate,
    row.createdAt,
    row.postId,
    row.position,
  ]);
  return { items: await mapPins(database, link, items), nextCursor };
}

export async function hasPinInRegion(database: Database, link: OpenLink, regionId: string): Promise<boolean> {
  const visits = selectPublicVisits(database, link).select('placeId').where('regionId', '=', regionId);
  return (await visits.limit(1).executeTakeFirst()) !== undefined;
}

/** The regions that have pins, the fullest first. */
export function countPinsByRegion(database: Database, link: OpenLink) {
  const pins = selectPublicVisits(database, link).distinctOn('placeId').select('regionId');
  return database
    .selectFrom(pins.as('pins'))
    .select(({ fn }) => ['regionId', fn.countAll<number>().as('pinCount')])
    .groupBy('regionId')
    .orderBy('pinCount', 'desc')
    .orderBy('regionId')
    .execute();
}
