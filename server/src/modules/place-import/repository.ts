/** The statements that apply `staged_places` to the index. */
import { sql } from 'kysely';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { selectGeographicOrder } from '../places/geometry.js';
import { NEW_PERIOD_MS } from '../places/service.js';
import { indexPlaces, upsertSearchDocuments } from '../search/indexer.js';
import { listColumns, PLACE_COLUMNS, SOURCE_COLUMNS } from './staging.js';

const POSITION_COLUMNS = ['lat', 'lng', 'isApproximate', 'regionId', 'district'] as const;

/** Replaces staged values with those that curators have set, so that an import never undoes a correction. */
async function applyCorrections(transaction: Database): Promise<void> {
  const selectPositionColumn = (column: string) =>
    sql`CASE WHEN corrections.lat IS NULL THEN ${sql.ref(`staged.${column}`)} ELSE ${sql.ref(`places.${column}`)} END`;
  await sql`
    UPDATE staged_places AS staged SET
      name_original = coalesce(corrections.name_original, staged.name_original),
      name_translations = staged.name_translations || corrections.name_translations,
      translation_origins = staged.translation_origins || (
        SELECT coalesce(jsonb_object_agg(language, 'curator'::text), '{}')
        FROM jsonb_object_keys(corrections.name_translations) AS language
      ),
      (${listColumns(POSITION_COLUMNS)}) = (${sql.join(POSITION_COLUMNS.map(selectPositionColumn))})
    FROM place_corrections AS corrections JOIN places ON places.id = corrections.place_id
    WHERE places.provider_id = staged.provider_id`.execute(transaction);
}

/** A record that was merged with a seed place keeps its categories, and its cuisines when it has none. */
async function keepSeedCategories(transaction: Database): Promise<void> {
  await sql`
    UPDATE staged_places AS staged
    SET category_ids = places.category_ids, cuisines = coalesce(nullif(staged.cuisines, '{}'), places.cuisines)
    FROM places
    WHERE places.provider_id = staged.provider_id AND places.merged_seed_id IS NOT NULL`.execute(transaction);
}

/**
 * Overwrites the places that are staged again, and reopens them unless a curator closed them.
 * A generated translation stays while the name is unchanged, unless the source now has its own.
 * Returns the number of places that changed.
 */
export async function updateExistingPlaces(transaction: Database, providerIds?: string[]): Promise<number> {
  await applyCorrections(transaction);
  await keepSeedCategories(transaction);
  const { numAffectedRows } = await sql`
    UPDATE places
    SET (${listColumns(SOURCE_COLUMNS)}) = (${listColumns(SOURCE_COLUMNS, 'staged')}),
      name_translations = staged.merged_translations, translation_origins = staged.merged_origins,
      is_closed = staged.remains_closed
    FROM (
      SELECT staged.*, coalesce(corrections.is_closed, false) AS remains_closed,
        (existing.name_translations - outdated.languages) || staged.name_translations AS merged_translations,
        (existing.translation_origins - outdated.languages) || staged.translation_origins AS merged_origins
      FROM staged_places AS staged
      JOIN places AS existing USING (provider_id)
      LEFT JOIN place_corrections AS corrections ON corrections.place_id = existing.id,
      LATERAL (
        SELECT coalesce(array_agg(key), '{}') AS languages FROM jsonb_each_text(existing.translation_origins)
        WHERE value IN ('source', staged.source) OR existing.name_original <> staged.name_original
      ) AS outdated
      WHERE ${providerIds ? sql`staged.provider_id = ANY(${providerIds})` : sql`true`}
    ) AS staged
    WHERE places.provider_id = staged.provider_id
      AND (${listColumns(SOURCE_COLUMNS, 'places')}, places.name_translations, places.translation_origins, is_closed)
        IS DISTINCT FROM (${listColumns(SOURCE_COLUMNS, 'staged')}, merged_translations, merged_origins, remains_closed)
  `.execute(transaction);
  return Number(numAffectedRows);
}

/**
 * A place is an addition, and so New, when its source already had a place in the same region and in the
 * same or an adjacent cell of 0.1°. Any other belongs to the baseline of its area.
 */
export async function insertMissingPlaces(transaction: Database, now: Date): Promise<number> {
  const baselineTime = addMilliseconds(now, -NEW_PERIOD_MS - DAY_MS);
  const { numAffectedRows } = await sql`
    WITH covered AS (
      SELECT DISTINCT source, region_id, y + dy AS y, x + dx AS x
      FROM (
        SELECT DISTINCT source, region_id, floor(lat * 10)::int AS y, floor(lng * 10)::int AS x FROM places
        WHERE source <> 'seed' AND source IN (SELECT source FROM staged_places)
      ) AS cells, generate_series(-1, 1) AS dy, generate_series(-1, 1) AS dx
    )
    INSERT INTO places (id, ${listColumns(PLACE_COLUMNS)}, is_addition, first_seen_at)
    SELECT staged.id, ${listColumns(PLACE_COLUMNS, 'staged')}, covered.x IS NOT NULL,
      CASE WHEN covered.x IS NULL THEN ${baselineTime}::timestamptz ELSE ${now} END
    FROM staged_places AS staged
    LEFT JOIN covered ON (covered.source, covered.region_id, covered.y, covered.x)
      = (staged.source, staged.region_id, floor(staged.lat * 10)::int, floor(staged.lng * 10)::int)
    WHERE NOT EXISTS (SELECT FROM places WHERE provider_id = staged.provider_id)
      AND NOT EXISTS (SELECT FROM places WHERE merged_seed_id = staged.provider_id)
    ORDER BY ${selectGeographicOrder('staged')}`.execute(transaction);
  return Number(numAffectedRows);
}

/** A staged document lacks what posts, a merged seed place and corrections contribute, so those places are rebuilt. */
export async function indexStagedPlaces(transaction: Database): Promise<void> {
  const isEnriched = sql`(
    places.post_count > 0 OR places.merged_seed_id IS NOT NULL OR places.id IN (SELECT place_id FROM place_corrections)
  )`;
  await upsertSearchDocuments(
    transaction,
    sql`
      SELECT places.id, staged.lat, staged.lng, names, phonetic_keys, tokens
      FROM staged_places AS staged JOIN places USING (provider_id)
      WHERE NOT ${isEnriched}`,
  );
  const { rows } = await sql<{ ids: string[] }>`
    SELECT array_agg(id) AS ids FROM (
      SELECT places.id, row_number() OVER () / 1000 AS batch_index
      FROM staged_places JOIN places USING (provider_id) WHERE ${isEnriched}
    ) AS enriched GROUP BY batch_index`.execute(transaction);
  for (const { ids } of rows) await indexPlaces(transaction, ids);
}

/** Closes the places of the staged sources in `areaCode`, a country code or region id, that are not staged. */
export async function closeMissingPlaces(
  transaction: Database,
  areaCode: string,
  retainedProviderIds: string[],
): Promise<number> {
  const regionIds = sql`SELECT id FROM regions WHERE ${areaCode} IN (id, country_code)`;
  const { numAffectedRows } = await sql`
    UPDATE places SET is_closed = true
    WHERE NOT is_closed AND region_id IN (${regionIds})
      AND source IN (SELECT source FROM staged_places WHERE region_id IN (${regionIds}))
      AND id NOT IN (SELECT place_id FROM place_corrections AS corrections WHERE NOT corrections.is_closed)
      AND provider_id <> ALL(${retainedProviderIds})
      AND NOT EXISTS (SELECT FROM staged_places AS staged WHERE staged.provider_id = places.provider_id)
  `.execute(transaction);
  return Number(numAffectedRows);
}
