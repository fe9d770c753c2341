import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

export const PREPARED_PREFIX = '/* prepared */';

const statementNamesByText = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!text.startsWith(PREPARED_PREFIX)) return undefined;
  const name = statementNamesByText.get(text) ?? `platepin_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return name;
}

// The promise API of `pg` has its callback allocated in V8's old generation, which keeps every result in memory
// until a full garbage collection.
function sendQuery(client: pg.PoolClient, text: string, values: unknown[]): Promise<pg.QueryResult> {
  return new Promise((resolve, reject) => {
    client.query({ name: getStatementName(text), text, values }, (error: Error | null, result) =>
      error ? reject(error) : resolve(result),
    );
  });
}

/** `pool` for Kysely, which names no statement. `pg` prepares a statement that has a name. */
export function adaptPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) => sendQuery(client, text, values);
      const release = (isBroken?: boolean) => client.release(isBroken);
      // The cast leaves out the overload for cursors, which the dialect is not configured to use.
      return { query, release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
