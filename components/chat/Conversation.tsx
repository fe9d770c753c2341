import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ChatHistory } from '@/api/chatHistory';
import { useMarkChatRead } from '@/api/chats';
import { useSessionStore } from '@/stores/sessionStore';

import { ChatComposer } from './ChatComposer';
import { MessageList } from './MessageList';

/** The messages and the send box, above the keyboard. It marks what it shows as read. */
export function Conversation({ chatId, history }: { chatId: string; history: ChatHistory }): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const userId = useSessionStore(({ session }) => session?.userId);
  const { mutate: markRead } = useMarkChatRead(chatId);
  const lastReceivedId = history.messages.filter((message) => message.userId !== userId).at(-1)?.id;
  useEffect(() => {
    if (isFocused && lastReceivedId) markRead(lastReceivedId);
  }, [isFocused, lastReceivedId, markRead]);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <MessageList chatId={chatId} history={history} />
      <View style={{ paddingBottom: insets.bottom }}>
        <ChatComposer chatId={chatId} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
