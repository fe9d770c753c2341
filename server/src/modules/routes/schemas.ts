import { z } from 'zod';
import { clientIdSchema } from '../../http/client-id.js';
import { chronologicalPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import {
  createSetSchema,
  createTextSchema,
  referenceIdSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { describeRule } from '../../http/validation.js';
import { photoSchema } from '../media/schemas.js';
import { placeSchema } from '../places/schemas.js';
import { userSummarySchema } from '../users/schemas.js';
import { visibilitySchema } from '../visibility/schemas.js';

export const MIN_STOP_COUNT = 2;
const MAX_STOP_COUNT = 12;

const routeStopSchema = z
  .object({
    order: z.int().meta({ description: 'The index among the stops that the viewer may see.' }),
    postId: z.uuid(),
    placeId: z.uuid(),
    place: placeSchema,
    legDistanceM: z
      .int()
      .meta({ description: 'The haversine distance from the previous stop; 0 for the first.' }),
    dishes: z.array(z.string()),
    rating: z.int(),
    photo: photoSchema.nullable(),
    postVisibility: visibilitySchema,
    isPostHidden: z.boolean().meta({ description: 'The post is under review.' }),
  })
  .meta({ id: 'RouteStop' });
export type RouteStop = z.infer<typeof routeStopSchema>;

export const routeSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    owner: userSummarySchema,
    title: z.string(),
    description: z.string(),
    stops: z.array(routeStopSchema).meta({ description: 'Only those whose post the viewer may see.' }),
    tagIds: z.array(z.string()),
    visibility: visibilitySchema,
    distanceM: z.int().meta({ description: "The sum of the stops' `legDistanceM`." }),
    hidden: z.boolean().meta({ description: 'Under review or removed; only its owner receives it.' }),
    isRemoved: z.boolean().meta({ description: 'A curator has decided that it stays hidden.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Route' });
export type Route = z.infer<typeof routeSchema>;

export const routePageSchema = createPageSchema('RoutePage', routeSchema);

const stopInputSchema = z.object({ postId: uuidSchema, placeId: uuidSchema }).meta({ id: 'RouteStopInput' });
export type StopInput = z.infer<typeof stopInputSchema>;

const routeFields = {
  title: createTextSchema({ min: 1, max: 80 }),
  description: createTextSchema({ max: 1000 }),
  stops: z
    .array(stopInputSchema)
    .min(MIN_STOP_COUNT)
    .max(MAX_STOP_COUNT)
    .refine(
      (stops) => new Set(stops.map(({ placeId }) => placeId)).size === stops.length,
      describeRule('Stops repeat a placeId', {
        en: 'A place can be on a route only once.',
        ko: '같은 장소는 코스에 한 번만 넣을 수 있어요.',
        ja: '同じお店はコースに1回だけ入れられます。',
      }),
    ),
  tagIds: createSetSchema(referenceIdSchema, { max: 10 }),
  visibility: visibilitySchema,
};

export const routeInputSchema = z
  .object({ id: clientIdSchema, ...routeFields })
  .partial({ description: true, tagIds: true, visibility: true })
  .meta({ id: 'RouteInput', description: '`visibility` defaults to private.' });
export type RouteInput = z.infer<typeof routeInputSchema>;

export const routeUpdateSchema = z.object(routeFields).partial().meta({ id: 'RouteUpdate' });
export type RouteUpdate = z.infer<typeof routeUpdateSchema>;

export const routeListQuerySchema = chronologicalPageQuerySchema.extend({
  ownerId: uuidSchema.optional().meta({ description: 'Defaults to the caller.' }),
});
export type RouteListQuery = z.output<typeof routeListQuerySchema>;
