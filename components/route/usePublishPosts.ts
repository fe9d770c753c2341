import { useTranslation } from 'react-i18next';

import type { OwnPost } from '@/api/ownPosts';
import { useSetPostsVisibility } from '@/api/postVisibility';
import { requestConfirmation } from '@/stores/overlayStore';

/** Returns a function that shows posts to `audience`, after a confirmation that names every place in them. */
export function usePublishPosts(audience: 'followers' | 'public'): (posts: OwnPost[]) => Promise<void> {
  const { t } = useTranslation();
  const setVisibility = useSetPostsVisibility(audience);
  return async (posts) => {
    const names = posts.flatMap(({ places }) => places.map(({ nameOriginal }) => nameOriginal)).join(', ');
    const isConfirmed = await requestConfirmation({
      title: t('route.publish.title', { count: posts.length }),
      message: t(`route.publish.${audience}`, { names }),
      confirmLabel: t('route.publish.action'),
    });
    if (isConfirmed) setVisibility.mutate(posts.map(({ id }) => id));
  };
}
