import { type InferResult, sql } from 'kysely';
import { addMilliseconds, HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { MatchProfile } from '../matching/profile.js';
import { selectMeetupScore } from '../matching/score.js';
import { selectDistanceM } from '../places/geometry.js';
import { selectUserSummary } from '../users/repository.js';
import { isMeetupVisible, isUserAvailable } from '../visibility/conditions.js';

const SOON_MS = 48 * HOUR_MS;

/** For a query on `meetups`. */
export function selectMatch({ tasteTags, origin }: MatchProfile, now: Date) {
  const distanceM = selectDistanceM(origin, 'meetups');
  const startsSoon = sql<boolean>`(meetups.starts_at <= ${addMilliseconds(now, SOON_MS)})`;
  const score = selectMeetupScore({ tasteTags, tagIdsColumn: 'meetups.tagIds', distanceM }, startsSoon);
  return { distanceM, startsSoon, score };
}

/** The meetups that the viewer may see, with the columns that `mapMeetup` takes. */
export function selectMeetups(database: Database, profile: MatchProfile, now: Date) {
  const { distanceM, startsSoon, score } = selectMatch(profile, now);
  return database
    .selectFrom('meetups')
    .leftJoin('meetupMembers as membership', (join) =>
      join.onRef('membership.meetupId', '=', 'meetups.id').on('membership.userId', '=', profile.viewerId),
    )
    .selectAll('meetups')
    .select([
      'membership.state as memberState',
      selectUserSummary('meetups.hostId').$notNull().as('host'),
      sql<boolean>`${isUserAvailable(profile.viewerId, 'meetups.hostId')}`.as('isHostAvailable'),
      sql<number>`(
        SELECT count(*) FROM meetup_members AS requests
        WHERE meetups.host_id = ${profile.viewerId} AND requests.meetup_id = meetups.id AND requests.state = 'requested'
      )`.as('requestCount'),
      distanceM.as('distanceM'),
      startsSoon.as('startsSoon'),
      score.as('matchScore'),
    ])
    .where(isMeetupVisible(profile.viewerId));
}

export type MatchedMeetupRow = InferResult<ReturnType<typeof selectMeetups>>[number];

/** A meetup's members in every state, with the columns that `mapParticipant` takes. */
export function selectParticipants(database: Database, viewerId: string, meetupId: string) {
  return database
    .selectFrom('meetupMembers')
    .innerJoin('users', 'users.id', 'meetupMembers.userId')
    .selectAll('meetupMembers')
    .select([
      'users.displayName',
      'users.avatarKey',
      'users.bio',
      'users.tasteTags',
      sql<boolean>`${isUserAvailable(viewerId, 'users.id')}`.as('isAvailable'),
      sql<boolean>`EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = users.id)`.as(
        'isBlocked',
      ),
    ])
    .where('meetupId', '=', meetupId);
}

export type ParticipantRow = InferResult<ReturnType<typeof selectParticipants>>[number];
