import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import {
  createLabelMapInputSchema,
  createSetSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { labelMapSchema } from '../../language.js';
import { photoSchema } from '../media/schemas.js';
import { postSchema } from '../posts/schemas.js';

/** Galleries are listed and ordered as one page. */
export const MAX_GALLERY_COUNT = 100;

const gallerySummarySchema = z
  .object({
    id: z.uuid(),
    titles: labelMapSchema.meta({ description: 'An empty translation falls back to English.' }),
    descriptions: labelMapSchema,
    postCount: z.int(),
    coverPhoto: photoSchema.nullable().meta({ description: "The first photo of the gallery's posts." }),
    publishedAt: timestampSchema.nullable().meta({ description: 'Null for a draft.' }),
  })
  .meta({ id: 'GallerySummary' });
export type GallerySummary = z.infer<typeof gallerySummarySchema>;

export const galleryPageSchema = createPageSchema('GalleryPage', gallerySummarySchema);

export const gallerySchema = z
  .object({ ...gallerySummarySchema.shape, postIds: z.array(z.uuid()), posts: z.array(postSchema) })
  .meta({ id: 'Gallery' });
export type Gallery = z.infer<typeof gallerySchema>;

export const galleryInputSchema = z
  .object({
    titles: createLabelMapInputSchema({ min: 1, max: 60 }),
    descriptions: createLabelMapInputSchema({ max: 200 }),
    postIds: createSetSchema(uuidSchema, { max: 50 }),
    isPublished: z.boolean(),
  })
  .meta({ id: 'GalleryInput' });
export type GalleryInput = z.infer<typeof galleryInputSchema>;

export const galleryUpdateSchema = galleryInputSchema.partial().meta({ id: 'GalleryUpdate' });
export type GalleryUpdate = z.infer<typeof galleryUpdateSchema>;

export const galleryOrderSchema = z
  .object({ galleryIds: createSetSchema(uuidSchema, { max: MAX_GALLERY_COUNT }) })
  .meta({ id: 'GalleryOrder', description: 'Galleries that are not named come first.' });
