import { z } from 'zod';
import { clientIdSchema } from '../../http/client-id.js';
import { createPageSchema } from '../../http/pagination.js';
import { createSetSchema, createTextSchema, referenceIdSchema, uuidSchema } from '../../http/schemas.js';
import { mediaKeySchema, photoSchema } from '../media/schemas.js';
import { placeSchema } from '../places/schemas.js';
import { publicationSchema } from '../publications/schemas.js';

export const snapSchema = publicationSchema
  .extend({
    photoKey: z.string(),
    photo: photoSchema,
    caption: z.string(),
    placeId: z.uuid().nullable(),
    place: placeSchema
      .nullable()
      .meta({ description: 'Null without a place, or once it is no longer public.' }),
    tagIds: z.array(z.string()),
  })
  .meta({ id: 'Snap' });
export type Snap = z.infer<typeof snapSchema>;

export const snapPageSchema = createPageSchema('SnapPage', snapSchema);

const snapFields = {
  photoKey: mediaKeySchema,
  caption: createTextSchema({ max: 150 }),
  placeId: uuidSchema.nullable(),
  tagIds: createSetSchema(referenceIdSchema, { max: 10 }),
};

export const snapInputSchema = z
  .object({ id: clientIdSchema, ...snapFields })
  .partial({ caption: true, placeId: true, tagIds: true })
  .meta({ id: 'SnapInput' });
export type SnapInput = z.infer<typeof snapInputSchema>;

export const snapUpdateSchema = z.object(snapFields).partial().meta({ id: 'SnapUpdate' });
export type SnapUpdate = z.infer<typeof snapUpdateSchema>;
