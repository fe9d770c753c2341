import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnPosts } from '@/api/ownPosts';
import { Banner } from '@/components/ui/Banner';

import { isUploaded, isVisibleTo, type Stop } from './stops';
import { usePublishPosts } from './usePublishPosts';

interface HiddenStopsNoticeProps {
  stops: readonly Stop[];
  audience: 'followers' | 'public';
}

/** Says how many of the member's stops `audience` cannot see, and offers to publish their posts. */
export function HiddenStopsNotice({ stops, audience }: HiddenStopsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: posts = [] } = useOwnPosts();
  const publishPosts = usePublishPosts(audience);
  const hiddenPosts = posts.filter(
    (post) => !isVisibleTo(post, audience) && stops.some(({ postId }) => postId === post.id),
  );
  const count = stops.filter(({ postId }) => hiddenPosts.some(({ id }) => id === postId)).length;
  if (count === 0) return null;

  const publishablePosts = hiddenPosts.filter((post) => !post.hidden && isUploaded(post));
  const action = { label: t('route.publish.action'), onPress: () => publishPosts(publishablePosts) };
  return (
    <Banner
      tone="warning"
      icon="eye-off-outline"
      message={t(`route.hidden.${audience}`, { count })}
      action={publishablePosts.length > 0 ? action : undefined}
    />
  );
}
