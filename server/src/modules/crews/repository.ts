import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { CrewMembers, Crews } from '../../database/schema.js';
import { createForbiddenProblem, createNotFoundProblem } from '../../http/problem.js';
import { addChatMember, removeChatMember } from '../chat/membership.js';
import { publishSubjectChange } from '../chat/subject.js';
import { isCrewMember, isCrewVisible } from '../visibility/conditions.js';

export type CrewRow = Selectable<Crews>;
type MemberRow = Selectable<CrewMembers>;

/** Also a check constraint on `crews.member_count`. */
export const MAX_MEMBER_COUNT = 200;

/** Serialises the writes to one crew. Throws a 404 unless the viewer may see its card. */
export async function lockCrew(transaction: Database, viewerId: string, crewId: string): Promise<CrewRow> {
  const crew = await transaction
    .selectFrom('crews')
    .selectAll()
    .where('id', '=', crewId)
    .where(isCrewVisible(viewerId))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!crew) throw createNotFoundProblem('crew');
  return crew;
}

/** Throws a 404 unless the viewer is an active member. */
export async function getJoinedCrew(database: Database, viewerId: string, crewId: string): Promise<CrewRow> {
  const crew = await database
    .selectFrom('crews')
    .selectAll()
    .where('id', '=', crewId)
    .where(isCrewMember(viewerId, 'crews.id'))
    .executeTakeFirst();
  if (!crew) throw createNotFoundProblem('crew content');
  return crew;
}

/** Reads the membership after it has the lock, so that no write follows a concurrent removal. */
export async function lockJoinedCrew(
  transaction: Database,
  viewerId: string,
  crewId: string,
): Promise<CrewRow> {
  await lockCrew(transaction, viewerId, crewId);
  return getJoinedCrew(transaction, viewerId, crewId);
}

export function assertOwner(crew: CrewRow, viewerId: string): void {
  if (crew.ownerId !== viewerId) throw createForbiddenProblem("The operation requires the crew's owner.");
}

export function findMember(database: Database, crewId: string, userId: string) {
  return database
    .selectFrom('crewMembers')
    .selectAll()
    .where((eb) => eb.and({ crewId, userId }))
    .executeTakeFirst();
}

export async function listActiveMemberIds(database: Database, crewId: string): Promise<string[]> {
  const members = await database
    .selectFrom('crewMembers')
    .select('userId')
    .where((eb) => eb.and({ crewId, state: 'active' }))
    .execute();
  return members.map(({ userId }) => userId);
}

/** The longest-standing member who is not suspended, or else the longest-standing one. */
export function findSuccessor(database: Database, crewId: string) {
  return database
    .selectFrom('crewMembers')
    .innerJoin('users', 'users.id', 'crewMembers.userId')
    .select(['userId', sql<boolean>`suspended_at IS NOT NULL`.as('isSuspended')])
    .where((eb) => eb.and({ crewId, state: 'active' }))
    .orderBy('isSuspended')
    .orderBy('crewMembers.updatedAt')
    .orderBy('userId')
    .limit(1)
    .executeTakeFirst();
}

async function revokeAccess(transaction: Database, crew: CrewRow, userId: string): Promise<void> {
  await removeChatMember(transaction, crew.chatId, userId);
  await transaction
    .deleteFrom('crewVotes')
    .where((eb) => eb.and({ crewId: crew.id, userId }))
    .execute();
  await transaction
    .deleteFrom('outingRsvps')
    .where('userId', '=', userId)
    .where('outingId', 'in', transaction.selectFrom('outings').select('id').where('crewId', '=', crew.id))
    .execute();
}

/** With `deleteMember`, the only write to a membership, so that only active members chat, vote and reply. */
export async function setMemberState(
  transaction: Database,
  crew: CrewRow,
  member: Pick<MemberRow, 'userId' | 'state' | 'updatedAt'>,
): Promise<void> {
  if (member.state === 'active') await addChatMember(transaction, crew.chatId, member.userId);
  if (member.state === 'removed') await revokeAccess(transaction, crew, member.userId);
  const values = member.state === 'pending' ? member : { ...member, wasRemoved: member.state === 'removed' };
  await transaction
    .insertInto('crewMembers')
    .values({ crewId: crew.id, ...values })
    .onConflict((conflict) => conflict.columns(['crewId', 'userId']).doUpdateSet(values))
    .execute();
  await publishSubjectChange(transaction, 'crew', crew, member.userId);
}

export async function deleteMember(transaction: Database, crew: CrewRow, userId: string): Promise<void> {
  await revokeAccess(transaction, crew, userId);
  await transaction
    .deleteFrom('crewMembers')
    .where((eb) => eb.and({ crewId: crew.id, userId }))
    .execute();
  await publishSubjectChange(transaction, 'crew', crew, userId);
}
