import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCategoryArtwork } from '@/constants/artwork';
import { spacing } from '@/constants/theme';
import { useCategoryLabel } from '@/hooks/useLabels';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDistance } from '@/utils/format';
import { formatArea } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

import { PlaceName } from './PlaceName';

export type PlaceSummary = Pick<
  Schemas['Place'],
  'nameOriginal' | 'nameTranslations' | 'categoryIds' | 'district' | 'distanceM'
> & { region: Schemas['Place']['region'] | null };

/** "Noodles · 350 m · Jung-gu, Seoul". */
export function PlaceMetadata({ place }: { place: PlaceSummary }): ReactElement {
  const language = useLanguage();
  const getCategoryLabel = useCategoryLabel();
  return (
    <Text variant="caption" color="secondaryText" numberOfLines={2}>
      {joinMetadata(
        getCategoryLabel(place.categoryIds),
        place.distanceM !== undefined && formatDistance(place.distanceM),
        formatArea(place, language),
      )}
    </Text>
  );
}

interface PlaceRowProps {
  place: PlaceSummary;
  onPress?: () => void;
  /** Outside the pressable area, so it may hold a control of its own. */
  trailing?: ReactNode;
  /** Further lines under the metadata. */
  children?: ReactNode;
  /** The row supplies the screen gutter; override `paddingHorizontal` inside a card. */
  style?: StyleProp<ViewStyle>;
}

export function PlaceRow({ place, onPress, trailing, children, style }: PlaceRowProps): ReactElement {
  const content = (
    <>
      <ArtworkTile name={getCategoryArtwork(place.categoryIds)} size={56} />
      <View style={styles.texts}>
        <PlaceName place={place} />
        <PlaceMetadata place={place} />
        {children}
      </View>
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
