import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type Content, type ContentType, useDeletePublication } from '@/api/interactions';
import { useDeletePost } from '@/api/ownPosts';
import { useAddToCollectionAction } from '@/components/collection/useAddToCollectionAction';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { describeAffectedRoutes } from '@/components/route/postDeletion';
import { type MenuAction, requestConfirmation, showActionMenu } from '@/stores/overlayStore';
import { getSession } from '@/stores/sessionStore';
import { findQueuedPost } from '@/stores/uploadQueueStore';
import { showToast } from '@/utils/toast';

/** Returns a function that opens the menu of a post, snap or story. `onRemoved` follows a deletion or a block. */
export function useContentMenu(
  targetType: ContentType,
  content: Content,
  onRemoved?: () => void,
): () => void {
  const { t } = useTranslation();
  const collectionAction = useAddToCollectionAction(content.id);
  const getModerationActions = useModerationActions();
  const deletePost = useDeletePost();
  const deletePublication = useDeletePublication();

  async function confirmDeletion(): Promise<void> {
    const routeNotes = targetType === 'post' ? await describeAffectedRoutes(content.id, t) : [];
    const isConfirmed = await requestConfirmation({
      title: t(`content.delete.${targetType}.title`),
      message: [t(`content.delete.${targetType}.message`), ...routeNotes].join('\n\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const deletion =
      targetType === 'post'
        ? deletePost.mutateAsync(content.id)
        : deletePublication.mutateAsync({ type: targetType, id: content.id });
    // The callbacks of `mutate` would be skipped, because the deletion unmounts the caller.
    deletion.then(
      () => {
        showToast(t(`content.delete.${targetType}.done`));
        onRemoved?.();
      },
      // The query client shows the error.
      () => undefined,
    );
  }

  const authorActions: MenuAction[] = [
    {
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () => router.push(`/${targetType}/${content.id}/edit`),
    },
    { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  function openMenu(): void {
    const isAuthor = content.author.id === getSession()?.userId;
    const isCollectable = targetType === 'post' && !findQueuedPost(content.id);
    showActionMenu({
      actions: [
        ...(isCollectable ? [collectionAction] : []),
        ...(isAuthor
          ? authorActions
          : getModerationActions({ targetType, targetId: content.id, author: content.author }, onRemoved)),
      ],
    });
  }

  return openMenu;
}
