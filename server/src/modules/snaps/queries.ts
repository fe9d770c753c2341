import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { executePrepared } from '../../database/prepared.js';
import type { Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { selectInteractionColumns } from '../interactions/counts.js';
import { selectPhotos } from '../media/attachments.js';
import { mapPhoto } from '../media/mapper.js';
import { loadPlaces } from '../places/repository.js';
import { mapPublication } from '../publications/mapper.js';
import type { PublicationQuery } from '../publications/schemas.js';
import { listPublicationIds } from '../publications/service.js';
import { selectUserSummary } from '../users/repository.js';
import { isPlaceVisible, isSnapVisible } from '../visibility/conditions.js';
import type { Snap } from './schemas.js';

/** Those of `ids` that the viewer may see, in the order of `ids`, in a fixed number of queries. */
export async function loadSnaps(database: Database, viewerId: string | null, ids: string[]): Promise<Snap[]> {
  if (ids.length === 0) return [];
  const query = database
    .selectFrom('snaps')
    .leftJoin('places', (join) => join.onRef('places.id', '=', 'snaps.placeId').on(isPlaceVisible(null)))
    .select([
      'snaps.id',
      'snaps.authorId',
      'snaps.caption',
      'snaps.tagIds',
      'snaps.hidden',
      'snaps.isRemoved',
    ])
    .select([
      'snaps.createdAt',
      'snaps.updatedAt',
      'places.id as publicPlaceId',
      selectUserSummary('snaps.authorId').$notNull().as('author'),
      selectPhotos('snap', 'snaps.id').as('photos'),
      ...selectInteractionColumns(viewerId, 'snap'),
    ])
    .where('snaps.id', '=', sql<string>`ANY(${ids}::uuid[])`)
    .where(isSnapVisible(viewerId))
    .orderBy(sql`array_position(${ids}::uuid[], snaps.id)`);
  const rows = await executePrepared(database, query);
  const placesById = await loadPlaces(
    database,
    rows.flatMap(({ publicPlaceId }) => publicPlaceId ?? []),
  );

  // A snap has exactly one photo.
  return rows.flatMap((row) =>
    row.photos.map((photo) => ({
      ...mapPublication(row),
      photoKey: photo.key,
      photo: mapPhoto(photo),
      caption: row.caption,
      placeId: row.publicPlaceId,
      place: placesById.get(row.publicPlaceId ?? '') ?? null,
      tagIds: row.tagIds,
    })),
  );
}

export async function getSnap(database: Database, viewerId: string, snapId: string): Promise<Snap> {
  const [snap] = await loadSnaps(database, viewerId, [snapId]);
  if (!snap) throw createNotFoundProblem('snap');
  return snap;
}

export async function listSnaps(
  database: Database,
  viewerId: string,
  query: PublicationQuery,
): Promise<Page<Snap>> {
  const { items, nextCursor } = await listPublicationIds(database, viewerId, 'snap', query);
  return { items: await loadSnaps(database, viewerId, items), nextCursor };
}
