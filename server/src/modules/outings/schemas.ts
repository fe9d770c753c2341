import { z } from 'zod';
import { createPageQuerySchema, createPageSchema, cursorTimestampSchema } from '../../http/pagination.js';
import { calendarDateSchema, createTextSchema, timestampSchema, uuidSchema } from '../../http/schemas.js';
import { placeSchema } from '../places/schemas.js';
import { timeZoneSchema } from '../time-zones/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const responseSchema = z.enum(['yes', 'no', 'maybe']).meta({ id: 'RsvpResponse' });
export type RsvpResponse = z.infer<typeof responseSchema>;

const outingSchema = z
  .object({
    id: z.uuid(),
    crewId: z.uuid(),
    crewName: z.string(),
    creator: userSummarySchema
      .nullable()
      .meta({ description: 'Null across a block or for a deleted account.' }),
    title: z.string(),
    placeId: z.uuid(),
    place: placeSchema,
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    timeZone: timeZoneSchema,
    localDate: calendarDateSchema.meta({ description: "The date of `startsAt` in the place's time zone." }),
    status: z.enum(['upcoming', 'started', 'done', 'cancelled']),
    isPinned: z.boolean(),
    rsvpCounts: z.object({ yes: z.int(), no: z.int(), maybe: z.int() }),
    viewerResponse: responseSchema.nullable(),
    attendeePreview: z.array(userSummarySchema).meta({ description: 'The first few who replied yes.' }),
    canEdit: z.boolean().meta({ description: 'Whether the caller can edit or cancel it now.' }),
    canPin: z.boolean(),
  })
  .meta({ id: 'Outing' });
export type Outing = z.infer<typeof outingSchema>;

export const outingPageSchema = createPageSchema('OutingPage', outingSchema);

export const outingDetailSchema = z
  .object({
    ...outingSchema.shape,
    rsvps: z
      .array(z.object({ user: userSummarySchema, response: responseSchema }))
      .meta({ description: 'Earliest first, without those across a block.' }),
  })
  .meta({ id: 'OutingDetail' });
export type OutingDetail = z.infer<typeof outingDetailSchema>;

const inputSchema = z.object({
  placeId: uuidSchema,
  startsAt: z.iso.datetime({ offset: true }).meta({ description: 'In the future, and within 365 days.' }),
  title: createTextSchema({ min: 1, max: 80 }),
});

export const outingInputSchema = inputSchema.meta({ id: 'OutingInput' });
export type OutingInput = z.output<typeof outingInputSchema>;

export const outingUpdateSchema = inputSchema.partial().meta({ id: 'OutingUpdate' });
export type OutingUpdate = z.output<typeof outingUpdateSchema>;

export const rsvpInputSchema = z.object({ response: responseSchema }).meta({ id: 'RsvpInput' });
export const pinInputSchema = z.object({ isPinned: z.boolean() }).meta({ id: 'OutingPinInput' });

// The cursor holds the time of the first page, so that no outing changes its group between pages.
export const outingQuerySchema = createPageQuerySchema(
  z.tuple([cursorTimestampSchema, z.int32(), z.int(), uuidSchema]),
);
export type OutingQuery = z.output<typeof outingQuerySchema>;
