import { type InferResult, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.js';
import { type ChronologicalPageQuery, createPage, type Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { matchesSearchName } from '../../text/name-search.js';
import { loadMatchProfile, type MatchProfile } from '../matching/profile.js';
import { roundDistanceM, selectCrewScore } from '../matching/score.js';
import { type Position, selectDistanceM } from '../places/geometry.js';
import { getRegion } from '../regions/catalog.js';
import { mapUserSummary } from '../users/mapper.js';
import { selectUserSummary } from '../users/repository.js';
import { isCrewMember, isCrewVisible, isUserAvailable } from '../visibility/conditions.js';
import { MAX_MEMBER_COUNT } from './repository.js';
import type { Crew, CrewQuery } from './schemas.js';

const PREVIEW_MEMBER_COUNT = 3;

/** For a query on `crews` joined with `regions`. */
function selectScore({ tasteTags, origin }: MatchProfile) {
  const distanceM = selectDistanceM(origin, 'regions');
  return selectCrewScore({ tasteTags, tagIdsColumn: 'crews.tagIds', distanceM });
}

function selectVisibleCrews(database: Database, viewerId: string) {
  return database
    .selectFrom('crews')
    .innerJoin('regions', 'regions.id', 'crews.regionId')
    .where(isCrewVisible(viewerId));
}

/** The crews that the viewer may see, with the columns that `mapCrew` takes. */
function selectCrews(database: Database, profile: MatchProfile) {
  const { viewerId } = profile;
  const previewMembers = database
    .selectFrom('crewMembers')
    .innerJoin('users', 'users.id', 'crewMembers.userId')
    .select(['users.id', 'users.displayName', 'users.avatarKey'])
    .where(sql<boolean>`crew_members.crew_id = crews.id AND membership.state = 'active'`)
    .where('crewMembers.state', '=', 'active')
    .where(isUserAvailable(viewerId, 'users.id'))
    .orderBy('crewMembers.updatedAt')
    .orderBy('crewMembers.userId')
    .limit(PREVIEW_MEMBER_COUNT);
  return selectVisibleCrews(database, viewerId)
    .leftJoin('crewMembers as membership', (join) =>
      join.onRef('membership.crewId', '=', 'crews.id').on('membership.userId', '=', viewerId),
    )
    .selectAll('crews')
    .select([
      'membership.state as memberState',
      'membership.updatedAt as memberSince',
      selectUserSummary('crews.ownerId').$notNull().as('owner'),
      sql<boolean>`${isUserAvailable(viewerId, 'crews.ownerId')}`.as('isOwnerAvailable'),
      jsonArrayFrom(previewMembers).as('previewMembers'),
      sql<number>`(
        SELECT count(*) FROM crew_members AS requests
        WHERE crews.owner_id = ${viewerId} AND requests.crew_id = crews.id AND requests.state = 'pending'
          AND ${isUserAvailable(viewerId, 'requests.userId')}
      )`.as('requestCount'),
      selectDistanceM(profile.origin, 'regions').as('distanceM'),
      selectScore(profile).as('matchScore'),
    ]);
}

function mapCrew(row: InferResult<ReturnType<typeof selectCrews>>[number], viewerId: string): Crew {
  return {
    id: row.id,
    ownerId: row.ownerId,
    owner: mapUserSummary({ ...row.owner, avatarKey: row.isOwnerAvailable ? row.owner.avatarKey : null }),
    name: row.name,
    description: row.description,
    tagIds: row.tagIds,
    regionId: row.regionId,
    region: getRegion(row.regionId),
    joinMode: row.joinMode,
    memberCount: row.memberCount,
    isFull: row.memberCount >= MAX_MEMBER_COUNT,
    hidden: row.hidden,
    isRemoved: row.isRemoved,
    viewerState: row.memberState ?? 'none',
    isOwner: row.ownerId === viewerId,
    chatId: row.memberState === 'active' ? row.chatId : null,
    memberPreview: row.previewMembers.map(mapUserSummary),
    requestCount: row.requestCount,
    distanceM: roundDistanceM(row.distanceM),
    matchScore: row.matchScore,
  };
}

export async function getCrew(
  database: Database,
  viewerId: string,
  crewId: string,
  position?: Partial<Position>,
): Promise<Crew> {
  const profile = await loadMatchProfile(database, viewerId, position);
  const row = await selectCrews(database, profile).where('crews.id', '=', crewId).executeTakeFirst();
  if (!row) throw createNotFoundProblem('crew');
  return mapCrew(row, viewerId);
}

/** Best match first. Every candidate is scored, and only one page is read in full. */
export async function listCrews(
  database: Database,
  viewerId: string,
  { q, cursor, limit, ...position }: CrewQuery,
): Promise<Page<Crew>> {
  const profile = await loadMatchProfile(database, viewerId, position);
  const score = selectScore(profile);
  let pageIds = selectVisibleCrews(database, viewerId)
    .select('crews.id')
    .where(
      q ? matchesSearchName('crews.searchName', q) : sql<boolean>`NOT ${isCrewMember(viewerId, 'crews.id')}`,
    )
    .orderBy(score, 'desc')
    .orderBy('crews.id', 'desc')
    .limit(limit + 1);
  if (cursor) pageIds = pageIds.where(sql<boolean>`(${score}, crews.id) < (${sql.join(cursor)})`);

  const rows = await selectCrews(database, profile)
    .where('crews.id', 'in', pageIds)
    .orderBy('matchScore', 'desc')
    .orderBy('crews.id', 'desc')
    .execute();
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.matchScore, row.id]);
  return { items: items.map((row) => mapCrew(row, viewerId)), nextCursor };
}

/** The crews that the viewer has joined or asked to join, latest first. */
export async function listOwnCrews(
  database: Database,
  viewerId: string,
  { cursor, limit }: ChronologicalPageQuery,
): Promise<Page<Crew>> {
  let query = selectCrews(database, await loadMatchProfile(database, viewerId))
    .where('membership.state', 'in', ['active', 'pending'])
    .orderBy('membership.updatedAt', 'desc')
    .orderBy('crews.id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where(sql<boolean>`(membership.updated_at, crews.id) < (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [row.memberSince, row.id]);
  return { items: items.map((row) => mapCrew(row, viewerId)), nextCursor };
}
