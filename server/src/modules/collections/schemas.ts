import { z } from 'zod';
import { clientIdSchema } from '../../http/client-id.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  createSetSchema,
  createTextSchema,
  referenceIdSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { photoSchema } from '../media/schemas.js';
import { postSchema } from '../posts/schemas.js';

export const MAX_POSTS_PER_COLLECTION = 200;

export const collectionSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    title: z.string(),
    postIds: z.array(z.uuid()).meta({ description: 'The posts that the owner may see, last added first.' }),
    tagIds: z.array(z.string()),
    covers: z
      .array(z.object({ photo: photoSchema.nullable(), categoryIds: z.array(z.string()) }))
      .meta({ description: 'The first photo and the categories of the first place, for up to three posts.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Collection' });
export type Collection = z.infer<typeof collectionSchema>;

export const collectionPageSchema = createPageSchema('CollectionPage', collectionSchema);

export const collectionDetailSchema = z
  .object({ ...collectionSchema.shape, posts: z.array(postSchema) })
  .meta({ id: 'CollectionDetail' });
export type CollectionDetail = z.infer<typeof collectionDetailSchema>;

const collectionFields = {
  title: createTextSchema({ min: 1, max: 60 }),
  tagIds: createSetSchema(referenceIdSchema, { max: 10 }),
  postIds: createSetSchema(uuidSchema, { max: MAX_POSTS_PER_COLLECTION }),
};

export const collectionInputSchema = z
  .object({ id: clientIdSchema, ...collectionFields })
  .partial({ tagIds: true, postIds: true })
  .meta({ id: 'CollectionInput' });
export type CollectionInput = z.infer<typeof collectionInputSchema>;

export const collectionUpdateSchema = z.object(collectionFields).partial().meta({
  id: 'CollectionUpdate',
  description: '`postIds` replaces the posts that the owner may see. Posts that stay keep their order.',
});
export type CollectionUpdate = z.infer<typeof collectionUpdateSchema>;

export const collectionPostParamsSchema = z.object({ id: uuidSchema, postId: uuidSchema });
