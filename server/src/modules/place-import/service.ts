import { sql } from 'kysely';
import { OperatorError } from '../../config.js';
import type { Database } from '../../database/connection.js';
import { regionEntries } from '../regions/catalog.js';
import { flushSearchIndex, rebuildVocabulary } from '../search/indexer.js';
import { refreshTokenStatistics } from '../search/statistics.js';
import { readSourceFile } from './file-reader.js';
import { mapSourceRecord, type PlaceRecord } from './place-record.js';
import {
  closeMissingPlaces,
  indexStagedPlaces,
  insertMissingPlaces,
  updateExistingPlaces,
} from './repository.js';
import { mergeSeedPlaces } from './seed-merge.js';
import { stageRecords } from './staging.js';

const PROGRESS_INTERVAL_ROW_COUNT = 50_000;
const MAX_REPORTED_ROW_COUNT = 20;

type ReportProgress = (message: string) => void;

interface ImportOptions {
  now: Date;
  /** A country code or region id that the files cover completely. Its places that they lack are closed. */
  closeMissingIn?: string | undefined;
  reportProgress?: ReportProgress;
}

interface RowReport {
  rowCount: number;
  /** Rows with no name, or of something other than a place to eat or drink. */
  skippedCount: number;
  invalidCount: number;
  /** The first few invalid rows, each with its file, location and reason. */
  invalidRows: string[];
}

/** Runs `action` in a transaction that no other import overlaps. */
export function runImportTransaction<Result>(
  database: Database,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('places:import'))`.execute(transaction);
    await sql`
      SELECT set_config('work_mem', '128MB', true), set_config('gin_pending_list_limit', '32MB', true)`.execute(
      transaction,
    );
    return action(transaction);
  });
}

export async function applyRecords(
  transaction: Database,
  records: AsyncIterable<PlaceRecord> | Iterable<PlaceRecord>,
  { now, reportProgress }: ImportOptions,
) {
  const { stagedCount, duplicateCount } = await stageRecords(transaction, records);
  reportProgress?.(`Writing ${stagedCount} places`);
  const updatedCount = await updateExistingPlaces(transaction);
  const insertedCount = await insertMissingPlaces(transaction, now);
  if (insertedCount > 0) await sql`ANALYZE places`.execute(transaction);

  reportProgress?.('Building the search index');
  await indexStagedPlaces(transaction);
  await flushSearchIndex(transaction);
  let mergedCount = 0;
  if (insertedCount + updatedCount > 0) {
    await refreshTokenStatistics(transaction);
    mergedCount = await mergeSeedPlaces(transaction);
    await flushSearchIndex(transaction);
    await rebuildVocabulary(transaction);
  }
  return {
    addedCount: insertedCount - mergedCount,
    mergedCount,
    updatedCount,
    unchangedCount: stagedCount - insertedCount - updatedCount,
    duplicateCount,
  };
}

/** `invalidIds` receives the provider id of each invalid row, or undefined when it has none. */
async function* readRecords(
  paths: readonly string[],
  report: RowReport,
  invalidIds: Set<string | undefined>,
  reportProgress?: ReportProgress,
): AsyncGenerator<PlaceRecord> {
  for (const path of paths) {
    reportProgress?.(`Reading ${path}`);
    let recordCount = 0;
    for await (const row of readSourceFile(path)) {
      if (++report.rowCount % PROGRESS_INTERVAL_ROW_COUNT === 0)
        reportProgress?.(`${report.rowCount} rows read`);
      if ('invalid' in row) {
        invalidIds.add(row.invalid.providerId);
        if (++report.invalidCount > MAX_REPORTED_ROW_COUNT) continue;
        report.invalidRows.push(`${path}, ${row.location}: ${row.invalid.reason}`);
        continue;
      }
      const record = mapSourceRecord(row.record);
      if (record) {
        recordCount++;
        yield record;
      } else report.skippedCount++;
    }
    if (recordCount === 0) {
      const cause =
        report.invalidRows.find((line) => line.startsWith(path)) ??
        'no row has a name and an amenity, shop or cuisine tag for food';
      throw new OperatorError(`${path} holds no place (${cause}). Nothing was imported.`);
    }
  }
}

function assertAreaExists(areaCode: string): void {
  if (regionEntries.some(({ region }) => [region.id, region.countryCode].includes(areaCode))) return;
  throw new OperatorError(`"${areaCode}" is not a country code or region id, such as KR or KR-11`);
}

/** Imports all of `paths` in one transaction, so that a broken file changes nothing. */
export async function importPlaceFiles(database: Database, paths: readonly string[], options: ImportOptions) {
  const { closeMissingIn, reportProgress } = options;
  if (closeMissingIn !== undefined) assertAreaExists(closeMissingIn);
  const report: RowReport = { rowCount: 0, skippedCount: 0, invalidCount: 0, invalidRows: [] };
  const invalidIds = new Set<string | undefined>();

  return runImportTransaction(database, async (transaction) => {
    const records = readRecords(paths, report, invalidIds, reportProgress);
    const counts = await applyRecords(transaction, records, options);
    if (closeMissingIn === undefined) return { ...report, ...counts, closedCount: 0 };
    if (invalidIds.has(undefined)) {
      throw new OperatorError(
        `Cannot close missing places, because an invalid row has no id. Nothing was imported.\n${report.invalidRows.join('\n')}`,
      );
    }
    const retainedIds = [...invalidIds].filter((id) => id !== undefined);
    return {
      ...report,
      ...counts,
      closedCount: await closeMissingPlaces(transaction, closeMissingIn, retainedIds),
    };
  });
}
