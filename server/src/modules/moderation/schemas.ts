import { z } from 'zod';
import { chronologicalPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import { timestampSchema, uuidSchema } from '../../http/schemas.js';
import { photoSchema } from '../media/schemas.js';
import { reportReasonSchema, reportTargetTypeSchema } from '../reports/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const contentSchema = z.object({ title: z.string(), text: z.string(), photos: z.array(photoSchema) });

const reportedItemSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    targetId: z.uuid(),
    author: userSummarySchema.nullable().meta({ description: 'Null after the account is deleted.' }),
    isAuthorSuspended: z.boolean(),
    content: contentSchema.nullable().meta({ description: 'Null once the author has made it private.' }),
    reportedVersions: z.array(contentSchema).meta({
      description: 'What the reporters saw, where it differs from `content`. Oldest first.',
    }),
    hidden: z.boolean(),
    reportCount: z.int(),
    reasons: z.array(z.object({ reason: reportReasonSchema, count: z.int() })),
    notes: z.array(z.string()).meta({ description: "The reporters' latest notes, without their names." }),
    reportedAt: timestampSchema,
  })
  .meta({ id: 'ReportedItem' });
export type ReportedItem = z.infer<typeof reportedItemSchema>;

export const reportedItemPageSchema = createPageSchema('ReportedItemPage', reportedItemSchema);

export const reportQueueQuerySchema = chronologicalPageQuerySchema.extend({
  status: z.enum(['open', 'hidden']).default('open').meta({
    description: '`open`: undecided, oldest first. `hidden`: hidden by a curator, newest first.',
  }),
});
export type ReportQueueQuery = z.output<typeof reportQueueQuerySchema>;

export const reportDecisionSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    targetId: uuidSchema,
    decision: z.enum(['hide', 'restore', 'suspend']).meta({
      description: '`restore` also dismisses reports of visible content. `suspend` also hides the content.',
    }),
  })
  .meta({ id: 'ReportDecision' });
export type ReportDecision = z.infer<typeof reportDecisionSchema>;

const suspensionSchema = z
  .object({ member: userSummarySchema, suspendedAt: timestampSchema })
  .meta({ id: 'Suspension' });
export type Suspension = z.infer<typeof suspensionSchema>;

export const suspensionPageSchema = createPageSchema('SuspensionPage', suspensionSchema);

export const curatorSummarySchema = z
  .object({ reportedItemCount: z.int(), suggestionCount: z.int() })
  .meta({ id: 'CuratorSummary', description: 'What awaits a decision.' });
