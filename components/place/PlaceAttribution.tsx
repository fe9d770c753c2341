import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { joinMetadata } from '@/utils/text';

const CREDITED_SOURCES = ['openstreetmap', 'semas'] as const;

interface PlaceAttributionProps {
  places: readonly { source?: string }[];
  style?: StyleProp<TextStyle>;
}

/** Credits the public data sources of `places`. Renders nothing when none needs a credit. */
export function PlaceAttribution({ places, style }: PlaceAttributionProps): ReactElement | null {
  const { t } = useTranslation();
  const sources = CREDITED_SOURCES.filter((source) => places.some((place) => place.source === source));
  if (sources.length === 0) return null;
  return (
    <Text variant="label" color="secondaryText" style={[{ fontWeight: '400' }, style]}>
      {joinMetadata(...sources.map((source) => t(`place.attribution.${source}`)))}
    </Text>
  );
}
