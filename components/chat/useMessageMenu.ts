import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { removeOutgoingMessage, retryOutgoingMessage } from '@/api/chatOutbox';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { type MenuAction, showActionMenu } from '@/stores/overlayStore';
import { showToast } from '@/utils/toast';

import type { DisplayedMessage } from './chatRows';

export function useMessageMenu(message: DisplayedMessage): () => void {
  const { t } = useTranslation();
  const getModerationActions = useModerationActions();
  const copyAction: MenuAction = {
    label: t('chat.copy'),
    icon: 'copy-outline',
    onPress: async () => {
      await setStringAsync(message.body);
      showToast(t('common.copied'));
    },
  };

  return () => {
    if ('id' in message) {
      const moderationActions = getModerationActions({
        targetType: 'message',
        targetId: message.id,
        author: message.user,
      });
      showActionMenu({ title: message.user.displayName, actions: [copyAction, ...moderationActions] });
    } else if (message.errorMessage) {
      showActionMenu({
        title: message.errorMessage,
        actions: [
          { label: t('common.retry'), icon: 'refresh', onPress: () => retryOutgoingMessage(message) },
          copyAction,
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => removeOutgoingMessage(message.clientMessageId),
          },
        ],
      });
    } else {
      showActionMenu({ actions: [copyAction] });
    }
  };
}
