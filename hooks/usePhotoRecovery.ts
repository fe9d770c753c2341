import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAdapters } from '@/adapters';
import type { PhotoAdapter } from '@/adapters/photos';
import { i18n } from '@/locales';
import { takeInterruptedPick, useRecoveredPickStore } from '@/stores/pendingPickStore';
import { getSession } from '@/stores/sessionStore';
import { showErrorToast } from '@/utils/toast';

import { resizePhotos, useRoutePattern } from './usePhotoPicker';

async function recoverPick(photos: PhotoAdapter): Promise<void> {
  const userId = getSession()?.userId;
  const pick = await takeInterruptedPick();
  if (!pick) return;
  const uris = await resizePhotos(photos, await photos.takePendingPhotos(), pick.limit);
  if (uris.length === 0 || getSession()?.userId !== userId) return;
  useRecoveredPickStore.setState({ pick: { ...pick, uris } });
  router.push({ pathname: pick.pathname, params: pick.params } as Href);
}

/** After Android ended the app during a pick, reopens the editor that asked for the photos. */
export function usePhotoRecovery(): void {
  const { photos } = useAdapters();
  useEffect(() => {
    recoverPick(photos).catch(() => showErrorToast(i18n.t('common.photo.unreadable')));
    return () => useRecoveredPickStore.setState({ pick: undefined });
  }, [photos]);
}

/** Passes the photos of this screen's interrupted pick to `onPick`, once. */
export function useRecoveredPhotos(onPick: (uris: string[]) => void): void {
  const pathname = useRoutePattern();
  const handlePick = useLatestCallback(onPick);
  useEffect(() => {
    const { pick } = useRecoveredPickStore.getState();
    if (pick?.pathname !== pathname) return;
    useRecoveredPickStore.setState({ pick: undefined });
    handlePick(pick.uris);
  }, [pathname, handlePick]);
}
