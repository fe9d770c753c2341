import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, uuidSchema } from '../../http/schemas.js';
import { labelMapSchema } from '../../language.js';
import { dietIdSchema, optionalPositionQuerySchema, placeSchema } from '../places/schemas.js';

export const searchQuerySchema = optionalPositionQuerySchema.safeExtend({
  q: createTextSchema({ min: 1, max: 200 }),
  // The cursor holds the score and the id.
  ...createPageQuerySchema(z.tuple([z.number(), uuidSchema])).shape,
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

const dishCardSchema = z
  .object({
    id: z.string(),
    names: labelMapSchema,
    localName: z.string().nullable().meta({ description: 'As written on signs in its own country.' }),
    descriptions: labelMapSchema,
    categoryId: z.string(),
    countryCode: z.string().nullable(),
  })
  .meta({ id: 'DishCard' });

const searchAreaSchema = z
  .object({ id: z.string(), names: labelMapSchema, lat: z.number(), lng: z.number(), radiusM: z.int() })
  .meta({ id: 'SearchArea' });

const interpretationSchema = z
  .object({
    dish: dishCardSchema.nullable(),
    area: searchAreaSchema.nullable(),
    diet: dietIdSchema.nullable(),
    correctedQuery: z.string().nullable().meta({ description: 'The spelling that was searched instead.' }),
  })
  .meta({ id: 'SearchInterpretation' });

export const searchResultSchema = z
  .object({
    items: z.array(placeSchema),
    nextCursor: z.string().nullable(),
    interpretation: interpretationSchema,
  })
  .meta({ id: 'PlaceSearchResult' });
export type SearchResult = z.infer<typeof searchResultSchema>;
