import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callApi } from './client';
import { queryClient } from './queryClient';
import { sendFrame, useIsSocketReady } from './socket';
import type { Schemas } from './types';

const PAGE_SIZE = 50;

type ChatMessage = Schemas['ChatMessage'];

export interface ChatHistory {
  /** Oldest first. */
  messages: ChatMessage[];
  olderCursor: string | null;
  /**
   * Nothing is missing up to this message. Live messages never advance it, because one can arrive
   * before the messages that were missed ahead of it.
   */
  syncedMessageId: string | undefined;
  /** Identifies one load, so that a late page is not merged into a newer load and leaves no gap. */
  loadedAt: number;
}

export function getHistoryKey(chatId: string): string[] {
  return ['chats', chatId, 'history'];
}

function getHistory(chatId: string): ChatHistory | undefined {
  return queryClient.getQueryData(getHistoryKey(chatId));
}

function fetchMessages(
  chatId: string,
  query: { after?: string; cursor?: string } = {},
): Promise<Schemas['ChatMessagePage']> {
  return callApi('get', '/chats/{id}/messages', {
    path: { id: chatId },
    query: { ...query, limit: PAGE_SIZE },
  });
}

/** Adds messages to a loaded history, each once and in the server's order. */
export function mergeMessages(
  chatId: string,
  messages: ChatMessage[],
  change: Partial<ChatHistory> = {},
): void {
  queryClient.setQueryData<ChatHistory>(getHistoryKey(chatId), (history) => {
    if (!history || (change.loadedAt ?? history.loadedAt) !== history.loadedAt) return undefined;
    const messagesById = new Map([...history.messages, ...messages].map((message) => [message.id, message]));
    return {
      ...history,
      ...change,
      messages: [...messagesById.values()].sort((a, b) => a.sequence - b.sequence),
    };
  });
}

/** Call it after `joined`: from then on, whatever this misses arrives live. */
export async function fetchMissedMessages(chatId: string): Promise<void> {
  const history = getHistory(chatId);
  if (!history) return;
  const { loadedAt, syncedMessageId: after } = history;
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await fetchMessages(chatId, { after, cursor });
    const change = { loadedAt, syncedMessageId: items.at(-1)?.id ?? after };
    // The chat was empty, so this is its latest page, and the cursor leads to older ones.
    if (!after) return mergeMessages(chatId, items, { ...change, olderCursor: nextCursor });
    mergeMessages(chatId, items, change);
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

/** The latest messages, kept current through the socket. A refetch starts again from the latest page. */
export function useChatHistory(chatId: string): UseQueryResult<ChatHistory> {
  const isSocketReady = useIsSocketReady();
  const query = useQuery({
    queryKey: getHistoryKey(chatId),
    queryFn: async (): Promise<ChatHistory> => {
      const { items, nextCursor } = await fetchMessages(chatId);
      return {
        messages: items,
        olderCursor: nextCursor,
        syncedMessageId: items.at(-1)?.id,
        loadedAt: Date.now(),
      };
    },
    staleTime: Infinity,
    refetchOnMount: 'always',
  });
  const loadedAt = query.data?.loadedAt;
  useEffect(() => {
    if (isSocketReady && loadedAt) sendFrame({ type: 'join', chatId });
  }, [chatId, isSocketReady, loadedAt]);
  return query;
}

export function useLoadOlderMessages(chatId: string): UseMutationResult<void, Error, ChatHistory> {
  return useMutation({
    mutationFn: async ({ olderCursor, loadedAt }) => {
      if (!olderCursor) return;
      const { items, nextCursor } = await fetchMessages(chatId, { cursor: olderCursor });
      mergeMessages(chatId, items, { loadedAt, olderCursor: nextCursor });
    },
    meta: { hasInlineError: true },
  });
}
