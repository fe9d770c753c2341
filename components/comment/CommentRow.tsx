import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ContentTarget, useDeleteComment } from '@/api/interactions';
import type { Schemas } from '@/api/types';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { type MenuAction, requestConfirmation, showActionMenu } from '@/stores/overlayStore';
import { formatTimeAgo } from '@/utils/format';
import { joinMetadata } from '@/utils/text';

const AVATAR_SIZE = 32;

interface CommentRowProps {
  target: ContentTarget;
  comment: Schemas['Comment'];
}

export function CommentRow({ target, comment }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const deleteComment = useDeleteComment(target);
  const getModerationActions = useModerationActions();
  const { author } = comment;
  const name = author?.displayName ?? t('content.comment.deletedAuthor');

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('content.comment.deleteTitle'),
      message: t('content.comment.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteComment.mutate(comment);
  }

  const deleteAction: MenuAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: confirmDeletion,
  };
  const actions = [
    ...(comment.canDelete ? [deleteAction] : []),
    ...getModerationActions({ targetType: 'comment', targetId: comment.id, author }),
  ];

  return (
    <View style={styles.row}>
      {author ? (
        <Touchable aria-label={name} hitSlop={6} onPress={() => router.push(`/user/${author.id}`)}>
          <Avatar user={author} size={AVATAR_SIZE} />
        </Touchable>
      ) : (
        <ArtworkTile name="restaurant" size={AVATAR_SIZE} style={styles.anonymousAvatar} />
      )}
      <View style={styles.texts}>
        <Text variant="caption" color="secondaryText">
          <Text variant="captionStrong">{name}</Text>
          {'  '}
          {joinMetadata(
            formatTimeAgo(comment.createdAt, language),
            comment.hidden && t(comment.isRemoved ? 'content.removed' : 'content.underReview'),
          )}
        </Text>
        <Text selectable>{comment.body}</Text>
      </View>
      {actions.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          color="secondaryText"
          accessibilityLabel={t('content.comment.options', { name })}
          isDisabled={deleteComment.isPending}
          onPress={() => showActionMenu({ actions })}
          style={styles.menu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  anonymousAvatar: { borderRadius: radii.pill },
  texts: { flex: 1 },
  menu: { marginHorizontal: -spacing.md, marginTop: -spacing.sm },
});
