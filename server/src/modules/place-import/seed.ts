import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { getDataFileUrl } from '../../data-files.js';
import type { Database } from '../../database/connection.js';
import { readSourceFile } from './file-reader.js';
import { mapSourceRecord, type PlaceRecord } from './place-record.js';
import { applyRecords, runImportTransaction } from './service.js';

const SEED_DIRECTORY = fileURLToPath(getDataFileUrl('seed-places'));

async function* readSeedRecords(): AsyncGenerator<PlaceRecord> {
  for (const fileName of readdirSync(SEED_DIRECTORY).filter((name) => name.endsWith('.geojsonl'))) {
    for await (const row of readSourceFile(join(SEED_DIRECTORY, fileName))) {
      const source = 'record' in row ? row.record : undefined;
      const record = source && mapSourceRecord(source);
      const categoryId = source?.tags['platepin:category'];
      if (!record || !source.providerId || !categoryId) {
        throw new Error(`Invalid seed place in ${fileName}, ${row.location}`);
      }
      yield {
        ...record,
        providerId: source.providerId,
        source: 'seed',
        isApproximate: true,
        categoryIds: [...new Set([categoryId, ...record.categoryIds.filter((id) => id !== 'restaurant')])],
      };
    }
  }
}

/** Loads the bundled places. Idempotent, and skips those that an imported record has replaced. */
export async function seedPlaces(database: Database, now: Date): Promise<void> {
  await runImportTransaction(database, (transaction) =>
    applyRecords(transaction, readSeedRecords(), { now }),
  );
}
