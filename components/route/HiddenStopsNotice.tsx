import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnPosts } from '@/api/ownPosts';
import { Banner } from '@/components/ui/Banner';

import { type Audience, isPublishable, listHiddenPosts, type Stop } from './stops';
import { usePublishPosts } from './usePublishPosts';

interface HiddenStopsNoticeProps {
  stops: readonly Stop[];
  audience: Audience;
}

/** Says how many of the member's stops `audience` cannot see, and offers to publish their posts. */
export function HiddenStopsNotice({ stops, audience }: HiddenStopsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: posts = [] } = useOwnPosts();
  const { publishPosts, isPublishing } = usePublishPosts(audience);
  const hiddenPosts = listHiddenPosts(posts, stops, audience);
  const count = stops.filter(({ postId }) => hiddenPosts.some(({ id }) => id === postId)).length;
  if (count === 0) return null;

  const publishablePosts = hiddenPosts.filter(isPublishable);
  const action = { label: t('route.publish.action'), onPress: () => publishPosts(publishablePosts) };
  return (
    <Banner
      tone="warning"
      icon="eye-off-outline"
      message={t(`route.hidden.${audience}`, { count })}
      action={publishablePosts.length > 0 && !isPublishing ? action : undefined}
    />
  );
}
