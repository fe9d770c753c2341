import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnavailableError } from '@/api/errors';
import { useSharedContent } from '@/api/shareLinks';
import { SharedMap } from '@/components/shared-viewer/SharedMap';
import { SharedRoute } from '@/components/shared-viewer/SharedRoute';
import { useMemberGate } from '@/components/shared-viewer/useMemberGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';

/** Outside the member group, because a link opens with or without a session. */
export default function SharedScreen(): ReactElement {
  const { t } = useTranslation();
  const { token, route: routeId } = useLocalSearchParams<{ token: string; route?: string }>();
  const query = useSharedContent(token);
  const gate = useMemberGate();
  const isUnavailable = isUnavailableError(query.error);

  if (query.data && !isUnavailable) {
    const { targetType, routes } = query.data;
    const route = targetType === 'route' ? routes[0] : routes.find(({ id }) => id === routeId);
    if (route) return <SharedRoute route={route} gate={gate} />;
    return (
      <SharedMap
        content={query.data}
        query={query}
        gate={gate}
        onRoutePress={(id) => router.push(`/s/${token}?route=${id}`)}
      />
    );
  }

  return (
    <Screen>
      <Header onLeadingPress={gate.navigateBack} />
      {isUnavailable && (
        <EmptyState
          artwork="link"
          title={t('share.viewer.unavailableTitle')}
          message={t('share.viewer.unavailableMessage')}
          action={{ label: t('common.goBack'), onPress: gate.navigateBack }}
        />
      )}
      {query.error && !isUnavailable && <ErrorState error={query.error} onRetry={query.refetch} />}
      {!query.error && <DetailSkeleton />}
    </Screen>
  );
}
