import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { sendChatMessage } from '@/api/chatOutbox';
import { limits } from '@/api/limits';
import { useIsSocketReady } from '@/api/socket';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { radii, sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { useCommentDraft } from '@/stores/commentDraftStore';
import { createTextSchema } from '@/utils/validation';

import { ConnectionBanner } from './ConnectionBanner';

const bodySchema = createTextSchema(limits.ChatMessageInput.body);

/** Only the button sends: Return adds a line, so confirming an IME conversion never submits. */
export function ChatComposer({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isOnline = useIsOnline();
  const isSocketReady = useIsSocketReady();
  const { text, setText } = useCommentDraft(chatId);
  const body = text.trim();
  const validation = bodySchema.safeParse(body);

  function sendDraft(): void {
    sendChatMessage(chatId, body);
    setText('');
  }

  return (
    <View style={styles.composer}>
      {!isSocketReady && <ConnectionBanner />}
      <Field error={body ? validation.error?.issues[0]?.message : undefined}>
        <View style={styles.row}>
          <TextInput
            multiline
            // A short reconnection leaves it editable, which keeps the keyboard and a composition open.
            readOnly={!isOnline}
            aria-disabled={!isOnline}
            value={text}
            onChangeText={setText}
            aria-label={t('chat.placeholder')}
            placeholder={t('chat.placeholder')}
            keyboardAppearance={scheme}
            selectionColor={colors.accent}
            placeholderTextColor={colors.secondaryText}
            style={[styles.input, text === '' && styles.emptyInput, !isOnline && styles.disabledInput]}
          />
          <IconButton
            variant="accent"
            icon="arrow-up"
            accessibilityLabel={t('chat.send')}
            isDisabled={!isSocketReady || !validation.success}
            onPress={sendDraft}
          />
        </View>
      </Field>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.sheet,
    backgroundColor: colors.fill,
    color: colors.text,
    fontSize: 16,
  },
  emptyInput: { height: sizes.touchTarget },
  disabledInput: { opacity: 0.6 },
}));
