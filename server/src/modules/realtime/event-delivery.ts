import type { Database } from '../../database/connection.js';
import type { DatabaseEvent, MemberChangeEvent, SubjectChangeEvent } from '../../database/events.js';
import { findMessageDelivery, listMemberIds } from '../chat/queries.js';
import { findPushMessage } from '../notifications/push-gateway.js';
import { type ConnectionRegistry, sendFrame } from './connection.js';
import { CLOSE_CODES } from './frames.js';

async function deliverMessage(
  database: Database,
  registry: ConnectionRegistry,
  messageId: string,
): Promise<void> {
  const delivery = await findMessageDelivery(database, messageId);
  if (!delivery) return;
  const { message, recipientIds } = delivery;
  for (const connection of registry.listByUsers(recipientIds)) {
    // The author's copy acknowledges the send, so it needs no `join`.
    if (connection.joinedChatIds.has(message.chatId) || connection.viewer.id === message.userId) {
      sendFrame(connection, { type: 'message', ...message });
    } else {
      sendFrame(connection, { type: 'unread_change', chatId: message.chatId });
    }
  }
}

async function deliverMemberChange(
  database: Database,
  registry: ConnectionRegistry,
  event: MemberChangeEvent,
): Promise<void> {
  const memberIds = await listMemberIds(database, event.chatId, event.userId);
  for (const connection of registry.listByUsers([...memberIds, event.userId])) {
    sendFrame(connection, event);
  }
}

async function deliverSubjectChange(
  database: Database,
  registry: ConnectionRegistry,
  { type, chatId, subjectType, subjectId, affectedUserId }: SubjectChangeEvent,
): Promise<void> {
  const memberIds = await listMemberIds(database, chatId, null);
  for (const connection of registry.listByUsers(memberIds.concat(affectedUserId ?? []))) {
    sendFrame(connection, { type, subjectType, subjectId });
  }
}

/** Sends `event` to the sockets of this process that may have it, judged by the current rows. */
export async function deliverEvent(
  database: Database,
  registry: ConnectionRegistry,
  event: DatabaseEvent,
): Promise<void> {
  if (registry.isEmpty) return;
  switch (event.type) {
    case 'message':
      return deliverMessage(database, registry, event.messageId);
    case 'member_change':
      return deliverMemberChange(database, registry, event);
    case 'subject_change':
      return deliverSubjectChange(database, registry, event);
    case 'message_change':
      for (const connection of registry.listByUsers(await listMemberIds(database, event.chatId, null))) {
        sendFrame(connection, { type: 'message_change', chatId: event.chatId, id: event.messageId });
      }
      return;
    case 'push': {
      const connections = registry.listByUsers([event.userId]);
      const pushMessage = connections.length > 0 && (await findPushMessage(database, event.pushMessageId));
      if (!pushMessage) return;
      for (const connection of connections) sendFrame(connection, { type: 'notification', ...pushMessage });
      return;
    }
    case 'session_end':
      for (const { socket, viewer } of registry.listByUsers([event.userId])) {
        if (viewer.sessionId === event.sessionId) socket.close(CLOSE_CODES.sessionEnded);
      }
  }
}
