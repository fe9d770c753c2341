import { z } from 'zod';
import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { timestampSchema, uuidSchema } from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

/** The response fields that snaps and stories share. */
export const publicationSchema = z.object({
  id: z.uuid(),
  authorId: z.uuid(),
  author: userSummarySchema,
  likeCount: z.int(),
  commentCount: z.int(),
  isLiked: z.boolean(),
  hidden: z.boolean().meta({ description: 'Under review or removed; only its author receives it.' }),
  isRemoved: z.boolean().meta({ description: 'A curator has decided that it stays hidden.' }),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Publication = z.infer<typeof publicationSchema>;

export const publicationQuerySchema = chronologicalPageQuerySchema.extend({
  authorId: uuidSchema.optional().meta({ description: "Omit it to list everyone's." }),
});
export type PublicationQuery = z.output<typeof publicationQuerySchema>;
