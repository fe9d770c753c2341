import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type SubjectType, useUnreadChats } from '@/api/chats';
import { LinkCard } from '@/components/ui/LinkCard';

/** Opens the chat with the newest unread message. The next chat appears once that one is read. */
export function UnreadChatCard({ subjectType }: { subjectType: SubjectType }): ReactElement | null {
  const { t } = useTranslation();
  const [chat] = useUnreadChats(subjectType);
  if (!chat?.subject) return null;
  return (
    <LinkCard
      icon="chatbubbles"
      title={t('chat.newMessages')}
      description={chat.subject.name}
      onPress={() => router.push(`/chat/${chat.id}`)}
    />
  );
}
