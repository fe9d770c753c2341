import { z } from 'zod';
import { createPageQuerySchema, createPageSchema, cursorTimestampSchema } from '../../http/pagination.js';
import {
  calendarDateSchema,
  createSetSchema,
  createTextSchema,
  referenceIdSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { languageSchema } from '../../language.js';
import { optionalPositionQuerySchema, placeSchema } from '../places/schemas.js';
import { timeZoneSchema } from '../time-zones/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const memberStateSchema = z
  .enum(['requested', 'accepted', 'declined', 'left'])
  .meta({ id: 'MeetupMemberState' });
export type MemberState = z.infer<typeof memberStateSchema>;

const joinRestrictionSchema = z
  .enum(['cancelled', 'done', 'under_review', 'declined', 'blocked', 'full', 'clash'])
  .meta({ id: 'MeetupJoinRestriction' });
export type JoinRestriction = z.infer<typeof joinRestrictionSchema>;

export const meetupMemberSchema = z
  .object({
    meetupId: z.uuid(),
    userId: z.uuid(),
    state: memberStateSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'MeetupMember' });
export type MeetupMember = z.infer<typeof meetupMemberSchema>;

const meetupSchema = z
  .object({
    id: z.uuid(),
    hostId: z.uuid(),
    host: userSummarySchema,
    placeId: z.uuid(),
    place: placeSchema,
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    timeZone: timeZoneSchema,
    localDate: calendarDateSchema.meta({ description: "The date of `startsAt` in the place's time zone." }),
    seats: z.int().meta({ description: 'The host takes one.' }),
    seatsLeft: z.int(),
    tagIds: z.array(z.string()),
    note: z.string(),
    language: languageSchema,
    status: z.enum(['open', 'full', 'cancelled', 'done']),
    hidden: z.boolean().meta({ description: 'Under review or removed; only attendees receive it.' }),
    isRemoved: z.boolean().meta({ description: 'A curator has decided that it stays hidden.' }),
    chatId: z.uuid().nullable().meta({ description: 'Null unless the caller attends.' }),
    viewerState: z.enum(['none', 'host', ...memberStateSchema.options]),
    requestCount: z.int().meta({ description: 'Pending requests; 0 unless the caller hosts.' }),
    distanceM: z.int().meta({ description: 'Rounded to 500 m.' }),
    matchScore: z.number(),
    sharedTagIds: z.array(z.string()).meta({ description: "The tags that are among the caller's tastes." }),
    startsSoon: z.boolean().meta({ description: 'Within 48 hours.' }),
  })
  .meta({ id: 'Meetup' });
export type Meetup = z.infer<typeof meetupSchema>;

export const meetupPageSchema = createPageSchema('MeetupPage', meetupSchema);

const participantSchema = z
  .object({
    ...meetupMemberSchema.shape,
    user: userSummarySchema,
    bio: z.string().nullable(),
    sharedTagIds: z.array(z.string()).meta({ description: 'The tastes shared with the caller.' }),
    isBlocked: z.boolean().meta({ description: 'Whether the caller has blocked this user.' }),
  })
  .meta({ id: 'MeetupParticipant' });
export type Participant = z.infer<typeof participantSchema>;

export const meetupDetailSchema = z
  .object({
    ...meetupSchema.shape,
    members: z
      .array(participantSchema)
      .meta({ description: 'The host first. Empty unless the caller attends.' }),
    requests: z
      .array(participantSchema)
      .meta({ description: 'The oldest 100. Empty unless the caller hosts.' }),
    joinRestriction: joinRestrictionSchema
      .nullable()
      .meta({ description: 'Why the caller cannot join. Null for an attendee.' }),
  })
  .meta({ id: 'MeetupDetail' });
export type MeetupDetail = z.infer<typeof meetupDetailSchema>;

export const meetupInputSchema = z
  .object({
    placeId: uuidSchema,
    startsAt: z.iso
      .datetime({ offset: true })
      .meta({ description: 'At least 1 hour and at most 30 days ahead.' }),
    seats: z.int().min(2).max(8),
    tagIds: createSetSchema(referenceIdSchema, { max: 10 }).default([]),
    note: createTextSchema({ max: 300 }).default(''),
    language: languageSchema,
  })
  .meta({ id: 'MeetupInput' });
export type MeetupInput = z.output<typeof meetupInputSchema>;

export const memberParamsSchema = z.object({ id: uuidSchema, userId: uuidSchema });

export const memberUpdateSchema = z
  .object({
    state: z.enum(['accepted', 'declined', 'left']).meta({
      description:
        'The host sends `accepted`, or `declined`, which also removes a member. A member sends `left`.',
    }),
  })
  .meta({ id: 'MeetupMemberUpdate' });
export type MemberUpdate = z.output<typeof memberUpdateSchema>;

export const nearbyMeetupQuerySchema = optionalPositionQuerySchema.safeExtend({
  // The cursor holds the time of the first page, so that no score changes between pages.
  ...createPageQuerySchema(z.tuple([cursorTimestampSchema, z.number().min(0.05).max(2), uuidSchema])).shape,
  day: z
    .enum(['today', 'tomorrow', 'week'])
    .optional()
    .meta({ description: 'In the time zone of the position. `week` is today and the next 6 days.' }),
  language: languageSchema.optional(),
});
export type NearbyMeetupQuery = z.output<typeof nearbyMeetupQuerySchema>;

export const ownMeetupQuerySchema = optionalPositionQuerySchema.safeExtend({
  ...createPageQuerySchema(z.tuple([cursorTimestampSchema, uuidSchema])).shape,
  scope: z.enum(['upcoming', 'hosting', 'joined', 'requested', 'past']).default('upcoming').meta({
    description: '`upcoming` is `hosting`, `joined` and `requested` together. `past` is done or cancelled.',
  }),
});
export type OwnMeetupQuery = z.output<typeof ownMeetupQuerySchema>;
