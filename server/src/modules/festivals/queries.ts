import { type Selectable, sql } from 'kysely';
import { addMilliseconds, HOUR_MS } from '../../clock.js';
import type { Festivals } from '../../database/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage, type Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { getRegion } from '../regions/catalog.js';
import type { Region } from '../regions/schemas.js';
import { getLocalDate } from '../time-zones/service.js';
import type { Festival, FestivalPageQuery, FestivalQuery } from './schemas.js';

type FestivalRow = Selectable<Festivals>;

const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;

/** The date in the last time zone. A festival that ended before it has ended everywhere. */
function getEarliestCurrentDate(now: Date): string {
  return addMilliseconds(now, MIN_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

function getStatus(row: FestivalRow, now: Date): Festival['status'] {
  const localDate = getLocalDate(row, now);
  if (localDate < row.startDate) return 'upcoming';
  return localDate > row.endDate ? 'ended' : 'ongoing';
}

export function mapFestival(row: FestivalRow, now: Date): Festival {
  return {
    id: row.id,
    names: row.names,
    description: row.description,
    categoryId: row.categoryId,
    address: row.address,
    regionId: row.regionId,
    region: getRegion(row.regionId),
    lat: row.lat,
    lng: row.lng,
    startDate: row.startDate,
    endDate: row.endDate,
    status: getStatus(row, now),
  };
}

function createFestivalPage(rows: FestivalRow[], limit: number, now: Date): Page<Festival> {
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.startDate, row.id]);
  return { items: items.map((row) => mapFestival(row, now)), nextCursor };
}

export async function getFestival({ database, clock }: Dependencies, id: string): Promise<Festival> {
  const row = await database
    .selectFrom('festivals')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundProblem('festival'));
  return mapFestival(row, clock.now());
}

/** Earliest first. A festival is in every month that it overlaps. */
export async function listFestivals(
  { database, clock }: Dependencies,
  { regionId, month, cursor, limit }: FestivalQuery,
): Promise<Page<Festival>> {
  const now = clock.now();
  const firstDate = month ? `${month}-01` : getEarliestCurrentDate(now);
  let query = database
    .selectFrom('festivals')
    .selectAll()
    .where('endDate', '>=', firstDate)
    .orderBy('startDate')
    .orderBy('id')
    .limit(limit + 1);
  if (month) query = query.where(sql<boolean>`start_date < ${firstDate}::date + interval '1 month'`);
  if (regionId) query = query.where('regionId', '=', regionId);
  if (cursor) query = query.where(sql<boolean>`(start_date, id) > (${sql.join(cursor)})`);

  const page = createFestivalPage(await query.execute(), limit, now);
  return month ? page : { ...page, items: page.items.filter(({ status }) => status !== 'ended') };
}

/** Latest first, past ones included. */
export async function listEditableFestivals(
  { database, clock }: Dependencies,
  { cursor, limit }: FestivalPageQuery,
): Promise<Page<Festival>> {
  let query = database
    .selectFrom('festivals')
    .selectAll()
    .orderBy('startDate', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(start_date, id) < (${sql.join(cursor)})`);
  return createFestivalPage(await query.execute(), limit, clock.now());
}

export async function listFestivalRegions({ database, clock }: Dependencies): Promise<Page<Region>> {
  const rows = await database
    .selectFrom('festivals')
    .select('regionId')
    .distinct()
    .where('endDate', '>=', getEarliestCurrentDate(clock.now()))
    .orderBy('regionId')
    .execute();
  return { items: rows.map(({ regionId }) => getRegion(regionId)), nextCursor: null };
}
