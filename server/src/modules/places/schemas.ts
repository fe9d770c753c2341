import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import {
  coordinateQuerySchema,
  createQueryNumberSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { describeRule } from '../../http/validation.js';
import { labelMapSchema } from '../../language.js';
import { regionSchema } from '../regions/schemas.js';

export const DIET_IDS = ['vegetarian', 'vegan', 'halal'] as const;
export const dietIdSchema = z.enum(DIET_IDS).meta({ id: 'DietId' });
export type DietId = z.infer<typeof dietIdSchema>;

const placeRegionSchema = z
  .object({ id: z.string(), countryCode: z.string(), names: labelMapSchema })
  .meta({ id: 'PlaceRegion' });

/** Self-contained, so that the app can show a cached place offline in any language. */
export const placeSchema = z
  .object({
    id: z.uuid(),
    providerId: z.string(),
    source: z.enum(['openstreetmap', 'semas', 'imported', 'seed', 'user']).meta({
      description:
        '`semas`: the Korean Small Enterprise and Market Service. `imported`: another file of the operator. ' +
        '`seed`: bundled and model-compiled. `user`: tapped on the map.',
    }),
    nameOriginal: z.string(),
    nameTranslations: labelMapSchema.partial().meta({
      description: 'Holds each language unless the name is already in it. A value can equal `nameOriginal`.',
    }),
    branch: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    isApproximate: z.boolean(),
    address: z.string().meta({ description: 'In the local language; empty when unknown.' }),
    regionId: z.string(),
    region: placeRegionSchema,
    district: labelMapSchema.nullable(),
    categoryIds: z.array(z.string()).meta({ description: 'The most specific first; never empty.' }),
    cuisines: z.array(z.object({ id: z.string(), labels: labelMapSchema })),
    diets: z.array(
      z.object({
        id: dietIdSchema,
        source: z.enum(['data', 'members']).meta({
          description: "`data`: the place's source. `members`: the tags of public posts.",
        }),
      }),
    ),
    website: z.string().nullable().meta({ description: 'An http or https URL.' }),
    openingHours: z.string().nullable().meta({ description: 'In OpenStreetMap syntax.' }),
    isClosed: z.boolean(),
    firstSeenAt: timestampSchema,
    postCount: z.int(),
    saveCount7d: z.int(),
    averageRating: z.number().nullable(),
    distanceM: z.int().optional().meta({ description: 'Present when the request has a position.' }),
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const placePageSchema = createPageSchema('PlacePage', placeSchema);

/** `?lat&lng`, both or neither. */
export const optionalPositionQuerySchema = coordinateQuerySchema.partial().refine(
  ({ lat, lng }) => (lat === undefined) === (lng === undefined),
  describeRule('lat and lng must be given together', {
    en: "This location isn't valid.",
    ko: '올바르지 않은 위치예요.',
    ja: '位置情報が正しくありません。',
  }),
);

const MAX_RADIUS_M = 50_000;

export const nearbyQuerySchema = z.object({
  ...coordinateQuerySchema.shape,
  // The cursor holds saveCount7d (0 unless the filter is `popular`), the exact distance and the id.
  ...createPageQuerySchema(z.tuple([z.int32(), z.number().min(0).max(MAX_RADIUS_M), uuidSchema])).shape,
  radius: createQueryNumberSchema(z.number().positive().max(MAX_RADIUS_M).default(3000)).meta({
    description: 'In metres. The `nearby` filter caps it at 3,000.',
  }),
  filter: z.enum(['new', 'popular', 'nearby']).optional().meta({
    description:
      'A filter lists nothing outside discovery regions. Without one, places worldwide are listed by distance.',
  }),
});
export type NearbyQuery = z.output<typeof nearbyQuerySchema>;

export const reverseGeocodeSchema = z
  .object({ region: regionSchema, district: labelMapSchema.nullable() })
  .meta({ id: 'ReverseGeocode' });
