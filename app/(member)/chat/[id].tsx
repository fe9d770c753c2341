import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChatHistory } from '@/api/chatHistory';
import { useChat } from '@/api/chats';
import { isUnavailableError } from '@/api/errors';
import { ChatHeader } from '@/components/chat/ChatHeader';
import { ChatSkeleton } from '@/components/chat/ChatSkeleton';
import { Conversation } from '@/components/chat/Conversation';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/utils/navigation';

export default function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const chat = useChat(id);
  const history = useChatHistory(id);
  const isUnavailable = isUnavailableError(chat.error) || isUnavailableError(history.error);

  function renderContent(): ReactElement {
    if (isUnavailable) {
      return (
        <EmptyState
          artwork="lock"
          title={t('chat.unavailable.title')}
          message={t('chat.unavailable.message')}
          action={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      );
    }
    if (history.data) return <Conversation chatId={id} history={history.data} />;
    return history.error ? <ErrorState error={history.error} onRetry={history.refetch} /> : <ChatSkeleton />;
  }

  return (
    <Screen>
      <ChatHeader chat={isUnavailable ? undefined : chat.data} />
      {renderContent()}
    </Screen>
  );
}
