import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { type DirectionsPlace, useDirectionsMenu } from '@/hooks/useDirectionsMenu';

export function DirectionsButton({ place }: { place: DirectionsPlace }): ReactElement {
  const { t } = useTranslation();
  const showDirectionsMenu = useDirectionsMenu();
  return (
    <IconButton
      variant="filled"
      icon="navigate-outline"
      size={22}
      accessibilityLabel={t('place.directions.title')}
      onPress={() => showDirectionsMenu(place)}
    />
  );
}
