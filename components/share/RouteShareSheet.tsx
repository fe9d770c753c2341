import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Route, usePublishRoute } from '@/api/routes';
import { HiddenStopsNotice } from '@/components/route/HiddenStopsNotice';
import { RouteMap } from '@/components/route/RouteMap';
import { formatRouteSummary } from '@/components/route/summary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { LinkControls } from './LinkControls';
import { SharePreview } from './SharePreview';

export function RouteShareSheet({ route, onClose }: { route: Route; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const publishRoute = usePublishRoute(route.id);
  const publicStops = route.stops.filter(
    ({ postVisibility, isPostHidden }) => postVisibility === 'public' && !isPostHidden,
  );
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
          <Button
            label={t('share.makePublic')}
            isBusy={publishRoute.isPending}
            onPress={publishRoute.mutate}
          />
        </>
      )}
    </Sheet>
  );
}
