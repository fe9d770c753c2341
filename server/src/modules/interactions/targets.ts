import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { isPostVisible, isSnapVisible, isStoryVisible } from '../visibility/conditions.js';

/**
 * The content that takes likes and comments. A new type adds one entry here, and
 * `createInteractionRoutes(type)` to its router. Its table needs `id`, `author_id`, `like_count` and `comment_count`.
 */
export const TARGET_TYPES = {
  post: { table: 'posts', path: '/posts', schemaName: 'Post', isVisible: isPostVisible },
  snap: { table: 'snaps', path: '/snaps', schemaName: 'Snap', isVisible: isSnapVisible },
  story: { table: 'stories', path: '/stories', schemaName: 'Story', isVisible: isStoryVisible },
} as const;

export type TargetType = keyof typeof TARGET_TYPES;

export interface Target {
  type: TargetType;
  id: string;
}

/** Throws a 404 unless the viewer may see the target. */
export async function getVisibleTarget(database: Database, viewerId: string, target: Target) {
  const { table, isVisible } = TARGET_TYPES[target.type];
  const row = await database
    .selectFrom(table)
    .select('authorId')
    .where('id', '=', target.id)
    .where(isVisible(viewerId))
    .executeTakeFirst();
  if (!row) throw createNotFoundProblem(target.type);
  return row;
}

/** Serialises the transaction with other interactions on `target`, and with its edits and deletion. */
export async function lockTarget(transaction: Database, target: Target): Promise<void> {
  await transaction
    .selectFrom(TARGET_TYPES[target.type].table)
    .select('id')
    .where('id', '=', target.id)
    .forNoKeyUpdate()
    .execute();
}

export async function adjustCounter(
  transaction: Database,
  target: Target,
  counter: 'likeCount' | 'commentCount',
  delta: number,
): Promise<void> {
  if (delta === 0) return;
  await transaction
    .updateTable(TARGET_TYPES[target.type].table)
    .set(counter, sql`${sql.ref(counter)} + ${delta}`)
    .where('id', '=', target.id)
    .execute();
}

/** Call this in the transaction that deletes `target`. */
export async function deleteInteractions(transaction: Database, target: Target): Promise<void> {
  for (const table of ['likes', 'comments'] as const) {
    await transaction
      .deleteFrom(table)
      .where('targetType', '=', target.type)
      .where('targetId', '=', target.id)
      .execute();
  }
}
