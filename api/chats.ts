import {
  notifyManager,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getSession } from '@/stores/sessionStore';

import { fetchMissedMessages, getHistoryKey, mergeMessages } from './chatHistory';
import { removeOutgoingMessage, resendOutgoingMessages, setOutgoingError } from './chatOutbox';
import { callApi } from './client';
import { queryClient } from './queryClient';
import { sendFrame, type ServerFrame } from './socket';
import type { Schemas } from './types';

export type SubjectType = NonNullable<Schemas['Chat']['subject']>['type'];

const SUMMARIES_KEY = ['chats', 'summaries'];
const UNREAD_CHATS_KEY = ['chats', 'unread'];
const REJOIN_DELAY_MS = 5000;

function invalidateSummary(chatId: string): void {
  void queryClient.invalidateQueries({ queryKey: [...SUMMARIES_KEY, chatId] });
}

function invalidateUnreadState(chatId: string): void {
  invalidateSummary(chatId);
  void queryClient.invalidateQueries({ queryKey: UNREAD_CHATS_KEY });
}

/** A chat that is already listed as unread needs no new list, which spares a busy crew a request per message. */
function handleUnreadMessage(chatId: string): void {
  const state = queryClient.getQueryState<Schemas['UnreadChats']>(UNREAD_CHATS_KEY);
  // An invalidated list is about to be replaced by a response that may predate this message.
  const isListed = !state?.isInvalidated && state?.data?.chats.some(({ id }) => id === chatId);
  if (isListed) invalidateSummary(chatId);
  else invalidateUnreadState(chatId);
}

function reloadHistory(chatId: string): void {
  void queryClient.invalidateQueries({ queryKey: getHistoryKey(chatId) });
}

/** Joining again also repeats the fetch of missed messages. */
function scheduleRejoin(chatId: string): void {
  setTimeout(() => sendFrame({ type: 'join', chatId }), REJOIN_DELAY_MS);
}

/** Queued behind the history's update, so that no render lacks both copies of the message. */
function acknowledgeMessage(clientMessageId: string): void {
  notifyManager.schedule(() => removeOutgoingMessage(clientMessageId));
}

export function useChat(chatId: string): UseQueryResult<Schemas['Chat']> {
  return useQuery({
    queryKey: [...SUMMARIES_KEY, chatId],
    queryFn: ({ signal }) => callApi('get', '/chats/{id}', { path: { id: chatId }, signal }),
  });
}

/** Newest first. Empty while loading and after a failure, since it only drives badges. */
export function useUnreadChats(subjectType: SubjectType): Schemas['UnreadChats']['chats'] {
  const { data } = useQuery({
    queryKey: UNREAD_CHATS_KEY,
    queryFn: ({ signal }) => callApi('get', '/me/unread-chats', { signal }),
  });
  return data?.chats.filter(({ subject }) => subject?.type === subjectType) ?? [];
}

export function useMarkChatRead(chatId: string): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (messageId) =>
      callApi('put', '/chats/{id}/read', { path: { id: chatId }, body: { messageId } }),
    // A failure only leaves the badge on.
    meta: { hasInlineError: true },
    onSuccess: () => invalidateUnreadState(chatId),
  });
}

/** Applies a frame to the cache and the outbox, whether or not the chat's screen is open. */
export function handleChatFrame(frame: ServerFrame): void {
  const userId = getSession()?.userId;
  switch (frame.type) {
    case 'ready':
      resendOutgoingMessages();
      void queryClient.invalidateQueries({ queryKey: UNREAD_CHATS_KEY });
      return void queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY });
    case 'joined':
      return void fetchMissedMessages(frame.chatId).catch(() => scheduleRejoin(frame.chatId));
    case 'message':
      mergeMessages(frame.chatId, [frame]);
      if (frame.userId !== userId) handleUnreadMessage(frame.chatId);
      else if (frame.clientMessageId) acknowledgeMessage(frame.clientMessageId);
      return;
    case 'unread_change':
      return handleUnreadMessage(frame.chatId);
    case 'message_change':
      invalidateUnreadState(frame.chatId);
      return reloadHistory(frame.chatId);
    case 'member_change':
      if (frame.userId !== userId) return invalidateSummary(frame.chatId);
      invalidateUnreadState(frame.chatId);
      return reloadHistory(frame.chatId);
    case 'error':
      if (frame.clientMessageId) setOutgoingError(frame.clientMessageId, frame.message);
      else if (frame.chatId && frame.status >= 500) scheduleRejoin(frame.chatId);
      if (frame.chatId && frame.status === 404) invalidateSummary(frame.chatId);
  }
}
