import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { type ChronologicalPageQuery, createPage, type Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { revokeUserSessions } from '../auth/sessions.js';
import { replaceSuspendedOwners } from '../crews/membership.js';
import type { Curation } from '../curator-actions/service.js';
import { adjustLikeCounts } from '../interactions/likes.js';
import { removeUserFromMeetups } from '../meetups/service.js';
import { notify } from '../notifications/service.js';
import { refreshPlaceStatistics } from '../posts/place-statistics.js';
import { mapUserSummary } from '../users/mapper.js';
import { createCuratorSuspensionProblem } from './problems.js';
import type { Suspension } from './schemas.js';

function lockMember(transaction: Database, memberId: string) {
  return transaction
    .selectFrom('users')
    .select(['role', 'suspendedAt'])
    .where('id', '=', memberId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundProblem('user'));
}

async function setSuspended(
  { transaction, now, recordAction }: Curation,
  memberId: string,
  isSuspended: boolean,
) {
  await transaction
    .updateTable('users')
    .set({ suspendedAt: isSuspended ? now : null })
    .where('id', '=', memberId)
    .execute();
  await recordAction({
    type: isSuspended ? 'suspend_member' : 'lift_suspension',
    targetType: 'user',
    targetId: memberId,
    memberId,
  });
  await notify(transaction, {
    kind: isSuspended ? 'account_suspended' : 'suspension_lifted',
    subject: { type: 'user', id: memberId },
    recipientIds: [memberId],
    actorId: null,
    now,
  });
  await replaceSuspendedOwners(transaction, memberId, now);
  await adjustLikeCounts(transaction, memberId, isSuspended ? -1 : 1);

  const places = await transaction
    .selectFrom('posts')
    .innerJoin('postPlaces', 'postPlaces.postId', 'posts.id')
    .select('placeId')
    .distinct()
    .where((eb) => eb.and({ authorId: memberId, visibility: 'public' }))
    .execute();
  const placeIds = places.map(({ placeId }) => placeId);
  await refreshPlaceStatistics(transaction, placeIds, now);
}

/** Idempotent. The visibility module hides the member's profile, content and share links. */
export async function suspendMember(curation: Curation, memberId: string): Promise<void> {
  const { transaction, now } = curation;
  const member = await lockMember(transaction, memberId);
  if (member.role === 'curator') throw createCuratorSuspensionProblem();
  if (member.suspendedAt) return;
  await revokeUserSessions(transaction, memberId);
  await removeUserFromMeetups(transaction, memberId, now);
  await setSuspended(curation, memberId, true);
}

/** Idempotent. Cancelled meetups stay cancelled, and content that a curator hid stays hidden. */
export async function liftSuspension(curation: Curation, memberId: string): Promise<void> {
  const member = await lockMember(curation.transaction, memberId);
  if (member.suspendedAt) await setSuspended(curation, memberId, false);
}

export async function listSuspensions(
  database: Database,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<Suspension>> {
  let query = database
    .selectFrom('users')
    .select(['id', 'displayName', 'avatarKey', 'suspendedAt'])
    .where('suspendedAt', 'is not', null)
    .$narrowType<{ suspendedAt: Date }>()
    .orderBy('suspendedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(suspended_at, id) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [row.suspendedAt, row.id]);
  return {
    items: items.map((row) => ({ member: mapUserSummary(row), suspendedAt: row.suspendedAt.toISOString() })),
    nextCursor,
  };
}
