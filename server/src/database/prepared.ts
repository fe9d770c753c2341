import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './connection.js';
import { PREPARED_PREFIX } from './pool-adapter.js';

/**
 * Runs `query` as a statement that each connection parses once, and whose plan PostgreSQL may reuse. It needs a
 * fixed text (`= ANY`, not an `IN` list), one plan that suits all values, and named result columns: a prepared
 * `SELECT *` fails once a migration adds a column.
 */
export async function executePrepared<Row>(
  database: Database,
  query: Compilable<Row> | CompiledQuery<Row>,
): Promise<Row[]> {
  const compiled = 'compile' in query ? query.compile() : query;
  const { rows } = await database.executeQuery<Row>({ ...compiled, sql: PREPARED_PREFIX + compiled.sql });
  return rows;
}
