import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { joinMetadata } from '@/utils/text';

const CREDITED_SOURCES = ['openstreetmap', 'semas'] as const;

interface PlaceAttributionProps {
  places: readonly { source?: string }[];
  /** Gives the line a backing, for contrast. */
  isOverMap?: boolean;
  style?: StyleProp<TextStyle>;
}

/** Credits the public data sources of `places`. Renders nothing when none needs a credit. */
export function PlaceAttribution({ places, isOverMap, style }: PlaceAttributionProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const sources = CREDITED_SOURCES.filter((source) => places.some((place) => place.source === source));
  if (sources.length === 0) return null;
  return (
    <Text variant="label" color="secondaryText" style={[styles.text, isOverMap && styles.overMap, style]}>
      {joinMetadata(...sources.map((source) => t(`place.attribution.${source}`)))}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: { fontWeight: '400' },
  overMap: {
    alignSelf: 'flex-end',
    // The map provider's logo is in the opposite corner.
    maxWidth: '75%',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    textAlign: 'right',
    fontSize: 10,
    lineHeight: 14,
    backgroundColor: colors.surface,
  },
}));
