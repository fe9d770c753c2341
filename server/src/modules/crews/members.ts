import { type InferResult, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { type ChronologicalPageQuery, createPage, type Page } from '../../http/pagination.js';
import type { FeedItem } from '../feed/schemas.js';
import { listTimeline } from '../feed/timeline.js';
import { mapUserSummary } from '../users/mapper.js';
import { isUserAvailable } from '../visibility/conditions.js';
import { assertOwner, type CrewRow, getJoinedCrew } from './repository.js';
import type { CrewMember, MemberQuery } from './schemas.js';

/** Across a block, only the owner sees a member, and only an active one, so that removal stays possible. */
function selectMembers(database: Database, viewerId: string, crew: CrewRow) {
  const isAvailableMember = isUserAvailable(viewerId, 'users.id');
  return database
    .selectFrom('crewMembers')
    .innerJoin('users', 'users.id', 'crewMembers.userId')
    .selectAll('crewMembers')
    .select([
      'users.displayName',
      sql<string | null>`CASE WHEN ${isAvailableMember} THEN users.avatar_key END`.as('avatarKey'),
    ])
    .where('crewId', '=', crew.id)
    .where(sql<boolean>`(${isAvailableMember} OR (${crew.ownerId === viewerId} AND state = 'active'))`);
}

function mapMember(row: InferResult<ReturnType<typeof selectMembers>>[number], crew: CrewRow): CrewMember {
  return {
    crewId: row.crewId,
    userId: row.userId,
    user: mapUserSummary({ ...row, id: row.userId }),
    role: row.userId === crew.ownerId ? 'owner' : 'member',
    state: row.state,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function findVisibleMember(
  database: Database,
  viewerId: string,
  crew: CrewRow,
  userId: string,
): Promise<CrewMember | undefined> {
  const row = await selectMembers(database, viewerId, crew).where('userId', '=', userId).executeTakeFirst();
  return row && mapMember(row, crew);
}

/** Longest-standing first. */
export async function listMembers(
  database: Database,
  viewerId: string,
  crewId: string,
  { state, cursor, limit }: MemberQuery,
): Promise<Page<CrewMember>> {
  const crew = await getJoinedCrew(database, viewerId, crewId);
  if (state === 'pending') assertOwner(crew, viewerId);
  let query = selectMembers(database, viewerId, crew)
    .where('state', '=', state)
    .orderBy('crewMembers.updatedAt')
    .orderBy('userId')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(crew_members.updated_at, user_id) > (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [
    row.updatedAt,
    row.userId,
  ]);
  return { items: items.map((row) => mapMember(row, crew)), nextCursor };
}

/** Each post keeps its own visibility; membership grants none. */
export async function listMemberPosts(
  database: Database,
  viewerId: string,
  crewId: string,
  query: ChronologicalPageQuery,
): Promise<Page<FeedItem>> {
  await getJoinedCrew(database, viewerId, crewId);
  const authorIds = sql`SELECT user_id FROM crew_members WHERE crew_id = ${crewId} AND state = 'active'`;
  return listTimeline(database, viewerId, { authorIds, type: 'post' }, query);
}
