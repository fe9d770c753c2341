import { sql } from 'kysely';
import { HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import {
  type ChronologicalPageQuery,
  createPage,
  getChronologicalKeys,
  type Page,
} from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import type { Curation } from '../curator-actions/service.js';
import { notify } from '../notifications/service.js';
import { loadPlaces } from '../places/repository.js';
import { getPlace } from '../places/service.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { mapUserSummary } from '../users/mapper.js';
import { selectUserSummary } from '../users/repository.js';
import { isPlaceVisible, isUnsuspended } from '../visibility/conditions.js';
import { applyCorrection } from './corrections.js';
import { placeCorrectionSchema, type PlaceSuggestion, type PlaceSuggestionInput } from './schemas.js';

const SUGGESTION_LIMIT: RateLimit = {
  name: 'place_suggestions_per_user_hour',
  maxRequests: 20,
  windowMs: HOUR_MS,
};

/** Replaces the member's pending suggestion for the place, which must be public. */
export async function suggestCorrection(
  dependencies: Dependencies,
  authorId: string,
  placeId: string,
  { correction, note = '' }: PlaceSuggestionInput,
): Promise<void> {
  const { database, clock } = dependencies;
  await consumeRateLimit(dependencies, SUGGESTION_LIMIT, authorId);
  await getPlace(database, null, placeId);
  const columns = { correction: JSON.stringify(correction), note, createdAt: clock.now() };
  await database
    .insertInto('placeSuggestions')
    .values({ ...columns, placeId, authorId })
    .onConflict((conflict) =>
      // A new id, so that a curator cannot accept a text that they have not seen.
      conflict
        .columns(['placeId', 'authorId'])
        .doUpdateSet((eb) => ({ ...columns, id: eb.ref('excluded.id') })),
    )
    .execute();
}

function selectPendingSuggestions(database: Database) {
  return database
    .selectFrom('placeSuggestions as suggestions')
    .innerJoin('places', 'places.id', 'suggestions.placeId')
    .where(isPlaceVisible(null))
    .where(isUnsuspended('suggestions.authorId'));
}

export async function countSuggestions(database: Database): Promise<number> {
  const { suggestionCount } = await selectPendingSuggestions(database)
    .select((eb) => eb.fn.countAll<number>().as('suggestionCount'))
    .executeTakeFirstOrThrow();
  return suggestionCount;
}

/** Oldest first. */
export async function listSuggestions(
  database: Database,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<PlaceSuggestion>> {
  let query = selectPendingSuggestions(database)
    .selectAll('suggestions')
    .select(selectUserSummary('suggestions.authorId').$notNull().as('author'))
    .orderBy('suggestions.createdAt')
    .orderBy('suggestions.id')
    .limit(limit + 1);
  if (cursor)
    query = query.where(sql<boolean>`(suggestions.created_at, suggestions.id) > (${sql.join(cursor)})`);

  const { items: rows, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  const placeIds = rows.map(({ placeId }) => placeId);
  const placesById = await loadPlaces(database, placeIds);
  const items = rows.flatMap((row) => {
    const place = placesById.get(row.placeId);
    if (!place) return [];
    return {
      id: row.id,
      place,
      author: mapUserSummary(row.author),
      correction: placeCorrectionSchema.parse(row.correction),
      note: row.note,
      createdAt: row.createdAt.toISOString(),
    };
  });
  return { items, nextCursor };
}

export async function decideSuggestion(
  { transaction, now, recordAction }: Curation,
  id: string,
  isAccepted: boolean,
): Promise<void> {
  const { placeId, authorId, correction } = await transaction
    .deleteFrom('placeSuggestions')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundProblem('suggestion'));
  if (isAccepted) await applyCorrection(transaction, placeId, placeCorrectionSchema.parse(correction));
  await recordAction({
    type: isAccepted ? 'accept_suggestion' : 'decline_suggestion',
    targetType: 'place',
    targetId: placeId,
  });
  await notify(transaction, {
    kind: isAccepted ? 'suggestion_accepted' : 'suggestion_declined',
    subject: { type: 'place', id: placeId },
    recipientIds: [authorId],
    actorId: null,
    now,
  });
}
