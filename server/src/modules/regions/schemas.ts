import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import { createTextSchema, referenceIdSchema } from '../../http/schemas.js';
import { labelMapSchema } from '../../language.js';

export const regionSchema = z
  .object({
    id: z.string(),
    countryCode: z.string(),
    names: labelMapSchema,
    countryNames: labelMapSchema,
    lat: z.number(),
    lng: z.number(),
    supportedForDiscovery: z.boolean(),
  })
  .meta({ id: 'Region' });
export type Region = z.infer<typeof regionSchema>;

export const regionPageSchema = createPageSchema('RegionPage', regionSchema);

export const regionSearchQuerySchema = createPageQuerySchema(z.tuple([referenceIdSchema])).extend({
  q: createTextSchema({ max: 100 }).optional(),
});

/** A source record's OpenStreetMap-style tags. */
export type RecordTags = Readonly<Record<string, string | undefined>>;
