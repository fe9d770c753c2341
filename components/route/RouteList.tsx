import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRoutes } from '@/api/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

import { RouteCard } from './RouteCard';

interface RouteListProps {
  /** Another member. Without it, the list shows the member's own routes and offers to create one. */
  ownerId?: string;
  /** Scrolls with the list. */
  header?: ReactElement;
}

export function RouteList({ ownerId, header }: RouteListProps): ReactElement {
  const { t } = useTranslation();
  const routes = useRoutes(ownerId);
  const createAction = ownerId
    ? undefined
    : { label: t('route.new'), onPress: () => router.push('/route/new') };
  return (
    <PagedList
      query={routes}
      getKey={({ id }) => id}
      renderItem={(route) => <RouteCard route={route} onPress={() => router.push(`/route/${route.id}`)} />}
      skeleton={<CardsSkeleton height={140} />}
      emptyState={
        <EmptyState
          artwork="route"
          title={t('route.empty.title')}
          message={createAction && t('route.empty.message')}
          action={createAction}
        />
      }
      ListHeaderComponent={
        <>
          {header}
          {createAction && Boolean(routes.data?.length) && (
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

const styles = StyleSheet.create({
  createButton: { alignSelf: 'flex-start', marginLeft: spacing.gutter, marginBottom: spacing.lg },
});
