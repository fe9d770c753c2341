import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { type ContentTarget, useCreateComment } from '@/api/interactions';
import { limits } from '@/api/limits';
import { IconButton } from '@/components/ui/IconButton';
import { MessageInput } from '@/components/ui/MessageInput';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { useMessageDraft } from '@/stores/messageDraftStore';
import { createTextSchema } from '@/utils/validation';

const commentSchema = createTextSchema(limits.CommentInput.body);

interface CommentComposerProps {
  target: ContentTarget;
  onSent: () => void;
  /** Shown in place of the send button while the field is empty. */
  children?: ReactNode;
}

export function CommentComposer({ target, onSent, children }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, setText, removeSentText } = useMessageDraft(target.targetId);
  const createComment = useCreateComment(target);
  const isEmpty = text.trim() === '';
  const validationMessage = isEmpty ? undefined : commentSchema.safeParse(text).error?.issues[0]?.message;

  function sendComment(): void {
    createComment.mutateAsync(text).then(
      () => {
        removeSentText(text);
        onSent();
      },
      // The error is shown under the field.
      () => undefined,
    );
  }

  function renderAction(): ReactNode {
    if (isEmpty) return children;
    if (createComment.isPending)
      return (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />
      );
    return (
      <IconButton
        variant="accent"
        icon="arrow-up"
        accessibilityLabel={t('content.comment.send')}
        isDisabled={validationMessage !== undefined}
        onPress={sendComment}
        style={styles.sendButton}
      />
    );
  }

  return (
    <View style={styles.composer}>
      <MessageInput
        label={t('content.comment.add')}
        value={text}
        onChange={setText}
        error={validationMessage ?? (createComment.error ? getErrorMessage(createComment.error) : undefined)}
      >
        {renderAction()}
      </MessageInput>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  sendButton: { marginRight: spacing.xs },
  spinner: { width: sizes.touchTarget + spacing.xs, height: sizes.touchTarget },
}));
