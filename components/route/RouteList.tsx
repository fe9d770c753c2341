import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Route, useMemberRoutes, useOwnRoutes } from '@/api/routes';
import { CachedList } from '@/components/offline/CachedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

import { RouteCard } from './RouteCard';

const listProps = {
  getKey: ({ id }: Route) => id,
  renderItem: (route: Route) => <RouteCard route={route} onPress={() => router.push(`/route/${route.id}`)} />,
  skeleton: <CardsSkeleton height={140} />,
};

function OwnRouteList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const routes = useOwnRoutes();
  const createAction = { label: t('route.new'), onPress: () => router.push('/route/new') };
  return (
    <CachedList
      {...listProps}
      query={routes}
      emptyState={
        <EmptyState
          isCompact
          artwork="route"
          title={t('route.empty.title')}
          message={t('route.empty.message')}
          action={createAction}
        />
      }
      ListHeaderComponent={
        <>
          {header}
          {Boolean(routes.data?.length) && (
            <Button
              {...createAction}
              variant="secondary"
              size="small"
              icon="add"
              style={styles.createButton}
            />
          )}
        </>
      }
    />
  );
}

function MemberRouteList({ ownerId, header }: Required<RouteListProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      {...listProps}
      query={useMemberRoutes(ownerId)}
      emptyState={<EmptyState isCompact artwork="route" title={t('route.empty.title')} />}
      ListHeaderComponent={header}
    />
  );
}

interface RouteListProps {
  /** Another member. Without it, the list shows the member's own routes and offers to create one. */
  ownerId?: string;
  /** Scrolls with the list. */
  header: ReactElement;
}

export function RouteList({ ownerId, header }: RouteListProps): ReactElement {
  return ownerId ? <MemberRouteList ownerId={ownerId} header={header} /> : <OwnRouteList header={header} />;
}

const styles = StyleSheet.create({
  createButton: { alignSelf: 'flex-start', marginLeft: spacing.gutter, marginBottom: spacing.lg },
});
