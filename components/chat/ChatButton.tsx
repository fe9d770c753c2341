import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useChat } from '@/api/chats';
import { Button } from '@/components/ui/Button';
import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';

interface ChatButtonProps {
  chatId: string;
  /** A labelled button instead of an icon. */
  isPrimary?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChatButton({ chatId, isPrimary, style }: ChatButtonProps): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useChat(chatId).data?.unreadCount ?? 0;
  const buttonProps = {
    icon: 'chatbubbles-outline',
    accessibilityLabel: unreadCount > 0 ? t('chat.titleWithUnread', { unreadCount }) : t('chat.title'),
    onPress: () => router.push(`/chat/${chatId}`),
  } as const;
  return (
    <CountBadge count={unreadCount} style={style}>
      {isPrimary ? <Button {...buttonProps} label={t('chat.shortTitle')} /> : <IconButton {...buttonProps} />}
    </CountBadge>
  );
}
