import { sql } from 'kysely';
import { addMilliseconds, HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { defineScheduledJob } from '../../jobs/job.js';
import { type Language, LANGUAGES } from '../../language.js';
import { isNameInLanguage, translateByRules } from '../translation/index.js';
import type { Place } from './schemas.js';

const RETRY_DELAY_MS = HOUR_MS;
const BATCH_SIZE = 8;
const MAX_BATCHES_PER_RUN = 25;

function listMissingLanguages({ nameOriginal, nameTranslations, region }: Place): Language[] {
  return LANGUAGES.filter(
    (language) =>
      !nameTranslations[language] && !isNameInLanguage(nameOriginal, language, region.countryCode),
  );
}

function translateMissingNames(place: Place) {
  return Object.fromEntries(
    listMissingLanguages(place).map((language) => [
      language,
      translateByRules(place.nameOriginal, language, place.region.countryCode),
    ]),
  );
}

/**
 * Fills the missing translations of `places` by rules and caches them. Only discoverable places are queued
 * for the model job, because the name of a private tapped place must not leave the server.
 * A locked row is skipped, so a read does not wait for an import. PostgreSQL can still wait for a row that is
 * updated during the statement, so rows are locked in the order that writers use.
 */
export async function completeTranslations(database: Database, places: Place[]): Promise<Place[]> {
  if (places.every((place) => listMissingLanguages(place).length === 0)) return places;

  const completions = places.map((place) => ({ place, translations: translateMissingNames(place) }));
  const updates = completions
    .filter(({ translations }) => Object.keys(translations).length > 0)
    .map(({ place, translations }) => ({
      id: place.id,
      name: place.nameOriginal,
      translations,
      origins: Object.fromEntries(Object.keys(translations).map((language) => [language, 'rules'])),
    }));
  await sql`
    WITH locked AS (
      SELECT updates.*, places.is_discoverable
      FROM jsonb_to_recordset(${JSON.stringify(updates)})
        AS updates (id uuid, name text, translations jsonb, origins jsonb)
      JOIN places ON places.id = updates.id AND places.name_original = updates.name
      WHERE NOT places.translation_origins ?& ARRAY(SELECT jsonb_object_keys(updates.origins))
      ORDER BY places.id FOR NO KEY UPDATE OF places SKIP LOCKED
    ), cached AS (
      UPDATE places SET
        name_translations = locked.translations || places.name_translations,
        translation_origins = locked.origins || places.translation_origins
      FROM locked WHERE places.id = locked.id
    )
    INSERT INTO place_translation_requests (place_id, language)
    SELECT id, jsonb_object_keys(origins) FROM locked WHERE is_discoverable
    ON CONFLICT DO NOTHING`.execute(database);
  return completions.map(({ place, translations }) => ({
    ...place,
    nameTranslations: { ...translations, ...place.nameTranslations },
  }));
}

/** Queues or dequeues the tapped places among `placeIds`. Call it after their `postCount` has changed. */
export async function refreshTranslationRequests(transaction: Database, placeIds: string[]): Promise<void> {
  await sql`
    WITH tapped AS (
      SELECT id, is_discoverable, translation_origins FROM places
      WHERE id = ANY(${placeIds}::uuid[]) AND source = 'user'
    ), dequeued AS (
      DELETE FROM place_translation_requests WHERE place_id IN (SELECT id FROM tapped WHERE NOT is_discoverable)
    )
    INSERT INTO place_translation_requests (place_id, language)
    SELECT id, language FROM tapped, jsonb_each_text(translation_origins) AS origins (language, origin)
    WHERE is_discoverable AND origin = 'rules'
    ON CONFLICT DO NOTHING`.execute(transaction);
}

interface TranslationRequest {
  placeId: string;
  language: Language;
  nameOriginal: string;
  countryCode: string;
}

/** Setting `retry_at` is both the claim, which keeps other workers off the request, and its retry time. */
async function claimRequests(database: Database, now: Date): Promise<TranslationRequest[]> {
  const { rows } = await sql<TranslationRequest>`
    WITH due AS (
      SELECT place_id, language FROM place_translation_requests
      WHERE retry_at IS NULL OR retry_at <= ${now}
      ORDER BY retry_at NULLS FIRST LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
    )
    UPDATE place_translation_requests AS requests SET retry_at = ${addMilliseconds(now, RETRY_DELAY_MS)}
    FROM due JOIN places ON places.id = due.place_id JOIN regions ON regions.id = places.region_id
    WHERE requests.place_id = due.place_id AND requests.language = due.language
    RETURNING requests.place_id, requests.language, places.name_original, regions.country_code
  `.execute(database);
  return rows;
}

/** Returns whether the model answered. */
async function translateByModel({ database, translator }: Dependencies, request: TranslationRequest) {
  const { placeId, language, nameOriginal, countryCode } = request;
  const { text, origin } = await translator.translate(nameOriginal, language, countryCode);
  if (origin !== 'model') return false;
  await sql`
    UPDATE places SET
      name_translations = name_translations || ${JSON.stringify({ [language]: text })},
      translation_origins = translation_origins || ${JSON.stringify({ [language]: origin })}
    WHERE id = ${placeId} AND name_original = ${nameOriginal} AND translation_origins ->> ${language} = 'rules'
  `.execute(database);
  await database
    .deleteFrom('placeTranslationRequests')
    .where('placeId', '=', placeId)
    .where('language', '=', language)
    .execute();
  return true;
}

export const translatePlaceNamesJob = defineScheduledJob(
  'translate_place_names',
  '* * * * *',
  async (dependencies) => {
    if (dependencies.translator.preferredOrigin !== 'model') return;
    for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex++) {
      const requests = await claimRequests(dependencies.database, dependencies.clock.now());
      const results = await Promise.all(requests.map((request) => translateByModel(dependencies, request)));
      // Nothing is due, or the model is unavailable.
      if (!results.includes(true)) return;
    }
  },
  { queueName: 'model' },
);
