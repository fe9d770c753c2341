import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Route, useDeleteRoute } from '@/api/routes';
import { HiddenNotice } from '@/components/content/HiddenNotice';
import { RouteShareSheet } from '@/components/share/RouteShareSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFooter } from '@/components/ui/Screen';
import { requestConfirmation } from '@/stores/overlayStore';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

import { RouteView } from './RouteView';
import { MIN_STOP_COUNT } from './stops';
import { ViewPostButton } from './ViewPostButton';

export function OwnRouteDetail({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const deleteRoute = useDeleteRoute(route.id);
  const [isSharing, setIsSharing] = useState(false);
  const isIncomplete = route.stops.length < MIN_STOP_COUNT;
  const openEditor = (): void => router.push(`/route/${route.id}/edit`);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('route.delete.title'),
      message: t('route.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteRoute.mutate(undefined, {
      onSuccess: () => {
        showToast(t('route.delete.done'));
        navigateBack();
      },
    });
  }

  return (
    <>
      <RouteView
        route={route}
        note={t(`common.visibility.${route.visibility}`)}
        renderStopActions={({ postId }) => <ViewPostButton onPress={() => router.push(`/post/${postId}`)} />}
        headerActions={
          <>
            <IconButton
              variant="floating"
              icon="trash-outline"
              size={22}
              accessibilityLabel={t('route.delete.action')}
              isDisabled={deleteRoute.isPending}
              onPress={confirmDeletion}
            />
            <IconButton
              variant="floating"
              icon="create-outline"
              size={22}
              accessibilityLabel={t('route.edit')}
              onPress={openEditor}
            />
          </>
        }
        footer={
          <ScreenFooter>
            {isIncomplete ? (
              <Button icon="add" label={t('route.addStops')} onPress={openEditor} />
            ) : (
              <Button
                icon="share-outline"
                label={t('route.share')}
                isDisabled={route.hidden}
                onPress={() => setIsSharing(true)}
              />
            )}
          </ScreenFooter>
        }
      >
        {route.hidden && <HiddenNotice isRemoved={route.isRemoved} />}
        {isIncomplete && (
          <Banner
            tone="warning"
            icon="lock-closed-outline"
            message={t('route.incomplete', { minCount: MIN_STOP_COUNT })}
          />
        )}
      </RouteView>
      {isSharing && <RouteShareSheet route={route} onClose={() => setIsSharing(false)} />}
    </>
  );
}
