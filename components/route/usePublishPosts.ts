import { useTranslation } from 'react-i18next';

import type { OwnPost } from '@/api/ownPosts';
import { useSetPostsVisibility } from '@/api/postVisibility';
import { useLanguage } from '@/hooks/useLanguage';
import { requestConfirmation } from '@/stores/overlayStore';
import { formatNamePair } from '@/utils/labels';

import type { Audience } from './stops';

interface PostPublisher {
  /** Shows the posts to the audience, after a confirmation that names every place in them. */
  publishPosts: (posts: OwnPost[], onPublished?: () => void) => Promise<void>;
  isPublishing: boolean;
}

export function usePublishPosts(audience: Audience): PostPublisher {
  const { t } = useTranslation();
  const language = useLanguage();
  const setVisibility = useSetPostsVisibility(audience);

  async function publishPosts(posts: OwnPost[], onPublished?: () => void): Promise<void> {
    const names = new Set(
      posts.flatMap(({ places }) => places.map((place) => formatNamePair(place, language))),
    );
    const isConfirmed = await requestConfirmation({
      title: t('route.publish.title', { count: posts.length }),
      message: [t(`route.publish.${audience}`), ...names].join('\n• '),
      confirmLabel: t('route.publish.action'),
    });
    if (!isConfirmed) return;
    setVisibility.mutate(
      posts.map(({ id }) => id),
      { onSuccess: () => onPublished?.() },
    );
  }

  return { publishPosts, isPublishing: setVisibility.isPending };
}
