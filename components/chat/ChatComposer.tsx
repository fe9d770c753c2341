import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sendChatMessage } from '@/api/chatOutbox';
import { limits } from '@/api/limits';
import { useIsSocketReady } from '@/api/socket';
import { IconButton } from '@/components/ui/IconButton';
import { MessageInput } from '@/components/ui/MessageInput';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMessageDraft } from '@/stores/messageDraftStore';
import { createTextSchema } from '@/utils/validation';

import { ConnectionBanner } from './ConnectionBanner';

const bodySchema = createTextSchema(limits.ChatMessageInput.body);

export function ChatComposer({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSocketReady = useIsSocketReady();
  const { text, setText } = useMessageDraft(chatId);
  const body = text.trim();
  const validation = bodySchema.safeParse(body);

  function sendDraft(): void {
    sendChatMessage(chatId, body);
    setText('');
  }

  return (
    <View style={styles.composer}>
      {!isSocketReady && <ConnectionBanner />}
      <MessageInput
        label={t('chat.placeholder')}
        value={text}
        onChange={setText}
        error={body ? validation.error?.issues[0]?.message : undefined}
        // A short reconnection leaves it editable, which keeps the keyboard and a composition open.
        isDisabled={!isOnline}
      >
        <IconButton
          variant="accent"
          icon="arrow-up"
          accessibilityLabel={t('chat.send')}
          isDisabled={!isSocketReady || !validation.success}
          onPress={sendDraft}
        />
      </MessageInput>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
