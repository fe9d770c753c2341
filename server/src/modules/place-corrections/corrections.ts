import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createNotFoundProblem, Problem } from '../../http/problem.js';
import type { Curation } from '../curator-actions/service.js';
import type { Position } from '../places/geometry.js';
import type { Place } from '../places/schemas.js';
import { getPlace, reverseGeocode } from '../places/service.js';
import { indexPlaces } from '../search/indexer.js';
import { isPlaceVisible } from '../visibility/conditions.js';
import type { PlaceCorrection } from './schemas.js';

/** An import that has already read the corrections would overwrite a new one. */
async function assertNoImportRunning(transaction: Database): Promise<void> {
  const { rows } = await sql<{ isLocked: boolean }>`
    SELECT pg_try_advisory_xact_lock_shared(hashtext('places:import')) AS is_locked`.execute(transaction);
  if (rows[0]?.isLocked) return;
  throw new Problem({
    status: 409,
    code: 'import_running',
    detail: 'A place import holds the import lock.',
    message: {
      en: 'Place data is being updated. Try again in a few minutes.',
      ko: '장소 데이터를 업데이트하고 있어요. 몇 분 뒤에 다시 시도해 주세요.',
      ja: 'お店のデータを更新中です。数分後にもう一度お試しください。',
    },
  });
}

/** Drops the translations that were generated from the previous name. */
async function renamePlace(transaction: Database, placeId: string, name: string): Promise<void> {
  const generatedLanguages = sql`ARRAY(
    SELECT key FROM jsonb_each_text(translation_origins) WHERE value IN ('rules', 'model')
  )`;
  await sql`
    UPDATE places SET name_original = ${name},
      name_translations = name_translations - ${generatedLanguages},
      translation_origins = translation_origins - ${generatedLanguages}
    WHERE id = ${placeId} AND name_original <> ${name}`.execute(transaction);
}

async function setTranslations(
  transaction: Database,
  placeId: string,
  translations: NonNullable<PlaceCorrection['nameTranslations']>,
): Promise<void> {
  const languages = sql`${Object.keys(translations)}::text[]`;
  const entries = Object.entries(translations).filter(([, text]) => text);
  const texts = JSON.stringify(Object.fromEntries(entries));
  const origins = JSON.stringify(Object.fromEntries(entries.map(([language]) => [language, 'curator'])));
  await sql`
    UPDATE places SET name_translations = (name_translations - ${languages}) || ${texts},
      translation_origins = (translation_origins - ${languages}) || ${origins}
    WHERE id = ${placeId}`.execute(transaction);
  await sql`
    UPDATE place_corrections SET name_translations = (name_translations - ${languages}) || ${texts}
    WHERE place_id = ${placeId}`.execute(transaction);
}

async function movePlace(transaction: Database, placeId: string, position: Position): Promise<void> {
  const { region, district } = await reverseGeocode(transaction, position);
  await transaction
    .updateTable('places')
    .set({ ...position, isApproximate: false, regionId: region.id, district })
    .where('id', '=', placeId)
    .execute();
  // A meetup copies its place's position for its own index.
  await transaction.updateTable('meetups').set(position).where('placeId', '=', placeId).execute();
}

/** Changes a public place, keeps the values for later imports, and rebuilds its search document. */
export async function applyCorrection(
  transaction: Database,
  placeId: string,
  { nameOriginal, nameTranslations, position, isClosed }: PlaceCorrection,
): Promise<void> {
  await assertNoImportRunning(transaction);
  await transaction
    .selectFrom('places')
    .select('id')
    .where('id', '=', placeId)
    .where(isPlaceVisible(null))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundProblem('place'));

  const columns = { placeId, nameOriginal, isClosed, ...position };
  await transaction
    .insertInto('placeCorrections')
    .values(columns)
    .onConflict((conflict) => conflict.column('placeId').doUpdateSet(columns))
    .execute();
  if (nameOriginal) await renamePlace(transaction, placeId, nameOriginal);
  if (nameTranslations) await setTranslations(transaction, placeId, nameTranslations);
  if (position) await movePlace(transaction, placeId, position);
  if (isClosed !== undefined) {
    await transaction.updateTable('places').set({ isClosed }).where('id', '=', placeId).execute();
  }
  await indexPlaces(transaction, [placeId]);
}

export async function correctPlace(
  { transaction, recordAction }: Curation,
  placeId: string,
  correction: PlaceCorrection,
): Promise<Place> {
  await applyCorrection(transaction, placeId, correction);
  await recordAction({ type: 'correct_place', targetType: 'place', targetId: placeId });
  return getPlace(transaction, null, placeId);
}
