import { splitIntoBatches } from '../../batches.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { enqueueJob } from '../../jobs/job.js';
import { lockBookmarks } from '../bookmarks/service.js';
import { createTappedPlace } from '../places/service.js';
import { findVisiblePlaceIds } from '../posts/post-places.js';
import { saveMatches } from './bookmarking.js';
import { importBookmarksJob } from './jobs.js';
import { getImport } from './queries.js';
import { readUploadedFile } from './readers/process.js';
import { type BookmarkImport, type RowResolution, UNRESOLVED_REASONS } from './schemas.js';
import { cleanText, truncateText } from './text.js';

const MAX_FILE_NAME_LENGTH = 100;
// Small enough that building a statement does not delay other requests.
const INSERT_BATCH_SIZE = 500;

/** Reads the whole file before it stores anything, then leaves the matching to a job. */
export async function startImport(
  { database, clock }: Dependencies,
  userId: string,
  file: { originalname: string; buffer: Buffer },
): Promise<BookmarkImport> {
  const places = await readUploadedFile(file.buffer);
  const fileName = truncateText(cleanText(file.originalname), MAX_FILE_NAME_LENGTH);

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
    for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
      await transaction.insertInto('bookmarkImportRows').values(batch).execute();
    }
    await enqueueJob(transaction, importBookmarksJob, { importId, userId });
    return getImport(transaction, userId, importId);
  });
}

/** Bookmarks the place or the point that the user chose for an unresolved row, or skips the row. */
export function resolveRow(
  { database, clock }: Dependencies,
  userId: string,
  { id: importId, rowNumber }: { id: string; rowNumber: number },
  resolution: RowResolution,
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

    const now = clock.now();
    const placeId =
      'placeId' in resolution
        ? resolution.placeId
        : await createTappedPlace(transaction, {
            ...resolution,
            address: row.address,
            createdBy: userId,
            now,
          });
    if (placeId === null) return;

    const visibleIds = await findVisiblePlaceIds(transaction, userId, [placeId]);
    if (!visibleIds.has(placeId)) throw createNotFoundProblem('place');
    await saveMatches(transaction, userId, [{ row, match: { placeId } }], now);
  });
}
