import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../../http/pagination.js';
import { createTextSchema, timestampSchema, uuidSchema } from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const subjectTypeSchema = z.enum(['meetup', 'crew']);

const subjectSchema = z.object({ type: subjectTypeSchema, id: z.uuid(), name: z.string() });
export type ChatSubject = z.infer<typeof subjectSchema>;

export const chatSchema = z
  .object({
    id: z.uuid(),
    subject: subjectSchema.nullable().meta({
      description: "What owns the chat. A meetup is named by its place, in the request's language.",
    }),
    memberCount: z.int(),
    unreadCount: z.int().meta({ description: 'At most 100.' }),
  })
  .meta({ id: 'Chat' });
export type Chat = z.infer<typeof chatSchema>;

export const unreadChatsSchema = z
  .object({ chats: z.array(chatSchema.pick({ id: true, subject: true })) })
  .meta({ id: 'UnreadChats' });
export type UnreadChats = z.infer<typeof unreadChatsSchema>;

export const chatMessageSchema = z
  .object({
    chatId: z.uuid(),
    id: z.uuid(),
    sequence: z
      .int()
      .meta({ description: 'The order within the chat. Messages hidden from the caller leave gaps.' }),
    userId: z.uuid(),
    user: userSummarySchema,
    body: z.string(),
    at: timestampSchema,
    clientMessageId: z.string().nullable(),
    hidden: z.boolean().meta({ description: 'Under review or removed; only its author receives it.' }),
    isRemoved: z.boolean().meta({ description: 'A curator has decided that it stays hidden.' }),
  })
  .meta({ id: 'ChatMessage' });
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatMessagePageSchema = createPageSchema('ChatMessagePage', chatMessageSchema);

export const chatMessageQuerySchema = createPageQuerySchema(z.tuple([z.int32()])).extend({
  after: uuidSchema.optional().meta({
    description:
      'A message id. With it, pages run from that message to the newest; without it, from the newest to the oldest.',
  }),
});
export type ChatMessageQuery = z.output<typeof chatMessageQuerySchema>;

export const chatMessageInputSchema = z
  .object({
    chatId: uuidSchema,
    body: createTextSchema({ min: 1, max: 2000 }),
    clientMessageId: z
      .string()
      .regex(/^[\w.:-]{1,64}$/)
      .optional()
      .meta({ description: 'Chosen by the client. Sending it again returns the stored message.' }),
  })
  .meta({ id: 'ChatMessageInput' });
export type ChatMessageInput = z.output<typeof chatMessageInputSchema>;

export const chatReadInputSchema = z.object({ messageId: uuidSchema }).meta({ id: 'ChatReadInput' });
