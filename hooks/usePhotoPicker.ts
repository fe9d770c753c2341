import { useLocalSearchParams, useSegments } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { PhotoAdapter, PhotoSource, PickedPhoto } from '@/adapters/photos';
import { i18n } from '@/locales';
import { showActionMenu } from '@/stores/overlayStore';
import { trackPick } from '@/stores/pendingPickStore';
import { showErrorToast } from '@/utils/toast';

import { useSettingsPrompt } from './useSettingsPrompt';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

interface PhotoPicker {
  /** Offers the camera and the library, then passes up to `limit` resized JPEG URIs to `onPick`. */
  openPicker: (limit: number, onPick: (uris: string[]) => void) => void;
  isProcessing: boolean;
}

/** Resolves to the URIs of up to `limit` resized JPEGs. A rejected photo is left out with a toast. */
export async function resizePhotos(
  photos: PhotoAdapter,
  pickedPhotos: PickedPhoto[],
  limit: number,
): Promise<string[]> {
  const uris: string[] = [];
  // Sequential, so that only one full-size bitmap is in memory.
  for (const photo of pickedPhotos.slice(0, limit)) {
    if (photo.byteCount > MAX_PHOTO_BYTES) {
      showErrorToast(i18n.t('common.photo.tooLarge'));
      continue;
    }
    await photos.resize(photo.uri).then(
      (uri) => uris.push(uri),
      () => showErrorToast(i18n.t('common.photo.unreadable')),
    );
  }
  return uris;
}

/** The current route with its placeholders, such as `/(member)/post/[id]/edit`. */
export function useRoutePattern(): string {
  return `/${useSegments().join('/')}`;
}

/** The Post Editor passes `postId`. Pair it with `useRecoveredPhotos`. */
export function usePhotoPicker(postId?: string): PhotoPicker {
  const { t } = useTranslation();
  const { photos } = useAdapters();
  const promptForSettings = useSettingsPrompt();
  const pathname = useRoutePattern();
  const params = useLocalSearchParams();
  const [isProcessing, setIsProcessing] = useState(false);

  async function pickResizedPhotos(source: PhotoSource, limit: number): Promise<string[]> {
    const pickedPhotos = await trackPick({ pathname, params, limit, postId }, () =>
      photos.pick(source, limit),
    );
    if (pickedPhotos === 'denied') {
      await promptForSettings({
        title: t(`common.photo.denied.${source}.title`),
        message: t(`common.photo.denied.${source}.message`),
      });
      return [];
    }
    setIsProcessing(true);
    const uris = await resizePhotos(photos, pickedPhotos, limit);
    setIsProcessing(false);
    return uris;
  }

  function openPicker(limit: number, onPick: (uris: string[]) => void): void {
    const pickFrom = (source: PhotoSource): Promise<void> =>
      pickResizedPhotos(source, limit).then(
        (uris) => (uris.length > 0 ? onPick(uris) : undefined),
        () => showErrorToast(t('common.photo.unreadable')),
      );
    showActionMenu({
      actions: [
        { label: t('common.photo.take'), icon: 'camera-outline', onPress: () => pickFrom('camera') },
        { label: t('common.photo.choose'), icon: 'images-outline', onPress: () => pickFrom('library') },
      ],
    });
  }

  return { openPicker, isProcessing };
}
