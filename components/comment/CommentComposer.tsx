import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { type ContentTarget, useCreateComment } from '@/api/interactions';
import { limits } from '@/api/limits';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { useCommentDraft } from '@/stores/commentDraftStore';
import { createTextSchema } from '@/utils/validation';

const commentSchema = createTextSchema(limits.CommentInput.body);

interface CommentComposerProps {
  target: ContentTarget;
  onSent: () => void;
  /** Shown in place of the send button while the field is empty. */
  children?: ReactNode;
}

/** Only the button sends: Return adds a line, so confirming an IME conversion never submits. */
export function CommentComposer({ target, onSent, children }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { text, setText, removeSentText } = useCommentDraft(target.targetId);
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
      <Field
        error={validationMessage ?? (createComment.error ? getErrorMessage(createComment.error) : undefined)}
      >
        <View style={styles.row}>
          <TextInput
            multiline
            aria-label={t('content.comment.add')}
            placeholder={t('content.comment.add')}
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.accent}
            keyboardAppearance={scheme}
            value={text}
            onChangeText={setText}
            style={[styles.input, text === '' && styles.emptyInput]}
          />
          {renderAction()}
        </View>
      </Field>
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
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    marginRight: spacing.sm,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.control,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.fill,
  },
  emptyInput: { height: sizes.touchTarget },
  sendButton: { marginRight: spacing.xs },
  spinner: { width: sizes.touchTarget + spacing.xs, height: sizes.touchTarget },
}));
