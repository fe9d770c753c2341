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
  /** `primary` and `secondary` are labelled buttons; the others are those of `IconButton`. */
  variant?: 'primary' | 'secondary' | 'plain' | 'floating' | 'filled';
  style?: StyleProp<ViewStyle>;
}

export function ChatButton({ chatId, variant = 'plain', style }: ChatButtonProps): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useChat(chatId).data?.unreadCount ?? 0;
  const buttonProps = {
    icon: 'chatbubbles-outline',
    accessibilityLabel: unreadCount > 0 ? t('chat.titleWithUnread', { unreadCount }) : t('chat.title'),
    onPress: () => router.push(`/chat/${chatId}`),
  } as const;
  return (
    <CountBadge count={unreadCount} style={style}>
      {variant === 'primary' || variant === 'secondary' ? (
        <Button {...buttonProps} variant={variant} label={t('chat.title')} />
      ) : (
        <IconButton {...buttonProps} variant={variant} />
      )}
    </CountBadge>
  );
}
