import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { type Route, useAppendStop, useOwnRoutes } from '@/api/routes';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ListRow } from '@/components/ui/ListRow';
import { sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { showToast } from '@/utils/toast';

import { MAX_STOP_COUNT, MIN_STOP_COUNT, type Stop } from './stops';
import { formatRouteSummary } from './summary';

/** The member's routes, to which `stop` can be added, and a new route that starts with it. */
export function RouteChoices({
  stop: { postId, place },
  onDone,
}: {
  stop: Stop;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const routes = useOwnRoutes();
  const appendStop = useAppendStop({ postId, placeId: place.id });

  function openBuilder(path: '/route/new' | `/route/${string}/edit`): void {
    onDone();
    router.push(`${path}?placeId=${place.id}`);
  }

  function openRoute({ id }: Route): void {
    onDone();
    router.push(`/route/${id}`);
  }

  function addToRoute({ id, title, stops }: Route): void {
    // One more stop would still be too few to save.
    if (stops.length + 1 < MIN_STOP_COUNT) return openBuilder(`/route/${id}/edit`);
    appendStop.mutate(id, {
      onSuccess: () => {
        showToast(t('route.add.done', { title }));
        onDone();
      },
    });
  }

  function describeRefusal({ stops }: Route): string | undefined {
    if (stops.some(({ placeId }) => placeId === place.id)) return t('route.add.included');
    return stops.length >= MAX_STOP_COUNT ? t('route.add.full') : undefined;
  }

  return (
    <View>
      <ListRow icon="add-circle-outline" label={t('route.new')} onPress={() => openBuilder('/route/new')} />
      {routes.data?.map((route) => (
        <ListRow
          key={route.id}
          icon="trail-sign-outline"
          label={route.title}
          description={describeRefusal(route) ?? formatRouteSummary(route.stops, t)}
          trailingIcon={describeRefusal(route) ? 'chevron-forward' : 'add'}
          isDisabled={appendStop.isPending}
          onPress={() => (describeRefusal(route) ? openRoute(route) : addToRoute(route))}
        />
      ))}
      {routes.isPending && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
          style={{ height: sizes.button }}
        />
      )}
      <ErrorBanner error={routes.error} onRetry={routes.refetch} />
    </View>
  );
}
