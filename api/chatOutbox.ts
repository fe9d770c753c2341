import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { getSession, getSignedInUserId } from '@/stores/sessionStore';

import { sendFrame } from './socket';

/** A message that the server has not acknowledged. It outlives the screen, but not the process. */
export interface OutgoingMessage {
  clientMessageId: string;
  chatId: string;
  userId: string;
  body: string;
  at: string;
  /** The server's reason for refusing it. */
  errorMessage?: string;
}

const useOutboxStore = create<{ messages: OutgoingMessage[] }>()(() => ({ messages: [] }));

function transmitMessage({ chatId, body, clientMessageId }: OutgoingMessage): void {
  sendFrame({ type: 'send', chatId, body, clientMessageId });
}

function isFromSignedInUser({ userId }: OutgoingMessage): boolean {
  return userId === getSession()?.userId;
}

export function useOutgoingMessages(chatId: string): OutgoingMessage[] {
  const { messages } = useOutboxStore();
  return messages.filter((message) => message.chatId === chatId && isFromSignedInUser(message));
}

export function sendChatMessage(chatId: string, body: string): void {
  const message = {
    clientMessageId: randomUUID(),
    chatId,
    userId: getSignedInUserId(),
    body,
    at: new Date().toISOString(),
  };
  useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
  transmitMessage(message);
}

export function setOutgoingError(clientMessageId: string, errorMessage: string | undefined): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientMessageId === clientMessageId ? { ...message, errorMessage } : message,
    ),
  }));
}

export function retryOutgoingMessage(message: OutgoingMessage): void {
  setOutgoingError(message.clientMessageId, undefined);
  transmitMessage(message);
}

export function removeOutgoingMessage(clientMessageId: string): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientMessageId !== clientMessageId),
  }));
}

/** Safe after a lost acknowledgement, because the server stores each `clientMessageId` once. */
export function resendOutgoingMessages(): void {
  for (const message of useOutboxStore.getState().messages) {
    if (isFromSignedInUser(message) && !message.errorMessage) transmitMessage(message);
  }
}
