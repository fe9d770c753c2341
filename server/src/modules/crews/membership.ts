import { HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { deleteChat } from '../chat/membership.js';
import { publishSubjectChange } from '../chat/subject.js';
import type { NotificationKind } from '../notifications/kinds.js';
import { notify } from '../notifications/service.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { isUnsuspended } from '../visibility/conditions.js';
import { findVisibleMember } from './members.js';
import { createClosedRequestProblem, createCrewFullProblem } from './problems.js';
import {
  assertOwner,
  type CrewRow,
  deleteMember,
  findMember,
  findSuccessor,
  lockCrew,
  MAX_MEMBER_COUNT,
  setMemberState,
} from './repository.js';
import type { CrewMember } from './schemas.js';

interface MemberKey {
  crewId: string;
  userId: string;
}

interface CrewNotice {
  kind: Extract<NotificationKind, `crew_${string}`>;
  recipientId: string;
  actorId?: string;
  now: Date;
}

const JOIN_LIMIT: RateLimit = { name: 'crew_joins_per_user_hour', maxRequests: 60, windowMs: HOUR_MS };

function notifyAboutCrew(transaction: Database, { id, name }: CrewRow, notice: CrewNotice): Promise<void> {
  const { kind, recipientId, actorId = null, now } = notice;
  const subject = { type: 'crew', id, name } as const;
  return notify(transaction, { kind, subject, recipientIds: [recipientId], actorId, now });
}

function assertNotFull(crew: CrewRow): void {
  if (crew.memberCount >= MAX_MEMBER_COUNT) throw createCrewFullProblem(MAX_MEMBER_COUNT);
}

async function getVisibleMember(database: Database, viewerId: string, crew: CrewRow, userId: string) {
  const member = await findVisibleMember(database, viewerId, crew, userId);
  if (!member) throw createNotFoundProblem('member');
  return member;
}

/** Joins an open crew, or else asks to. A removed member always has to ask. Idempotent. */
export async function joinCrew(
  dependencies: Dependencies,
  userId: string,
  crewId: string,
): Promise<CrewMember> {
  await consumeRateLimit(dependencies, JOIN_LIMIT, userId);
  return runTransaction(dependencies.database, async (transaction) => {
    const crew = await lockCrew(transaction, userId, crewId);
    const member = await findMember(transaction, crewId, userId);
    const state = crew.joinMode === 'open' && !member?.wasRemoved ? 'active' : 'pending';
    if (member?.state !== 'active' && member?.state !== state) {
      assertNotFull(crew);
      const now = dependencies.clock.now();
      await setMemberState(transaction, crew, { userId, state, updatedAt: now });
      if (state === 'pending') {
        const notice = { kind: 'crew_request', recipientId: crew.ownerId, actorId: userId, now } as const;
        await notifyAboutCrew(transaction, crew, notice);
      }
    }
    return getVisibleMember(transaction, userId, crew, userId);
  });
}

/** Idempotent. */
export function approveMember(
  { database, clock }: Dependencies,
  viewerId: string,
  { crewId, userId }: MemberKey,
): Promise<CrewMember> {
  return runTransaction(database, async (transaction) => {
    const crew = await lockCrew(transaction, viewerId, crewId);
    assertOwner(crew, viewerId);
    const member = await findVisibleMember(transaction, viewerId, crew, userId);
    if (member?.state === 'active') return member;
    if (member?.state !== 'pending') throw createClosedRequestProblem();
    assertNotFull(crew);
    const now = clock.now();
    await setMemberState(transaction, crew, { userId, state: 'active', updatedAt: now });
    await notifyAboutCrew(transaction, crew, { kind: 'crew_approved', recipientId: userId, now });
    return getVisibleMember(transaction, viewerId, crew, userId);
  });
}

async function setOwner(transaction: Database, crew: CrewRow, ownerId: string, now: Date): Promise<void> {
  await transaction.updateTable('crews').set({ ownerId }).where('id', '=', crew.id).execute();
  await publishSubjectChange(transaction, 'crew', crew);
  await notifyAboutCrew(transaction, crew, { kind: 'crew_new_owner', recipientId: ownerId, now });
}

export function transferOwnership(
  { database, clock }: Dependencies,
  viewerId: string,
  { crewId, userId }: MemberKey,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const crew = await lockCrew(transaction, viewerId, crewId);
    assertOwner(crew, viewerId);
    const member = await findMember(transaction, crewId, userId);
    if (member?.state !== 'active') throw createNotFoundProblem('member');
    if (userId !== viewerId) await setOwner(transaction, crew, userId, clock.now());
  });
}

/** An owner is succeeded by the longest-standing member. A crew with no member left is deleted. */
async function leaveCrew(transaction: Database, crew: CrewRow, userId: string, now: Date): Promise<void> {
  await deleteMember(transaction, crew, userId);
  if (userId !== crew.ownerId) return;
  const successor = await findSuccessor(transaction, crew.id);
  if (successor) return setOwner(transaction, crew, successor.userId, now);
  await transaction.deleteFrom('crews').where('id', '=', crew.id).execute();
  await deleteChat(transaction, crew.chatId);
}

/** The user leaves or withdraws a request; the owner removes a member or declines a request. Idempotent. */
export function endMembership(
  { database, clock }: Dependencies,
  viewerId: string,
  { crewId, userId }: MemberKey,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const crew = await lockCrew(transaction, viewerId, crewId);
    const isSelf = userId === viewerId;
    if (!isSelf) assertOwner(crew, viewerId);
    const member = await findMember(transaction, crewId, userId);
    if (!member || member.state === 'removed') return;

    const now = clock.now();
    const isRemoval = !isSelf && member.state === 'active';
    if (isRemoval || member.wasRemoved) {
      await setMemberState(transaction, crew, { userId, state: 'removed', updatedAt: now });
    } else {
      await leaveCrew(transaction, crew, userId, now);
    }
    if (!isSelf) {
      const kind = isRemoval ? 'crew_removed' : 'crew_declined';
      await notifyAboutCrew(transaction, crew, { kind, recipientId: userId, now });
    }
  });
}

function selectUserCrewsForUpdate(transaction: Database, userId: string) {
  return transaction
    .selectFrom('crews')
    .innerJoin('crewMembers', 'crewMembers.crewId', 'crews.id')
    .selectAll('crews')
    .where('userId', '=', userId)
    .where('state', '<>', 'removed')
    .orderBy('crews.id')
    .forNoKeyUpdate('crews');
}

/** For account deletion. The user's row cannot be deleted before this has run. */
export async function removeUserFromCrews(transaction: Database, userId: string, now: Date): Promise<void> {
  const crews = await selectUserCrewsForUpdate(transaction, userId).execute();
  for (const crew of crews) await leaveCrew(transaction, crew, userId, now);
}

/** Call this after the suspension of `userId` starts or ends. A suspended owner cannot manage a crew. */
export async function replaceSuspendedOwners(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const crews = await selectUserCrewsForUpdate(transaction, userId)
    .where((eb) => eb.not(isUnsuspended('crews.ownerId')))
    .execute();
  for (const crew of crews) {
    const successor = await findSuccessor(transaction, crew.id);
    if (successor && !successor.isSuspended) await setOwner(transaction, crew, successor.userId, now);
  }
}
