import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { loadMatchProfile } from '../matching/profile.js';
import type { Position } from '../places/geometry.js';
import { loadPlaceList } from '../places/repository.js';
import { isUserVisible } from '../visibility/conditions.js';
import { mapMeetup, mapParticipant } from './mapper.js';
import { selectMeetups, selectParticipants } from './queries.js';
import { findJoinRestriction, type MeetupRow } from './repository.js';
import type { MeetupDetail } from './schemas.js';
import { isEnded } from './status.js';

const MAX_LISTED_REQUESTS = 100;

function listAttendees(database: Database, viewerId: string, meetup: MeetupRow) {
  return selectParticipants(database, viewerId, meetup.id)
    .where('state', '=', 'accepted')
    .orderBy(sql`user_id <> ${meetup.hostId}`)
    .orderBy('meetupMembers.updatedAt')
    .orderBy('userId')
    .execute();
}

function listRequesters(database: Database, meetup: MeetupRow) {
  return selectParticipants(database, meetup.hostId, meetup.id)
    .where('state', '=', 'requested')
    .where(isUserVisible(meetup.hostId))
    .orderBy('meetupMembers.updatedAt')
    .orderBy('userId')
    .limit(MAX_LISTED_REQUESTS)
    .execute();
}

export async function getMeetup(
  { database, clock }: Dependencies,
  viewerId: string,
  meetupId: string,
  position?: Partial<Position>,
): Promise<MeetupDetail> {
  const now = clock.now();
  const profile = await loadMatchProfile(database, viewerId, position);
  const row = await selectMeetups(database, profile, now)
    .where('meetups.id', '=', meetupId)
    .executeTakeFirst();
  const [place] = await loadPlaceList(database, row ? [row.placeId] : []);
  if (!row || !place) throw createNotFoundProblem('meetup');

  const meetup = mapMeetup(row, place, profile, now);
  if (row.memberState !== 'accepted') {
    const joinRestriction = await findJoinRestriction(
      database,
      row,
      { userId: viewerId, state: row.memberState },
      now,
    );
    return { ...meetup, members: [], requests: [], joinRestriction };
  }
  const canDecide = meetup.viewerState === 'host' && !isEnded(meetup.status);
  const attendees = await listAttendees(database, viewerId, row);
  const requesters = canDecide ? await listRequesters(database, row) : [];
  return {
    ...meetup,
    members: attendees.map((attendee) => mapParticipant(attendee, profile)),
    requests: requesters.map((requester) => mapParticipant(requester, profile)),
    joinRestriction: null,
  };
}
