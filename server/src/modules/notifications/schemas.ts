import { z } from 'zod';
import { createPageQuerySchema, createPageSchema, cursorTimestampSchema } from '../../http/pagination.js';
import { timestampSchema, uuidSchema } from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';
import { type Category, KIND_NAMES } from './kinds.js';
import { SUBJECT_TYPES } from './subjects.js';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(KIND_NAMES),
    title: z.string().meta({ description: "In the request's language." }),
    body: z.string().meta({ description: 'A comment, or the name of the subject. Can be empty.' }),
    actor: userSummarySchema.nullable(),
    subject: z.object({ type: z.enum(SUBJECT_TYPES), id: z.uuid() }),
    thumbnailUrl: z.string().nullable().meta({ description: "The subject's first photo." }),
    meal: z
      .object({ placeId: z.uuid(), visitDate: z.iso.date() })
      .nullable()
      .meta({ description: 'The place and local date of a meetup.' }),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema('NotificationPage', notificationSchema);
export const notificationQuerySchema = createPageQuerySchema(z.tuple([cursorTimestampSchema, z.int()]));
export type NotificationQuery = z.output<typeof notificationQuerySchema>;

export const unreadCountSchema = z
  .object({ unreadCount: z.int().meta({ description: 'At most 100.' }) })
  .meta({ id: 'NotificationUnreadCount' });

export const notificationReadInputSchema = z
  .object({ notificationId: uuidSchema })
  .meta({ id: 'NotificationReadInput' });

const switchSchemas = {
  likes: z.boolean(),
  comments: z.boolean(),
  follows: z.boolean(),
  meetups: z.boolean(),
  crews: z.boolean(),
  outings: z.boolean(),
} satisfies Record<Category, z.ZodBoolean>;

export const notificationSettingsSchema = z
  .object(switchSchemas)
  .meta({ id: 'NotificationSettings', description: 'Whether each category is switched on.' });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationSettingsUpdateSchema = z
  .object(switchSchemas)
  .partial()
  .meta({ id: 'NotificationSettingsUpdate' });
