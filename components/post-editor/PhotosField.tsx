import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useAdapters } from '@/adapters';
import { storePhoto } from '@/api/accountData';
import { getDisplayedPhoto } from '@/api/ownPosts';
import type { DraftPhoto } from '@/api/postDraft';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useRecoveredPhotos } from '@/hooks/usePhotoRecovery';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { type MenuAction, showActionMenu } from '@/stores/overlayStore';

import { type PostFieldProps, postLimits } from './postFormSchema';

const TILE_SIZE = 84;
const MAX_PHOTO_COUNT = postLimits.photoKeys.maxItems;

interface PhotosFieldProps extends PostFieldProps {
  /** The editor owns the picker, so that it can delay saving while photos are resized. */
  picker: { openPicker: (limit: number, onPick: (uris: string[]) => void) => void; isProcessing: boolean };
}

export function PhotosField({ control, picker }: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { files } = useAdapters();
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  const appendPhotos = useLatestCallback((added: DraftPhoto[]) => onChange([...photos, ...added]));
  const storePhotos = useMutation({
    mutationFn: (uris: string[]) => Promise.all(uris.map((uri) => storePhoto(files, uri))),
    onSuccess: appendPhotos,
  });
  useRecoveredPhotos(storePhotos.mutate);

  function showPhotoMenu(photo: DraftPhoto): void {
    const otherPhotos = photos.filter((other) => other !== photo);
    const coverAction: MenuAction = {
      label: t('postEditor.photos.makeCover'),
      icon: 'image-outline',
      onPress: () => onChange([photo, ...otherPhotos]),
    };
    const removeAction: MenuAction = {
      label: t('postEditor.photos.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onChange(otherPhotos),
    };
    showActionMenu({ actions: photo === photos[0] ? [removeAction] : [coverAction, removeAction] });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      <Touchable
        aria-label={t('postEditor.photos.add')}
        disabled={picker.isProcessing || photos.length >= MAX_PHOTO_COUNT}
        onPress={() => picker.openPicker(MAX_PHOTO_COUNT - photos.length, storePhotos.mutate)}
        style={[styles.tile, styles.addTile]}
      >
        {picker.isProcessing ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />
        ) : (
          <Icon name="camera-outline" size={26} color="secondaryText" />
        )}
        <Text variant="caption" color="secondaryText">
          {photos.length} / {MAX_PHOTO_COUNT}
        </Text>
      </Touchable>
      {photos.map((photo, index) => {
        const { key, thumbnailUrl } = getDisplayedPhoto(photo, files);
        return (
          <Touchable
            key={key}
            aria-label={t('postEditor.photos.label', { number: index + 1 })}
            onPress={() => showPhotoMenu(photo)}
          >
            <Photo url={thumbnailUrl} style={styles.tile} />
            <View style={styles.menuIcon}>
              <Icon name="ellipsis-horizontal" size={14} color="onMedia" />
            </View>
            {index === 0 && photos.length > 1 && (
              <Badge tone="inverse" label={t('postEditor.photos.cover')} style={styles.cover} />
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.control },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: 2, backgroundColor: colors.fill },
  menuIcon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  cover: { position: 'absolute', bottom: spacing.xs, left: spacing.xs, paddingVertical: 2 },
}));
