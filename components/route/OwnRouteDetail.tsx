import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Route, useDeleteRoute } from '@/api/routes';
import { HiddenNotice } from '@/components/content/HiddenNotice';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { RouteShareSheet } from '@/components/share/RouteShareSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenFooter } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { requestConfirmation } from '@/stores/overlayStore';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

import { RouteView } from './RouteView';
import { MIN_STOP_COUNT } from './stops';
import { ViewPostButton } from './ViewPostButton';

export function OwnRouteDetail({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const deleteRoute = useDeleteRoute(route.id);
  const isOnline = useIsOnline();
  const [isSharing, setIsSharing] = useState(false);
  const isIncomplete = route.stops.length < MIN_STOP_COUNT;
  const openEditor = (): void => router.push(`/route/${route.id}/edit`);
  const mainAction: ComponentProps<typeof Button> = isIncomplete
    ? { icon: 'add', label: t('route.addStops'), onPress: openEditor }
    : {
        icon: 'share-outline',
        label: t('route.share'),
        isDisabled: route.hidden,
        onPress: () => setIsSharing(true),
      };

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
        note={t(route.visibility === 'public' ? 'route.public' : `common.visibility.${route.visibility}`)}
        renderStopActions={({ postId }) => <ViewPostButton onPress={() => router.push(`/post/${postId}`)} />}
        headerActions={
          <IconButton
            variant="floating"
            icon="create-outline"
            size={22}
            accessibilityLabel={t('route.edit')}
            onPress={openEditor}
          />
        }
        listFooter={
          <View style={styles.deletion}>
            <Divider />
            <ListRow
              isDestructive
              icon="trash-outline"
              label={t('route.delete.action')}
              trailingIcon={null}
              isDisabled={deleteRoute.isPending}
              onPress={confirmDeletion}
            />
          </View>
        }
        footer={<ScreenFooter>{isOnline ? <Button {...mainAction} /> : <OfflineBanner />}</ScreenFooter>}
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

const styles = StyleSheet.create({
  deletion: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
