import type { Database } from '../../src/database/connection.js';
import type { TestServer } from './server.js';

/** The number of SQL statements that `action` runs on the database that it is given. */
export async function countQueries(server: TestServer, action: (database: Database) => Promise<unknown>) {
  let queryCount = 0;
  await action(
    server.database.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        queryCount += 1;
        return result;
      },
    }),
  );
  return queryCount;
}
