import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { GalleryCover } from '@/components/gallery/GalleryCover';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { getLabel } from '@/utils/labels';

export function GalleryRow({ gallery }: { gallery: Schemas['GallerySummary'] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Touchable onPress={() => router.push(`/curator/galleries/${gallery.id}`)} style={styles.row}>
      <GalleryCover photo={gallery.coverPhoto} style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getLabel(gallery.titles, language)}
        </Text>
        <View style={styles.details}>
          <Badge
            tone={gallery.publishedAt ? 'success' : 'neutral'}
            label={t(gallery.publishedAt ? 'curator.galleries.published' : 'curator.galleries.draft')}
          />
          <Text variant="caption" color="secondaryText">
            {t('explore.galleries.postCount', { count: gallery.postCount })}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  cover: { width: 64, height: 64, borderRadius: radii.control },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
