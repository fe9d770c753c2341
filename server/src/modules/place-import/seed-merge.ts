import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { LANGUAGES } from '../../language.js';
import { getRegion } from '../regions/catalog.js';
import { indexPlaces } from '../search/indexer.js';
import { findSameShops } from '../search/same-shop.js';
import { isNameInLanguage } from '../translation/index.js';
import { updateExistingPlaces } from './repository.js';

interface MergeCandidate {
  id: string;
  providerId: string;
  nameOriginal: string;
  regionId: string;
  /** Inserted by this import, so that nothing refers to it yet. */
  isInserted: boolean;
}

const IS_INSERTED = sql<boolean>`EXISTS (
  SELECT FROM staged_places AS staged WHERE staged.provider_id = places.provider_id AND staged.id = places.id)`;

function selectCandidates(transaction: Database) {
  return transaction
    .selectFrom('places')
    .select(['id', 'providerId', 'nameOriginal', 'regionId', IS_INSERTED.as('isInserted')]);
}

/** The record of とんき may be named Tonkatsu Tonki. The seed's name then becomes its Japanese name. */
async function keepSeedName(transaction: Database, seed: MergeCandidate, record: MergeCandidate) {
  const { countryCode } = getRegion(seed.regionId);
  const language = LANGUAGES.find((code) => isNameInLanguage(seed.nameOriginal, code, countryCode));
  if (!language || isNameInLanguage(record.nameOriginal, language, countryCode)) return;
  await sql`
    UPDATE places SET
      name_translations = ${JSON.stringify({ [language]: seed.nameOriginal })} || name_translations,
      translation_origins = ${JSON.stringify({ [language]: 'seed' })} || translation_origins
    WHERE id = ${seed.id}`.execute(transaction);
}

/** The seed place keeps its id, and with it its posts, and takes the fields of the record. */
async function replaceSeedPlace(transaction: Database, seed: MergeCandidate, record: MergeCandidate) {
  await transaction.deleteFrom('places').where('id', '=', record.id).execute();
  await transaction
    .updateTable('places')
    .set({ providerId: record.providerId, mergedSeedId: seed.providerId, nameOriginal: record.nameOriginal })
    .where('id', '=', seed.id)
    .execute();
  await updateExistingPlaces(transaction, [record.providerId]);
  await indexPlaces(transaction, [seed.id]);
}

/** The record keeps its id, and takes the seed's categories, and its translations and cuisines where it has none. */
async function absorbSeedPlace(transaction: Database, seed: MergeCandidate, record: MergeCandidate) {
  await sql`
    WITH seed AS (DELETE FROM places WHERE id = ${seed.id} RETURNING *),
    sourced AS (
      SELECT ARRAY(SELECT key FROM jsonb_each_text(places.translation_origins) WHERE value IN ('source', 'curator')) AS languages
      FROM places WHERE id = ${record.id}
    )
    UPDATE places SET merged_seed_id = seed.provider_id,
      name_translations = places.name_translations || (seed.name_translations - sourced.languages),
      translation_origins = places.translation_origins || (seed.translation_origins - sourced.languages),
      category_ids = seed.category_ids, cuisines = coalesce(nullif(places.cuisines, '{}'), seed.cuisines)
    FROM seed, sourced WHERE places.id = ${record.id}`.execute(transaction);
  await indexPlaces(transaction, [record.id]);
}

/** Merges each seed place with the imported record of the same shop, whichever came first. Returns the count. */
export async function mergeSeedPlaces(transaction: Database): Promise<number> {
  const importedPlace = await transaction
    .selectFrom('places')
    .select('id')
    .where('source', 'not in', ['seed', 'user'])
    .limit(1)
    .executeTakeFirst();
  if (!importedPlace) return 0;

  const seeds = await selectCandidates(transaction)
    .where('source', '=', 'seed')
    .orderBy('providerId')
    .execute();
  let mergedCount = 0;
  for (const seed of seeds) {
    const ids = await findSameShops(transaction, seed.id);
    if (ids.length === 0) continue;
    const [record] = await selectCandidates(transaction)
      .where('id', 'in', ids)
      .where('source', 'not in', ['seed', 'user'])
      .where('mergedSeedId', 'is', null)
      .orderBy(sql`array_position(${ids}::uuid[], id)`)
      .execute();
    if (!record || !(record.isInserted || seed.isInserted)) continue;
    await keepSeedName(transaction, seed, record);
    await (record.isInserted ? replaceSeedPlace : absorbSeedPlace)(transaction, seed, record);
    mergedCount++;
  }
  return mergedCount;
}
