import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import { timestampSchema } from '../../http/schemas.js';
import { labelMapSchema } from '../../language.js';
import { reportTargetTypeSchema } from '../reports/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const curatorActionSchema = z
  .object({
    id: z.uuid(),
    type: z.enum([
      'create_gallery',
      'update_gallery',
      'publish_gallery',
      'unpublish_gallery',
      'delete_gallery',
      'reorder_galleries',
      'create_festival',
      'update_festival',
      'delete_festival',
      'hide_content',
      'restore_content',
      'dismiss_reports',
      'suspend_member',
      'lift_suspension',
      'correct_place',
      'accept_suggestion',
      'decline_suggestion',
    ]),
    targetType: z.enum([...reportTargetTypeSchema.options, 'gallery', 'festival', 'place']),
    targetId: z.uuid().nullable(),
    targetNames: labelMapSchema
      .nullable()
      .meta({ description: 'Of an existing gallery, festival or place.' }),
    curator: userSummarySchema.nullable().meta({ description: 'Null after the account is deleted.' }),
    member: userSummarySchema.nullable().meta({ description: 'The member whom the action concerns.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CuratorAction' });
export type CuratorAction = z.infer<typeof curatorActionSchema>;

export const curatorActionPageSchema = createPageSchema('CuratorActionPage', curatorActionSchema);
export const curatorActionQuerySchema = createPageQuerySchema(z.tuple([z.int()]));
export type CuratorActionQuery = z.output<typeof curatorActionQuerySchema>;
