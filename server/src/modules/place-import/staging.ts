/** An import collects its records in the temporary table `staged_places`, then applies them in bulk. */
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { buildSearchDocument } from '../search/document.js';
import type { PlaceRecord } from './place-record.js';

const BATCH_SIZE = 2000;

async function createStagingTable(transaction: Database): Promise<void> {
  await sql`
    CREATE TEMPORARY TABLE staged_places (
      id uuid DEFAULT gen_random_uuid(), row_index integer GENERATED ALWAYS AS IDENTITY,
      provider_id text COLLATE "C", source text, name_original text, name_translations jsonb,
      translation_origins jsonb, alternate_names text[], branch text, lat double precision,
      lng double precision, is_approximate boolean, address text, region_id text, district jsonb,
      localities text[], category_ids text[], source_category text, cuisines text[], diets text[],
      website text, opening_hours text, names text, phonetic_keys text, tokens tsvector
    ) ON COMMIT DROP`.execute(transaction);
}

/** The columns of `places` that an import overwrites. */
export const SOURCE_COLUMNS = [
  'source',
  'nameOriginal',
  'alternateNames',
  'branch',
  'lat',
  'lng',
  'isApproximate',
  'address',
  'regionId',
  'district',
  'localities',
  'categoryIds',
  'sourceCategory',
  'cuisines',
  'diets',
  'website',
  'openingHours',
] as const;

export const PLACE_COLUMNS = [
  'providerId',
  'nameTranslations',
  'translationOrigins',
  ...SOURCE_COLUMNS,
] as const;
const STAGED_COLUMNS = [...PLACE_COLUMNS, 'names', 'phoneticKeys', 'tokens'] as const;
const STAGED_COLUMN_NAMES = STAGED_COLUMNS.map((column) =>
  column.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

export function listColumns(columns: readonly string[], table?: string) {
  return sql.join(columns.map((column) => sql.ref(table ? `${table}.${column}` : column)));
}

function serializeRecord(record: PlaceRecord): string {
  const origin = record.source === 'seed' ? 'seed' : 'source';
  const translationOrigins = Object.fromEntries(
    Object.keys(record.nameTranslations).map((language) => [language, origin]),
  );
  const row = { ...record, ...buildSearchDocument(record), translationOrigins };
  return JSON.stringify(
    Object.fromEntries(STAGED_COLUMNS.map((column, index) => [STAGED_COLUMN_NAMES[index], row[column]])),
  );
}

async function insertBatch(transaction: Database, serializedRecords: string[]): Promise<void> {
  await sql`
    INSERT INTO staged_places (${listColumns(STAGED_COLUMNS)})
    SELECT ${listColumns(STAGED_COLUMNS)}
    FROM json_populate_recordset(NULL::staged_places, ${`[${serializedRecords.join(',')}]`})
  `.execute(transaction);
}

/** Keeps the last record of each provider id, and returns how many others there were. */
async function deleteDuplicates(transaction: Database): Promise<number> {
  await sql`CREATE INDEX ON staged_places (provider_id, row_index)`.execute(transaction);
  await sql`ANALYZE staged_places (provider_id, source, region_id)`.execute(transaction);
  const { numAffectedRows } = await sql`
    DELETE FROM staged_places AS staged
    USING (SELECT provider_id, max(row_index) AS row_index FROM staged_places GROUP BY 1 HAVING count(*) > 1) AS last
    WHERE staged.provider_id = last.provider_id AND staged.row_index < last.row_index`.execute(transaction);
  return Number(numAffectedRows);
}

export async function stageRecords(
  transaction: Database,
  records: AsyncIterable<PlaceRecord> | Iterable<PlaceRecord>,
): Promise<{ stagedCount: number; duplicateCount: number }> {
  await createStagingTable(transaction);
  let recordCount = 0;
  let batch: string[] = [];
  let pendingInsert = Promise.resolve();
  for await (const record of records) {
    recordCount++;
    batch.push(serializeRecord(record));
    if (batch.length < BATCH_SIZE) continue;
    // PostgreSQL inserts one batch while the next is built. A failure surfaces at the next `await`.
    await pendingInsert;
    pendingInsert = insertBatch(transaction, batch);
    pendingInsert.catch(() => undefined);
    batch = [];
  }
  await pendingInsert;
  await insertBatch(transaction, batch);
  const duplicateCount = await deleteDuplicates(transaction);
  return { stagedCount: recordCount - duplicateCount, duplicateCount };
}
