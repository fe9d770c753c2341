import { z } from 'zod';
import { createPageQuerySchema, createPageSchema, cursorTimestampSchema } from '../../http/pagination.js';
import {
  calendarDateSchema,
  createQueryNumberSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { photoSchema } from '../media/schemas.js';
import { placeSchema } from '../places/schemas.js';
import { routeSchema } from '../routes/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const tokenSchema = z.string().regex(/^[\w-]{1,64}$/);

/** Accepts any text, so that a damaged link is answered like an unknown one. */
export const tokenParamsSchema = z.object({ token: z.string() });

const targetTypeSchema = z.enum(['map', 'route']);

export const shareLinkSchema = z
  .object({
    token: z.string(),
    url: z.string(),
    ownerId: z.uuid(),
    targetType: targetTypeSchema,
    targetId: z.uuid().nullable(),
    routeTitle: z.string().nullable(),
    active: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ShareLink' });
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const shareLinkPageSchema = createPageSchema('ShareLinkPage', shareLinkSchema);

export const shareLinkInputSchema = z
  .discriminatedUnion('targetType', [
    z.object({ targetType: z.literal('map') }),
    z.object({ targetType: z.literal('route'), targetId: uuidSchema }),
  ])
  .meta({ id: 'ShareLinkInput' });
export type ShareLinkInput = z.infer<typeof shareLinkInputSchema>;

export const shareLinkUpdateSchema = z.object({ active: z.literal(false) }).meta({ id: 'ShareLinkUpdate' });

export const shareLinkListQuerySchema = createPageQuerySchema(
  z.tuple([cursorTimestampSchema, tokenSchema]),
).extend({
  targetType: targetTypeSchema.optional(),
  targetId: uuidSchema.optional(),
});
export type ShareLinkListQuery = z.output<typeof shareLinkListQuerySchema>;

// The cursor holds the post's visit date, creation time and id, and the place's position in it.
export const sharedContentQuerySchema = createPageQuerySchema(
  z.tuple([calendarDateSchema, cursorTimestampSchema, uuidSchema, z.int32()]),
).extend({ limit: createQueryNumberSchema(z.int().min(1).max(100).default(100)) });
export type SharedContentQuery = z.output<typeof sharedContentQuerySchema>;

const sharedPinSchema = z
  .object({
    place: placeSchema,
    postId: z.uuid(),
    dishes: z.array(z.string()),
    rating: z.int(),
    photo: photoSchema.nullable(),
    visitCount: z.int().meta({ description: "The owner's public posts at the place." }),
  })
  .meta({ id: 'SharedPin', description: "A place with the owner's latest public post there." });
export type SharedPin = z.infer<typeof sharedPinSchema>;

export const sharedContentSchema = z
  .object({
    targetType: targetTypeSchema,
    owner: userSummarySchema,
    pinCount: z.int().optional().meta({ description: 'Of all pages together. On the first page only.' }),
    pins: z.array(sharedPinSchema).meta({ description: 'Latest visit first. Empty for a route link.' }),
    nextCursor: z.string().nullable().meta({ description: 'Continues `pins`.' }),
    routes: z
      .array(routeSchema)
      .meta({ description: 'On the first page only. For a route link, that route alone.' }),
  })
  .meta({ id: 'SharedContent', description: 'Its photo URLs hold the token and need no session.' });
export type SharedContent = z.infer<typeof sharedContentSchema>;
