import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Places } from '../../database/schema.js';
import { selectGeographicOrder } from '../places/geometry.js';
import { selectPlaces } from '../places/repository.js';
import { buildSearchDocument } from './document.js';
import { refreshTokenStatistics } from './statistics.js';

const REINDEX_BATCH_SIZE = 2000;

function selectGivenTranslations({ nameTranslations, translationOrigins }: Selectable<Places>) {
  const givenLanguages = Object.entries(translationOrigins ?? {})
    .filter(([, origin]) => origin === 'source' || origin === 'seed' || origin === 'curator')
    .map(([language]) => language);
  return Object.fromEntries(
    Object.entries(nameTranslations).filter(([language]) => givenLanguages.includes(language)),
  );
}

/** Rebuilds the search documents of `placeIds`. Call it after changing `post_dishes` or `post_diets`. */
export async function indexPlaces(database: Database, placeIds: readonly string[]): Promise<void> {
  if (placeIds.length === 0) return;
  const rows = await selectPlaces(database, placeIds).selectAll().execute();
  const documents = rows.map((row) => {
    const { names, phoneticKeys, tokens } = buildSearchDocument({
      ...row,
      nameTranslations: selectGivenTranslations(row),
    });
    return { place_id: row.id, lat: row.lat, lng: row.lng, names, phonetic_keys: phoneticKeys, tokens };
  });
  await upsertSearchDocuments(
    database,
    sql`SELECT * FROM jsonb_populate_recordset(NULL::place_search_documents, ${JSON.stringify(documents)})`,
  );
}

/** `documents` selects the columns of `place_search_documents`. An unchanged one is neither written nor locked. */
export async function upsertSearchDocuments(database: Database, documents: ReturnType<typeof sql>) {
  await sql`
    INSERT INTO place_search_documents
    SELECT * FROM (${documents}) AS document (place_id)
    WHERE NOT EXISTS (
      SELECT FROM place_search_documents AS existing
      WHERE existing.place_id = document.place_id
        AND (existing.lat, existing.lng, existing.names, existing.phonetic_keys, existing.tokens) IS NOT DISTINCT FROM
          (document.lat, document.lng, document.names, document.phonetic_keys, document.tokens)
    )
    ORDER BY ${selectGeographicOrder('document')}
    ON CONFLICT (place_id) DO UPDATE
    SET (lat, lng, names, phonetic_keys, tokens) =
      (excluded.lat, excluded.lng, excluded.names, excluded.phonetic_keys, excluded.tokens)`.execute(
    database,
  );
}

/** Every search scans the GIN pending list, so a bulk write merges it instead of waiting for autovacuum. */
export async function flushSearchIndex(database: Database): Promise<void> {
  await sql`SELECT gin_clean_pending_list('place_search_documents_tokens_index')`.execute(database);
}

/** Counts the Latin-script words of imported and bundled names. A tapped place's name can be private. */
export async function rebuildVocabulary(database: Database): Promise<void> {
  await sql`DELETE FROM search_vocabulary`.execute(database);
  await sql`
    INSERT INTO search_vocabulary (word, place_count)
    SELECT word, count(*)
    FROM place_search_documents AS documents,
      LATERAL (SELECT DISTINCT string_to_table(translate(names, E'\n', ' '), ' ') AS word) AS words
    WHERE length(word) >= 4 AND word ~ '^[a-z]+$'
      AND NOT EXISTS (SELECT FROM places WHERE id = documents.place_id AND source = 'user')
    GROUP BY word`.execute(database);
}

/** Rebuilds every document, for a change to the glossary or to the token format. */
export async function reindexAllPlaces(database: Database, reportProgress: (placeCount: number) => void) {
  let placeCount = 0;
  for (let lastProviderId: string | undefined = ''; lastProviderId !== undefined;) {
    const rows: { id: string; providerId: string }[] = await database
      .selectFrom('places')
      .select(['id', 'providerId'])
      .where('providerId', '>', lastProviderId)
      .orderBy('providerId')
      .limit(REINDEX_BATCH_SIZE)
      .execute();
    await indexPlaces(
      database,
      rows.map(({ id }) => id),
    );
    lastProviderId = rows.at(-1)?.providerId;
    reportProgress((placeCount += rows.length));
  }
  await flushSearchIndex(database);
  await database.transaction().execute(refreshTokenStatistics);
  await database.transaction().execute(rebuildVocabulary);
}
