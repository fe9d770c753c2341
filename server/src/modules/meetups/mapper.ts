import type { Selectable } from 'kysely';
import { addMilliseconds } from '../../clock.js';
import type { MeetupMembers } from '../../database/schema.js';
import type { MatchProfile } from '../matching/profile.js';
import { roundDistanceM } from '../matching/score.js';
import type { Place } from '../places/schemas.js';
import { getTimeZone } from '../time-zones/service.js';
import { mapUserSummary } from '../users/mapper.js';
import type { MatchedMeetupRow, ParticipantRow } from './queries.js';
import type { Meetup, MeetupMember, Participant } from './schemas.js';
import { DURATION_MS, getStatus } from './status.js';

export function mapMember({ meetupId, userId, state, updatedAt }: Selectable<MeetupMembers>): MeetupMember {
  return { meetupId, userId, state, updatedAt: updatedAt.toISOString() };
}

/** Across a block, attendees still see each other's name, so that they can decide whether to go. */
export function mapParticipant(row: ParticipantRow, { tasteTags }: MatchProfile): Participant {
  const profile = row.isAvailable ? row : { avatarKey: null, bio: null, tasteTags: [] };
  return {
    ...mapMember(row),
    user: mapUserSummary({ id: row.userId, displayName: row.displayName, avatarKey: profile.avatarKey }),
    bio: profile.bio,
    sharedTagIds: profile.tasteTags.filter((tagId) => tasteTags.includes(tagId)),
    isBlocked: row.isBlocked,
  };
}

export function mapMeetup(row: MatchedMeetupRow, place: Place, profile: MatchProfile, now: Date): Meetup {
  const isHost = row.hostId === profile.viewerId;
  return {
    id: row.id,
    hostId: row.hostId,
    host: mapUserSummary({ ...row.host, avatarKey: row.isHostAvailable ? row.host.avatarKey : null }),
    placeId: row.placeId,
    place,
    startsAt: row.startsAt.toISOString(),
    endsAt: addMilliseconds(row.startsAt, DURATION_MS).toISOString(),
    timeZone: getTimeZone(row, row.startsAt),
    localDate: row.localDate,
    seats: row.seats,
    seatsLeft: row.seats - row.attendeeCount,
    tagIds: row.tagIds,
    note: isHost || (row.isHostAvailable && !row.hidden) ? row.note : '',
    language: row.language,
    status: getStatus(row, now),
    hidden: row.hidden,
    isRemoved: row.isRemoved,
    chatId: row.memberState === 'accepted' ? row.chatId : null,
    viewerState: isHost ? 'host' : (row.memberState ?? 'none'),
    requestCount: row.requestCount,
    distanceM: roundDistanceM(row.distanceM),
    matchScore: row.matchScore,
    sharedTagIds: row.tagIds.filter((tagId) => profile.tasteTags.includes(tagId)),
    startsSoon: row.startsSoon,
  };
}
