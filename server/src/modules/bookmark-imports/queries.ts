import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import {
  type ChronologicalPageQuery,
  createPage,
  getChronologicalKeys,
  type Page,
} from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import {
  type BookmarkImport,
  type ImportSummary,
  UNRESOLVED_REASONS,
  type UnresolvedReason,
} from './schemas.js';

function selectSummaries(database: Database, userId: string) {
  return database
    .selectFrom('bookmarkImports')
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('bookmarkImportRows')
          .whereRef('importId', '=', 'bookmarkImports.id')
          .select(({ fn }) => [
            fn.countAll<number>().as('rowCount'),
            fn.countAll<number>().filterWhere('outcome', '<>', 'pending').as('processedCount'),
            fn.countAll<number>().filterWhere('outcome', '=', 'imported').as('importedCount'),
            fn.countAll<number>().filterWhere('outcome', '=', 'duplicate').as('duplicateCount'),
            fn.countAll<number>().filterWhere('outcome', 'in', UNRESOLVED_REASONS).as('unresolvedCount'),
          ])
          .as('counts'),
      (join) => join.onTrue(),
    )
    .select(['id', 'fileName', 'status', 'createdAt'])
    .selectAll('counts')
    .where('userId', '=', userId);
}

function mapSummary(row: Omit<ImportSummary, 'createdAt'> & { createdAt: Date }): ImportSummary {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** Newest first. */
export async function listImports(
  database: Database,
  userId: string,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<ImportSummary>> {
  let query = selectSummaries(database, userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(created_at, id) < (${sql.join(cursor)})`);
  const { items, nextCursor } = createPage(await query.execute(), limit, getChronologicalKeys);
  return { items: items.map(mapSummary), nextCursor };
}

export async function getImport(
  database: Database,
  userId: string,
  importId: string,
): Promise<BookmarkImport> {
  const summary = await selectSummaries(database, userId).where('id', '=', importId).executeTakeFirst();
  if (!summary) throw createNotFoundProblem('bookmark import');
  if (summary.status === 'running') return { ...mapSummary(summary), unresolvedRows: [] };

  const unresolvedRows = await database
    .selectFrom('bookmarkImportRows')
    .select(['rowNumber', 'name', 'note', 'address', 'lat', 'lng', 'outcome as reason'])
    .$narrowType<{ reason: UnresolvedReason }>()
    .where('importId', '=', importId)
    .where('outcome', 'in', UNRESOLVED_REASONS)
    .orderBy('rowNumber')
    .execute();
  return { ...mapSummary(summary), unresolvedRows };
}
