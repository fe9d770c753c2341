import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { getAccountKey, readValues, runStorageOperation } from '@/stores/accountStorage';
import { getSession, getSignedInUserId } from '@/stores/sessionStore';

import { sendFrame } from './socket';

/** A new version needs a migration in `loadChatOutbox`, because unsent messages exist nowhere else. */
const OUTBOX_VERSION = 1;

/** A message that the server has not acknowledged. It is stored on the device, so it survives a restart. */
export interface OutgoingMessage {
  clientMessageId: string;
  chatId: string;
  userId: string;
  body: string;
  at: string;
  /** The server's reason for refusing it. */
  errorMessage?: string;
}

/** The signed-in account's messages, oldest first. */
const useOutboxStore = create<{ messages: OutgoingMessage[] }>()(() => ({ messages: [] }));

function getStorageKey(userId: string, clientMessageId: string): string {
  return getAccountKey(userId, `chatOutbox/v${OUTBOX_VERSION}/${clientMessageId}`);
}

function storeMessage(message: OutgoingMessage): void {
  const key = getStorageKey(message.userId, message.clientMessageId);
  // After a failed write, the message is still sent from memory.
  runStorageOperation(() => AsyncStorage.setItem(key, JSON.stringify(message))).catch(() => undefined);
}

function findMessage(clientMessageId: string): OutgoingMessage | undefined {
  return useOutboxStore.getState().messages.find((message) => message.clientMessageId === clientMessageId);
}

function transmitMessage({ chatId, body, clientMessageId }: OutgoingMessage): void {
  sendFrame({ type: 'send', chatId, body, clientMessageId });
}

/** Replaces the outbox in memory with that of `userId` and sends it, or empties it. */
export function loadChatOutbox(userId: string | undefined): Promise<void> {
  useOutboxStore.setState({ messages: [] });
  return runStorageOperation(async () => {
    if (!userId) return;
    const storedMessages = await readValues<OutgoingMessage>(getStorageKey(userId, ''));
    if (getSession()?.userId !== userId) return;
    useOutboxStore.setState({ messages: storedMessages.sort((a, b) => a.at.localeCompare(b.at)) });
    resendOutgoingMessages();
  });
}

export function useOutgoingMessages(chatId: string): OutgoingMessage[] {
  const { messages } = useOutboxStore();
  return messages.filter((message) => message.chatId === chatId);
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
  storeMessage(message);
  transmitMessage(message);
}

export function setOutgoingError(clientMessageId: string, errorMessage: string | undefined): void {
  const previousMessage = findMessage(clientMessageId);
  if (!previousMessage) return;
  const updatedMessage = { ...previousMessage, errorMessage };
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) => (message === previousMessage ? updatedMessage : message)),
  }));
  storeMessage(updatedMessage);
}

export function retryOutgoingMessage(message: OutgoingMessage): void {
  setOutgoingError(message.clientMessageId, undefined);
  transmitMessage(message);
}

export function removeOutgoingMessage(clientMessageId: string): void {
  const removedMessage = findMessage(clientMessageId);
  if (!removedMessage) return;
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message !== removedMessage),
  }));
  const key = getStorageKey(removedMessage.userId, clientMessageId);
  // After a failed removal, the next start sends it again, and the server ignores the duplicate.
  runStorageOperation(() => AsyncStorage.removeItem(key)).catch(() => undefined);
}

/** Safe after a lost acknowledgement, because the server stores each `clientMessageId` once. */
export function resendOutgoingMessages(): void {
  for (const message of useOutboxStore.getState().messages) {
    if (!message.errorMessage) transmitMessage(message);
  }
}
