import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnPosts } from '@/api/ownPosts';
import { type Route, usePublishRoute } from '@/api/routes';
import { HiddenStopsNotice } from '@/components/route/HiddenStopsNotice';
import { RouteMap } from '@/components/route/RouteMap';
import { isPublishable, listHiddenPosts, MIN_STOP_COUNT } from '@/components/route/stops';
import { formatRouteSummary } from '@/components/route/summary';
import { usePublishPosts } from '@/components/route/usePublishPosts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';

import { LinkControls } from './LinkControls';
import { SharePreview } from './SharePreview';

export function RouteShareSheet({ route, onClose }: { route: Route; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: posts = [] } = useOwnPosts();
  const publishRoute = usePublishRoute(route.id);
  const { publishPosts, isPublishing } = usePublishPosts('public');
  const isBusy = isPublishing || publishRoute.isPending;
  const publishablePosts = listHiddenPosts(posts, route.stops, 'public').filter(isPublishable);
  const publicStops = route.stops.filter(
    ({ postVisibility, isPostHidden }) => postVisibility === 'public' && !isPostHidden,
  );

  // Posts and routes both start as private, so this is the state of a member's first route.
  const needsPublicPosts = publicStops.length < MIN_STOP_COUNT && (publishablePosts.length > 0 || isBusy);
  if (route.visibility !== 'public' && needsPublicPosts) {
    return (
      <Sheet title={t('route.share')} onClose={onClose}>
        <EmptyState
          isCompact
          artwork="lock"
          title={t('share.allPrivate.title')}
          message={t('share.allPrivate.message')}
        />
        <Button
          label={t('share.allPrivate.action')}
          isBusy={isBusy}
          onPress={() => publishPosts(publishablePosts, publishRoute.mutate)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('route.share')} onClose={onClose}>
      <SharePreview summary={formatRouteSummary(publicStops, t)}>
        {publicStops.length > 0 && <RouteMap stops={publicStops} isInteractive={false} />}
      </SharePreview>
      <HiddenStopsNotice stops={route.stops} audience="public" />
      {route.visibility === 'public' ? (
        <LinkControls target={{ targetType: 'route', targetId: route.id }} onClose={onClose} />
      ) : (
        <>
          <Banner icon="lock-closed-outline" message={t('share.notPublic')} />
          <Button label={t('share.makePublic')} isBusy={isBusy} onPress={publishRoute.mutate} />
        </>
      )}
    </Sheet>
  );
}
