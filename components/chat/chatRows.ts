import { differenceInMinutes, isSameDay } from 'date-fns';

import type { OutgoingMessage } from '@/api/chatOutbox';
import type { Schemas } from '@/api/types';

const MAX_GROUP_GAP_MINUTES = 5;

export type DisplayedMessage = Schemas['ChatMessage'] | OutgoingMessage;

export interface ChatRow {
  key: string;
  message: DisplayedMessage;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

/** A sent message keeps the key that it had in the outbox, so its bubble is not mounted again. */
function getMessageKey(message: DisplayedMessage): string {
  return `${message.userId}/${'id' in message ? (message.clientMessageId ?? message.id) : message.clientMessageId}`;
}

function isSameGroup(earlier: DisplayedMessage | undefined, later: DisplayedMessage | undefined): boolean {
  if (!earlier || !later || earlier.userId !== later.userId) return false;
  return isSameDay(earlier.at, later.at) && differenceInMinutes(later.at, earlier.at) < MAX_GROUP_GAP_MINUTES;
}

/** Newest first, for an inverted list. Unacknowledged messages follow the stored ones. */
export function buildChatRows(
  storedMessages: Schemas['ChatMessage'][],
  outgoingMessages: OutgoingMessage[],
): ChatRow[] {
  const storedKeys = new Set(storedMessages.map(getMessageKey));
  const messages = [
    ...storedMessages,
    ...outgoingMessages.filter((message) => !storedKeys.has(getMessageKey(message))),
  ];
  return messages
    .map((message, index) => {
      const previous = messages[index - 1];
      return {
        key: getMessageKey(message),
        message,
        isFirstOfDay: !previous || !isSameDay(previous.at, message.at),
        isFirstOfGroup: !isSameGroup(previous, message),
        isLastOfGroup: !isSameGroup(message, messages[index + 1]),
      };
    })
    .reverse();
}
