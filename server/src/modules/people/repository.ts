import { type InferResult, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { computeJaccard } from '../matching/jaccard.js';
import { mapUserSummary } from '../users/mapper.js';
import { isUserVisible } from '../visibility/conditions.js';
import type { FollowState, Person } from './schemas.js';

/** All users, with the columns that `mapPerson` takes. The caller adds the visibility condition. */
export function selectPeople(database: Database, viewerId: string) {
  return database.selectFrom('users').select([
    'users.id',
    'users.displayName',
    'users.avatarKey',
    'users.tasteTags',
    sql<string[]>`(SELECT taste_tags FROM users AS viewer WHERE viewer.id = ${viewerId})`.as(
      'viewerTasteTags',
    ),
    sql<FollowState>`coalesce(
        (SELECT state::text FROM follows WHERE follower_id = ${viewerId} AND followee_id = users.id), 'none'
      )`.as('followState'),
  ]);
}

export function mapPerson(row: InferResult<ReturnType<typeof selectPeople>>[number]): Person {
  return {
    ...mapUserSummary(row),
    tasteTags: row.tasteTags,
    tasteMatch: computeJaccard(row.tasteTags, row.viewerTasteTags),
    followState: row.followState,
  };
}

/** Throws a 404 unless the viewer may see the user. */
export async function getVisibleUser(database: Database, viewerId: string, userId: string) {
  const user = await database
    .selectFrom('users')
    .select(['id', 'requiresFollowerApproval'])
    .where('id', '=', userId)
    .where(isUserVisible(viewerId))
    .executeTakeFirst();
  if (!user) throw createNotFoundProblem('user');
  return user;
}

/** Serialises follows and blocks between two users, so that no follow outlives a concurrent block. */
export async function lockUserPair(transaction: Database, firstId: string, secondId: string): Promise<void> {
  const pairKey = [firstId, secondId].sort().join();
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${pairKey}, 0))`.execute(transaction);
}
