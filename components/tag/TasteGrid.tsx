import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTags } from '@/api/reference';
import { Artwork } from '@/components/ui/Artwork';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTagArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { toggleItem } from '@/utils/arrays';
import { getLabel } from '@/utils/labels';

/** A third of a phone's width holds the longest word only up to this text size. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

interface TasteGridProps {
  value: readonly string[];
  onChange: (tagIds: string[]) => void;
  maxCount: number;
}

export function TasteGrid({ value, onChange, maxCount }: TasteGridProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const cellWidth = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.33%';
  const { data: tags, error, refetch } = useTags();
  if (!tags) return error ? <ErrorState error={error} onRetry={refetch} /> : <CardsSkeleton height={104} />;
  return (
    <View style={styles.grid}>
      {tags
        .filter((tag) => tag.kind !== 'occasion')
        .map((tag) => {
          const isSelected = value.includes(tag.id);
          return (
            <View key={tag.id} style={[styles.cell, { width: cellWidth }]}>
              <Touchable
                role="checkbox"
                aria-checked={isSelected}
                disabled={!isSelected && value.length >= maxCount}
                onPress={() => onChange(toggleItem(value, tag.id))}
                style={[styles.tile, isSelected && styles.selected]}
              >
                <Artwork name={getTagArtwork(tag.id)} size={46} />
                <Text variant="control" isCentered>
                  {getLabel(tag.labels, language)}
                </Text>
                {isSelected && (
                  <View style={styles.checkmark}>
                    <Icon name="checkmark-circle" color="accent" />
                  </View>
                )}
              </Touchable>
            </View>
          );
        })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 104,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  checkmark: { position: 'absolute', top: 6, right: 6 },
}));
