import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import { createTextSchema, uuidSchema } from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const followStateSchema = z
  .enum(['none', 'pending', 'accepted'])
  .meta({ id: 'FollowState', description: 'Whether the caller follows the member.' });
export type FollowState = z.infer<typeof followStateSchema>;

export const followSchema = z.object({ followState: followStateSchema }).meta({ id: 'Follow' });

const personSchema = z
  .object({
    ...userSummarySchema.shape,
    tasteTags: z.array(z.string()),
    tasteMatch: z.number().meta({ description: "The Jaccard index with the caller's tastes, from 0 to 1." }),
    followState: followStateSchema,
  })
  .meta({ id: 'Person', description: 'A member in a list.' });
export type Person = z.infer<typeof personSchema>;

export const personPageSchema = createPageSchema('PersonPage', personSchema);

export const profileSchema = z
  .object({
    ...personSchema.shape,
    bio: z.string().nullable(),
    isFollower: z.boolean().meta({ description: 'Whether the member follows the caller.' }),
    followerCount: z.int(),
    followingCount: z.int(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const userIdParamsSchema = z.object({ userId: uuidSchema });

// The cursor holds the length of the search name and the id.
export const personSearchQuerySchema = createPageQuerySchema(z.tuple([z.int32(), uuidSchema])).extend({
  q: createTextSchema({ min: 1, max: 100 }),
});
export type PersonSearchQuery = z.output<typeof personSearchQuerySchema>;
