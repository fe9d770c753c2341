import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { createPage, type Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { createSearchName, matchesSearchName } from '../../text/name-search.js';
import { isAmongAvailableUsers, isUserVisible } from '../visibility/conditions.js';
import { mapPerson, selectPeople } from './repository.js';
import type { Person, PersonSearchQuery, Profile } from './schemas.js';

const MATCH_COUNT = 200;
const SUGGESTION_COUNT = 20;
const SUGGESTION_SOURCE_ENTRY_COUNT = 300;

export async function getProfile(database: Database, viewerId: string, userId: string): Promise<Profile> {
  const selectFollowCount = (ownColumn: string, otherColumn: string) => sql<number>`(
    SELECT count(*) FROM follows
    WHERE ${sql.ref(ownColumn)} = users.id AND state = 'accepted' AND ${isAmongAvailableUsers(viewerId, otherColumn)}
  )`;
  const row = await selectPeople(database, viewerId)
    .select([
      'users.bio',
      selectFollowCount('follows.followeeId', 'follows.followerId').as('followerCount'),
      selectFollowCount('follows.followerId', 'follows.followeeId').as('followingCount'),
      sql<boolean>`EXISTS (
        SELECT FROM follows WHERE follower_id = users.id AND followee_id = ${viewerId} AND state = 'accepted'
      )`.as('isFollower'),
    ])
    .where('users.id', '=', userId)
    .where(isUserVisible(viewerId))
    .executeTakeFirst();
  if (!row) throw createNotFoundProblem('user');
  const { bio, isFollower, followerCount, followingCount } = row;
  return { ...mapPerson(row), bio, isFollower, followerCount, followingCount };
}

/** A bounded set of matches: the viewer's followees, the first that start with `text`, and some that contain it. */
function selectMatchingUserIds(viewerId: string, text: string) {
  const name = sql`search_name COLLATE "C"`;
  return sql<string>`ANY(ARRAY(
    SELECT id FROM follows JOIN users ON users.id = followee_id
    WHERE follower_id = ${viewerId} AND strpos(search_name, ${createSearchName(text)}) > 0
    UNION
    (SELECT id FROM users WHERE starts_with(${name}, ${createSearchName(text)}) ORDER BY ${name} LIMIT ${MATCH_COUNT})
    UNION
    (SELECT id FROM users WHERE ${matchesSearchName('users.searchName', text)} LIMIT ${MATCH_COUNT})
  ))`;
}

/** Shortest name first, which puts an exact match on top. */
export async function searchPeople(
  database: Database,
  viewerId: string,
  { q, cursor, limit }: PersonSearchQuery,
): Promise<Page<Person>> {
  let query = selectPeople(database, viewerId)
    .select(sql<number>`length(users.search_name)`.as('nameLength'))
    .where('users.id', '=', selectMatchingUserIds(viewerId, q))
    .where('users.id', '<>', viewerId)
    .where(isUserVisible(viewerId))
    .orderBy('nameLength')
    .orderBy('users.id')
    .limit(limit + 1);
  if (cursor)
    query = query.where(sql<boolean>`(length(users.search_name), users.id) > (${sql.join(cursor)})`);

  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [row.nameLength, row.id]);
  return { items: items.map(mapPerson), nextCursor };
}

/** Recent public authors whom the viewer does not follow, best taste match first. Following one fills the feed. */
export async function suggestPeople(database: Database, viewerId: string): Promise<Page<Person>> {
  const recentAuthorIds = database
    .selectFrom('feedEntries')
    .select('authorId')
    .where(sql<boolean>`visibility = 'public' AND NOT hidden`)
    .orderBy('createdAt', 'desc')
    .limit(SUGGESTION_SOURCE_ENTRY_COUNT);
  const rows = await selectPeople(database, viewerId)
    .where('users.id', 'in', recentAuthorIds)
    .where('users.id', '<>', viewerId)
    .where(isUserVisible(viewerId))
    .orderBy('users.id')
    .execute();
  const items = rows
    .map(mapPerson)
    .filter((person) => person.followState === 'none')
    .sort((first, second) => second.tasteMatch - first.tasteMatch)
    .slice(0, SUGGESTION_COUNT);
  return { items, nextCursor: null };
}
