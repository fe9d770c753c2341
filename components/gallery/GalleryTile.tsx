import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { getLabel } from '@/utils/labels';

import { GalleryCover } from './GalleryCover';
import { GalleryHeading } from './GalleryHeading';

interface GalleryProps {
  gallery: Schemas['GallerySummary'];
}

export function FeaturedGallery({ gallery }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.push(`/gallery/${gallery.id}`)} style={styles.feature}>
      <GalleryCover photo={gallery.coverPhoto} isLarge style={styles.featureCover} />
      <GalleryHeading gallery={gallery} label={t('explore.galleries.featured')} />
    </Touchable>
  );
}

export function GalleryTile({
  gallery,
  style,
}: GalleryProps & { style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Touchable onPress={() => router.push(`/gallery/${gallery.id}`)} style={style}>
      <GalleryCover photo={gallery.coverPhoto} style={styles.tileCover} />
      <Text variant="bodyStrong" numberOfLines={2}>
        {getLabel(gallery.titles, language)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t('explore.galleries.postCount', { count: gallery.postCount })}
      </Text>
    </Touchable>
  );
}

export function NoGalleriesState({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact={isCompact}
      artwork="bento"
      title={t('explore.galleries.emptyTitle')}
      message={t('explore.galleries.emptyMessage')}
    />
  );
}

const styles = StyleSheet.create({
  feature: { gap: spacing.lg },
  featureCover: { aspectRatio: 5 / 4 },
  tileCover: { aspectRatio: 1, marginBottom: spacing.sm },
});
