import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { PhotoSource } from '@/adapters/photos';
import { showActionMenu } from '@/stores/overlayStore';
import { showErrorToast } from '@/utils/toast';

import { useSettingsPrompt } from './useSettingsPrompt';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

interface PhotoPicker {
  /** Offers the camera and the library, then passes up to `limit` resized JPEG URIs to `onPick`. */
  openPicker: (limit: number, onPick: (uris: string[]) => void) => void;
  isProcessing: boolean;
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { photos } = useAdapters();
  const promptForSettings = useSettingsPrompt();
  const [isProcessing, setIsProcessing] = useState(false);

  async function pickResizedPhotos(source: PhotoSource, limit: number): Promise<string[]> {
    const pickedPhotos = await photos.pick(source, limit);
    if (pickedPhotos === 'denied') {
      await promptForSettings({
        title: t(`common.photo.denied.${source}.title`),
        message: t(`common.photo.denied.${source}.message`),
      });
      return [];
    }
    setIsProcessing(true);
    const uris: string[] = [];
    // Sequential, so that only one full-size bitmap is in memory.
    for (const photo of pickedPhotos.slice(0, limit)) {
      if (photo.byteCount > MAX_PHOTO_BYTES) {
        showErrorToast(t('common.photo.tooLarge'));
        continue;
      }
      await photos.resize(photo.uri).then(
        (uri) => uris.push(uri),
        () => showErrorToast(t('common.photo.unreadable')),
      );
    }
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
