import type { Database } from '../../database/connection.js';
import { regionEntries } from './catalog.js';

/** Inserts or updates every region. Idempotent. */
export async function seedRegions(database: Database): Promise<void> {
  await database
    .insertInto('regions')
    .values(regionEntries.map(({ region }) => region))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        names: ref('excluded.names'),
        countryNames: ref('excluded.countryNames'),
        lat: ref('excluded.lat'),
        lng: ref('excluded.lng'),
        supportedForDiscovery: ref('excluded.supportedForDiscovery'),
      })),
    )
    .execute();
}
