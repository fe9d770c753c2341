import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { createTextSchema, timestampSchema } from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const likeStateSchema = z
  .object({ isLiked: z.boolean(), likeCount: z.int() })
  .meta({ id: 'LikeState' });
export type LikeState = z.infer<typeof likeStateSchema>;

export const commentSchema = z
  .object({
    id: z.uuid(),
    author: userSummarySchema.nullable().meta({ description: 'Null after the account is deleted.' }),
    body: z.string(),
    hidden: z.boolean().meta({ description: 'Under review or removed; only its author receives it.' }),
    isRemoved: z.boolean().meta({ description: 'A curator has decided that it stays hidden.' }),
    canDelete: z
      .boolean()
      .meta({ description: 'Whether the caller wrote the comment or the content that it is on.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

export const commentPageSchema = createPageSchema('CommentPage', commentSchema);
export const commentInputSchema = z
  .object({ body: createTextSchema({ min: 1, max: 1000 }) })
  .meta({ id: 'CommentInput' });
