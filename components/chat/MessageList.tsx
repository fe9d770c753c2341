import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet } from 'react-native';

import { type ChatHistory, useLoadOlderMessages } from '@/api/chatHistory';
import { useOutgoingMessages } from '@/api/chatOutbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { buildChatRows, type ChatRow } from './chatRows';
import { MessageBubble } from './MessageBubble';

// A new message is followed only from near the bottom, so it never moves what a member scrolled up to read.
const scrollAnchor = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function renderRow({ item: { key, ...row } }: { item: ChatRow }): ReactElement {
  return <MessageBubble key={key} {...row} />;
}

/** Inverted, so that it rests on the newest message when the keyboard opens or older ones load. */
export function MessageList({ chatId, history }: { chatId: string; history: ChatHistory }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const outgoingMessages = useOutgoingMessages(chatId);
  const loadOlder = useLoadOlderMessages(chatId);
  const rows = buildChatRows(history.messages, outgoingMessages);

  const lastOutgoingId = outgoingMessages.at(-1)?.clientMessageId;
  useEffect(() => {
    if (lastOutgoingId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastOutgoingId]);

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState artwork="chat" title={t('chat.empty.title')} message={t('chat.empty.message')} />
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      testID="messages"
      data={rows}
      renderItem={renderRow}
      initialNumToRender={20}
      maintainVisibleContentPosition={scrollAnchor}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      onEndReached={() => {
        if (history.olderCursor && !loadOlder.isPending && !loadOlder.error) loadOlder.mutate(history);
      }}
      ListFooterComponent={
        loadOlder.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        ) : (
          <ErrorBanner error={loadOlder.error} onRetry={() => loadOlder.mutate(history)} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  empty: { flexGrow: 1 },
});
