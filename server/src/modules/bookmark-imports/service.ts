import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { enqueueJob } from '../../jobs/job.js';
import { lockBookmarks } from '../bookmarks/service.js';
import { findVisiblePlaceIds } from '../posts/post-places.js';
import { importBookmarksJob, saveMatches } from './jobs.js';
import { getImport } from './queries.js';
import { cleanText, readSavedPlaces } from './readers/index.js';
import { type BookmarkImport, UNRESOLVED_REASONS } from './schemas.js';

const MAX_FILE_NAME_LENGTH = 100;
// PostgreSQL takes 65,535 parameters a statement.
const INSERT_BATCH_SIZE = 2000;

/** Reads the whole file before it stores anything, then leaves the matching to a job. */
export async function startImport(
  { database, clock }: Dependencies,
  userId: string,
  file: { originalname: string; buffer: Buffer },
): Promise<BookmarkImport> {
  const places = readSavedPlaces(file.buffer);
  const fileName = cleanText(file.originalname, MAX_FILE_NAME_LENGTH);

  return runTransaction(database, async (transaction) => {
    const { id: importId } = await transaction
      .insertInto('bookmarkImports')
      .values({ userId, fileName, status: 'running', createdAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    const rows = places.map(({ location, ...place }, index) => ({
      importId,
      rowNumber: index + 1,
      ...place,
      ...location,
    }));
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      await transaction
        .insertInto('bookmarkImportRows')
        .values(rows.slice(start, start + INSERT_BATCH_SIZE))
        .execute();
    }
    await enqueueJob(transaction, importBookmarksJob, { importId, userId });
    return getImport(transaction, userId, importId);
  });
}

/** Bookmarks the place that the user chose for an unresolved row, or skips the row when `placeId` is null. */
export function resolveRow(
  { database, clock }: Dependencies,
  userId: string,
  { id: importId, rowNumber }: { id: string; rowNumber: number },
  placeId: string | null,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockBookmarks(transaction, userId);
    const row = await transaction
      .updateTable('bookmarkImportRows')
      .set({ outcome: 'skipped' })
      .where((eb) => eb.and({ importId, rowNumber }))
      .where(
        'importId',
        'in',
        transaction.selectFrom('bookmarkImports').select('id').where('userId', '=', userId),
      )
      .where('outcome', 'in', UNRESOLVED_REASONS)
      .returningAll()
      .executeTakeFirst();
    if (!row) throw createNotFoundProblem('unresolved row');
    if (placeId === null) return;

    const visibleIds = await findVisiblePlaceIds(transaction, userId, [placeId]);
    if (!visibleIds.has(placeId)) throw createNotFoundProblem('place');
    await saveMatches(transaction, userId, [{ row, match: { placeId } }], clock.now());
  });
}
