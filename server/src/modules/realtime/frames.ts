import { z } from 'zod';
import { problemSchema } from '../../http/problem.js';
import { uuidSchema } from '../../http/schemas.js';
import { chatMessageInputSchema, chatMessageSchema, subjectTypeSchema } from '../chat/schemas.js';

export const clientFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('join'), chatId: uuidSchema }),
    z.object({ type: z.literal('send'), ...chatMessageInputSchema.shape }),
    z.object({ type: z.literal('ping') }),
  ])
  .meta({ id: 'ClientFrame', description: 'A frame that a client sends over `/ws`.' });

export const serverFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('pong') }),
    z.object({ type: z.literal('notification'), title: z.string(), body: z.string() }),
    z.object({ type: z.literal('joined'), chatId: z.uuid() }),
    z.object({ type: z.literal('message'), ...chatMessageSchema.shape }),
    z.object({ type: z.literal('message_change'), chatId: z.uuid(), id: z.uuid() }),
    z.object({ type: z.literal('unread_change'), chatId: z.uuid() }),
    z.object({
      type: z.literal('member_change'),
      chatId: z.uuid(),
      userId: z.uuid(),
      change: z.enum(['joined', 'left']),
    }),
    z.object({ type: z.literal('subject_change'), subjectType: subjectTypeSchema, subjectId: z.uuid() }),
    z.object({
      type: z.literal('error'),
      ...problemSchema.pick({ status: true, code: true, detail: true, message: true }).shape,
      chatId: z.string().optional(),
      clientMessageId: z.string().optional(),
    }),
  ])
  .meta({ id: 'ServerFrame', description: 'A frame that the server sends over `/ws`.' });
export type ServerFrame = z.infer<typeof serverFrameSchema>;

export const CLOSE_CODES = {
  shutdown: 1001,
  /** An event may have been missed; the client reconnects and catches up over HTTP. */
  resynchronize: 1013,
  sessionEnded: 4401,
  rateLimited: 4429,
} as const;
