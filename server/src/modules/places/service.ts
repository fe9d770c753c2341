import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage, type Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { locateRegion } from '../regions/locator.js';
import { isPlaceVisible } from '../visibility/conditions.js';
import type { Position } from './geometry.js';
import { findNearbyRows } from './nearby.js';
import { findPlaceRows, loadPlaceList } from './repository.js';
import type { NearbyQuery, Place } from './schemas.js';

export const NEW_PERIOD_MS = 30 * DAY_MS;
const NEARBY_FILTER_RADIUS_M = 3000;
const DISTRICT_LOOKUP_RADIUS_M = 2000;
const DISTRICT_LOOKUP_PLACE_COUNT = 20;

/** Throws a 404 unless the viewer may see the place. */
export async function getPlace(
  database: Database,
  viewerId: string | null,
  id: string,
  position?: Position,
): Promise<Place> {
  const isVisible = await database
    .selectFrom('places')
    .select('id')
    .where('id', '=', id)
    .where(isPlaceVisible(viewerId))
    .executeTakeFirst();
  const [place] = isVisible ? await loadPlaceList(database, [id], position) : [];
  if (!place) throw createNotFoundProblem('place');
  return place;
}

export async function listNearbyPlaces(
  { database, clock }: Dependencies,
  { lat, lng, radius, filter, cursor, limit }: NearbyQuery,
): Promise<Page<Place>> {
  if (filter && !locateRegion(lat, lng).supportedForDiscovery) return { items: [], nextCursor: null };

  const centre = { lat, lng };
  const rows = await findNearbyRows(database, {
    centre,
    radiusM: filter === 'nearby' ? Math.min(radius, NEARBY_FILTER_RADIUS_M) : radius,
    limit: limit + 1,
    after: cursor && { popularity: cursor[0], distanceM: cursor[1], id: cursor[2] },
    firstSeenSince: filter === 'new' ? addMilliseconds(clock.now(), -NEW_PERIOD_MS) : undefined,
    isSortedByPopularity: filter === 'popular',
  });
  const page = createPage(rows, limit, (row) => [row.popularity, row.distanceM, row.id]);
  const ids = page.items.map(({ id }) => id);
  return { ...page, items: await loadPlaceList(database, ids, centre) };
}

/** The region at `position`, and the district of the nearest indexed place in that region. */
export async function reverseGeocode(database: Database, position: Position) {
  const region = locateRegion(position.lat, position.lng);
  const nearbyRows = await findNearbyRows(database, {
    centre: position,
    radiusM: DISTRICT_LOOKUP_RADIUS_M,
    limit: DISTRICT_LOOKUP_PLACE_COUNT,
  });
  const ids = nearbyRows.map(({ id }) => id);
  const neighbour = (await findPlaceRows(database, ids))
    .filter((row) => row.district && row.regionId === region.id && row.source !== 'user')
    .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))[0];
  return { region, district: neighbour?.district ?? null };
}

interface TappedPlace extends Position {
  name: string;
  address?: string;
  isApproximate?: boolean;
  createdBy: string;
  now: Date;
}

/** Returns the id of a new place, which search and nearby list only while a public post uses it. */
export async function createTappedPlace(
  database: Database,
  { name, lat, lng, address, isApproximate, createdBy, now }: TappedPlace,
): Promise<string> {
  const id = randomUUID();
  const { region, district } = await reverseGeocode(database, { lat, lng });
  await database
    .insertInto('places')
    .values({
      id,
      providerId: `user/${id}`,
      source: 'user',
      createdBy,
      nameOriginal: name,
      lat,
      lng,
      address,
      isApproximate,
      regionId: region.id,
      district,
      firstSeenAt: now,
    })
    .execute();
  return id;
}
