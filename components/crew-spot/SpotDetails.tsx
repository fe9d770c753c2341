import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CrewSpot } from '@/api/crewSpots';
import { AverageRating } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

/** The members' rating, the note and who added the spot. The caller spaces the lines. */
export function SpotDetails({ spot }: { spot: CrewSpot }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {spot.averageRating !== null && (
        <View style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm }}>
          <AverageRating rating={spot.averageRating} />
          <Text variant="caption" color="secondaryText">
            {t('crew.spots.ratingCount', { count: spot.ratingCount })}
          </Text>
        </View>
      )}
      {spot.note ? <Text>{spot.note}</Text> : null}
      {spot.addedBy && (
        <Text variant="caption" color="secondaryText">
          {t('crew.spots.addedBy', { name: spot.addedBy.displayName })}
        </Text>
      )}
    </>
  );
}
