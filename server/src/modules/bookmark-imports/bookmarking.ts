import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { MAX_NOTE_LENGTH } from '../bookmarks/limits.js';
import { insertBookmarks } from '../bookmarks/service.js';
import type { ImportRow, RowMatch } from './matching.js';

interface MatchedRow {
  row: ImportRow;
  match: RowMatch;
}

/** Appends `addition` unless `note` holds it already, or has no room for it. */
function mergeNotes(note: string, addition: string): string {
  const mergedNote = `${note}\n\n${addition}`.trim();
  return note.includes(addition) || [...mergedNote].length > MAX_NOTE_LENGTH ? note : mergedNote;
}

/**
 * Bookmarks the places, and returns the ids of those that were not on the user's map. A place that several
 * rows or lists name keeps all their notes. A visited place is bookmarked only to keep a note.
 */
async function addToMap(
  transaction: Database,
  userId: string,
  entries: { placeId: string; note: string }[],
  now: Date,
): Promise<Set<string>> {
  const placeIds = sql<string>`ANY(${entries.map(({ placeId }) => placeId)}::uuid[])`;
  const bookmarks = await transaction
    .selectFrom('bookmarks')
    .select(['placeId', 'note'])
    .where('userId', '=', userId)
    .where('placeId', '=', placeIds)
    .execute();
  const visits = await transaction
    .selectFrom('visits')
    .select('placeId')
    .where('authorId', '=', userId)
    .where('placeId', '=', placeIds)
    .execute();
  const visitedIds = new Set(visits.map(({ placeId }) => placeId));

  const notes = new Map(bookmarks.map(({ placeId, note }) => [placeId, note]));
  for (const { placeId, note } of entries) {
    if (note !== '' || !visitedIds.has(placeId))
      notes.set(placeId, mergeNotes(notes.get(placeId) ?? '', note));
  }
  const mergedBookmarks = [...notes].map(([placeId, note]) => ({ placeId, note }));
  const addedIds = await insertBookmarks(transaction, userId, mergedBookmarks, now);
  await sql`
    UPDATE bookmarks SET note = merged.note
    FROM unnest(${[...notes.keys()]}::uuid[], ${[...notes.values()]}::text[]) AS merged (place_id, note)
    WHERE user_id = ${userId} AND bookmarks.place_id = merged.place_id AND bookmarks.note <> merged.note
  `.execute(transaction);
  return new Set(addedIds.filter((placeId) => !visitedIds.has(placeId)));
}

/** Bookmarks the matched rows, and records each row's outcome. The caller holds `lockBookmarks`. */
export async function saveMatches(
  transaction: Database,
  userId: string,
  matches: MatchedRow[],
  now: Date,
): Promise<void> {
  const entries = matches.flatMap(({ row, match }) =>
    'placeId' in match ? { ...match, note: row.note } : [],
  );
  const addedIds = await addToMap(transaction, userId, entries, now);
  const outcomes = matches.map(({ row, match }) => {
    // Deleting the id makes a second row for the same place a duplicate.
    const outcome =
      'reason' in match ? match.reason : addedIds.delete(match.placeId) ? 'imported' : 'duplicate';
    return { import_id: row.importId, row_number: row.rowNumber, outcome };
  });
  await sql`
    UPDATE bookmark_import_rows AS stored SET outcome = result.outcome
    FROM jsonb_populate_recordset(NULL::bookmark_import_rows, ${JSON.stringify(outcomes)}) AS result
    WHERE (stored.import_id, stored.row_number) = (result.import_id, result.row_number)`.execute(transaction);
}
