import { expressionBuilder, type Insertable, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.js';
import type { DB, Users } from '../../database/schema.js';

/** A subquery for `.select()` whose result `mapUserSummary` takes; null when `userColumn` is null. */
export function selectUserSummary(userColumn: string) {
  return jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom('users as summary')
      .select(['summary.id', 'summary.displayName', 'summary.avatarKey'])
      .where('summary.id', '=', sql.ref<string>(userColumn)),
  );
}

export function getUser(database: Database, userId: string) {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

export function findOrCreateUser(database: Database, user: Insertable<Users>) {
  return (
    database
      .insertInto('users')
      .values(user)
      // Unlike DO NOTHING, this returns the existing row.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: user.email }))
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}

/** Returns false when `email` has no account. */
export async function grantCuratorRole(database: Database, email: string): Promise<boolean> {
  const result = await database
    .updateTable('users')
    .set({ role: 'curator' })
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return result.numUpdatedRows > 0n;
}
