import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { TextVariant } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { getNameTranslation, type NamedPlace } from '@/utils/labels';

interface PlaceNameProps {
  place: NamedPlace;
  variant?: TextVariant;
  /** 0 shows the whole name. */
  numberOfLines?: number;
}

/** The name pair: the original in bold, then its translation in secondary text. */
export function PlaceName({
  place,
  variant = 'bodyStrong',
  numberOfLines = 2,
}: PlaceNameProps): ReactElement {
  const translation = getNameTranslation(place, useLanguage());
  return (
    <Text variant={variant} numberOfLines={numberOfLines}>
      {place.nameOriginal}
      {translation ? (
        <Text variant={variant} color="secondaryText" style={{ fontWeight: '500' }}>
          {/* A no-break space, so that no line starts with the dot. */}
          {`\u00A0· ${translation}`}
        </Text>
      ) : null}
    </Text>
  );
}
