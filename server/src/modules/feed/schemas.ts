import { z } from 'zod';
import { createPageQuerySchema, createPageSchema, cursorTimestampSchema } from '../../http/pagination.js';
import { postSchema } from '../posts/schemas.js';
import { snapSchema } from '../snaps/schemas.js';
import { storySchema } from '../stories/schemas.js';

const itemFields = {
  id: z.uuid(),
  tasteMatch: z.number().meta({ description: "The Jaccard index of the author's and the caller's tastes." }),
};

const feedItemSchema = z
  .discriminatedUnion('type', [
    z.object({ ...itemFields, type: z.literal('post'), post: postSchema }),
    z.object({ ...itemFields, type: z.literal('snap'), snap: snapSchema }),
    z.object({ ...itemFields, type: z.literal('story'), story: storySchema }),
  ])
  .meta({ id: 'FeedItem' });
export type FeedItem = z.infer<typeof feedItemSchema>;

export const feedPageSchema = createPageSchema('FeedPage', feedItemSchema);

// The cursor holds the ranking and the position in it.
export const discoverQuerySchema = createPageQuerySchema(z.tuple([cursorTimestampSchema, z.int32()]));
export type DiscoverQuery = z.output<typeof discoverQuerySchema>;
