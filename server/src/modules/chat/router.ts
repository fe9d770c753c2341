import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getChat, listMessages } from './queries.js';
import {
  chatMessagePageSchema,
  chatMessageQuerySchema,
  chatReadInputSchema,
  chatSchema,
  unreadChatsSchema,
} from './schemas.js';
import { markChatRead } from './service.js';
import { listUnreadChats } from './unread.js';

export const chatRoutes = [
  defineRoute({
    operationId: 'listUnreadChats',
    summary: "List the caller's chats that have unread messages, newest first",
    method: 'get',
    path: '/me/unread-chats',
    access: 'member',
    response: unreadChatsSchema,
    handler: ({ viewer, language }, { database }) => listUnreadChats(database, viewer.id, language),
  }),
  defineRoute({
    operationId: 'getChat',
    summary: "Get a chat with the caller's unread count",
    method: 'get',
    path: '/chats/:id',
    access: 'member',
    params: idParamsSchema,
    response: chatSchema,
    handler: ({ viewer, params, language }, { database }) =>
      getChat(database, viewer.id, params.id, language),
  }),
  defineRoute({
    operationId: 'listChatMessages',
    summary: "List a chat's messages; each page is oldest first",
    method: 'get',
    path: '/chats/:id/messages',
    access: 'member',
    params: idParamsSchema,
    query: chatMessageQuerySchema,
    response: chatMessagePageSchema,
    handler: ({ viewer, params, query }, { database }) => listMessages(database, viewer.id, params.id, query),
  }),
  defineRoute({
    operationId: 'markChatRead',
    summary: 'Mark a chat as read up to a message',
    method: 'put',
    path: '/chats/:id/read',
    access: 'member',
    params: idParamsSchema,
    body: chatReadInputSchema,
    handler: ({ viewer, params, body }, { database }) =>
      markChatRead(database, viewer.id, params.id, body.messageId),
  }),
];
