import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { executePrepared } from '../../database/prepared.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { locateRegion } from '../regions/locator.js';
import { removeDuplicateShops } from '../search/duplicates.js';
import { isPlaceVisible } from '../visibility/conditions.js';
import type { Position } from './geometry.js';
import { findNearbyPage } from './nearby.js';
import { loadPlaceList, mapPlaceRows } from './repository.js';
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
  const query = database
    .selectFrom('places')
    .select('id')
    .where('id', '=', id)
    .where(isPlaceVisible(viewerId));
  const [isVisible] = await executePrepared(database, query);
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
  const { items, nextCursor } = await findNearbyPage(database, {
    filter: filter ?? 'nearby',
    centre,
    radiusM: filter === 'nearby' ? Math.min(radius, NEARBY_FILTER_RADIUS_M) : radius,
    newSince: addMilliseconds(clock.now(), -NEW_PERIOD_MS),
    cursor,
    limit,
  });
  const places = await mapPlaceRows(database, items, centre);
  const listNames = (place: Place) => [place.nameOriginal, ...Object.values(place.nameTranslations)];
  return { items: removeDuplicateShops(places, listNames), nextCursor };
}

/** The district of the nearest indexed place in the same region, for the row `point (lat, lng, region_id)`. */
const NEAREST_DISTRICT = sql<Place['district']>`(
  SELECT district FROM (
    SELECT id, district, region_id, source, haversine_distance_m(point.lat, point.lng, lat, lng) AS distance_m
    FROM places WHERE is_discoverable
    ORDER BY project_to_mercator(lat, lng) <-> project_to_mercator(point.lat, point.lng)
    LIMIT ${sql.lit(DISTRICT_LOOKUP_PLACE_COUNT)}
  ) AS neighbours
  WHERE distance_m <= ${DISTRICT_LOOKUP_RADIUS_M}
    AND district IS NOT NULL AND region_id = point.region_id AND source <> 'user'
  ORDER BY distance_m, id LIMIT 1
)`;

export async function reverseGeocode(database: Database, position: Position) {
  const region = locateRegion(position.lat, position.lng);
  const { rows } = await sql<Pick<Place, 'district'>>`
    SELECT ${NEAREST_DISTRICT} AS district
    FROM (VALUES (${position.lat}::float8, ${position.lng}::float8, ${region.id})) AS point (lat, lng, region_id)
  `.execute(database);
  return { region, district: rows[0]?.district ?? null };
}

export interface TappedPlace extends Position {
  name: string;
  address?: string;
  isApproximate?: boolean;
  createdBy: string;
  now: Date;
}

/** Inserts places, keyed by id, which search and nearby list only while a public post uses them. */
export async function insertTappedPlaces(
  database: Database,
  places: Map<string, TappedPlace>,
): Promise<void> {
  if (places.size === 0) return;
  const points = [...places].map(([id, { name, lat, lng, address, isApproximate, createdBy, now }]) => ({
    id,
    created_by: createdBy,
    name_original: name,
    lat,
    lng,
    address: address ?? '',
    is_approximate: isApproximate ?? false,
    region_id: locateRegion(lat, lng).id,
    first_seen_at: now,
  }));
  // One plan for all rows: planning a district lookup costs more than running it.
  await sql`
    INSERT INTO places (
      id, provider_id, source, created_by, name_original, lat, lng, address, is_approximate, region_id, district,
      first_seen_at
    )
    SELECT id, 'user/' || id, 'user', created_by, name_original, lat, lng, address, is_approximate, region_id,
      ${NEAREST_DISTRICT}, first_seen_at
    FROM jsonb_populate_recordset(NULL::places, ${JSON.stringify(points)}) AS point`.execute(database);
}

/** Returns the id of the new place. */
export async function createTappedPlace(database: Database, place: TappedPlace): Promise<string> {
  const id = randomUUID();
  await insertTappedPlaces(database, new Map([[id, place]]));
  return id;
}
