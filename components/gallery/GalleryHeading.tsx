import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { getLabel } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

interface GalleryHeadingProps {
  gallery: Schemas['GallerySummary'];
  /** Precedes the post count, above the title. */
  label: string;
}

export function GalleryHeading({ gallery, label }: GalleryHeadingProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const description = getLabel(gallery.descriptions, language);
  return (
    <View style={styles.heading}>
      <Text variant="label" color="accent" style={styles.label}>
        {joinMetadata(label, t('explore.galleries.postCount', { count: gallery.postCount }))}
      </Text>
      <Text variant="title" role="heading">
        {getLabel(gallery.titles, language)}
      </Text>
      {description !== '' && <Text color="secondaryText">{description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  label: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
