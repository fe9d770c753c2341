import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { loadCollections, useSetCollectionPost } from '@/api/collections';
import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { type MenuAction, showActionMenu } from '@/stores/overlayStore';
import { showErrorToast, showToast } from '@/utils/toast';

/** A menu action that lists the member's collections; choosing one adds or removes the post. */
export function useAddToCollectionAction(postId: string): MenuAction {
  const { t } = useTranslation();
  const setCollectionPost = useSetCollectionPost();

  function createToggleAction({ id, title, postIds }: Schemas['Collection']): MenuAction {
    const isIncluded = postIds.includes(postId);
    return {
      label: title,
      icon: 'albums-outline',
      description: t('collection.postCount', { count: postIds.length }),
      isSelected: isIncluded,
      onPress: () =>
        setCollectionPost.mutate(
          { id, postId, isIncluded: !isIncluded },
          {
            onSuccess: () => showToast(t(isIncluded ? 'collection.removed' : 'collection.added', { title })),
          },
        ),
    };
  }

  function showCollectionMenu(collections: Schemas['Collection'][]): void {
    const newCollectionAction: MenuAction = {
      label: t('collection.new'),
      icon: 'add',
      onPress: () => router.push({ pathname: '/collection/new', params: { postId } }),
    };
    showActionMenu({
      title: t('collection.addTo'),
      actions: [newCollectionAction, ...collections.map(createToggleAction)],
    });
  }

  return {
    label: t('collection.addTo'),
    icon: 'albums-outline',
    onPress: () =>
      loadCollections().then(showCollectionMenu, (error) => showErrorToast(getErrorMessage(error))),
  };
}
