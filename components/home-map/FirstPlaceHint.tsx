import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnPlaces } from '@/components/own-map/useOwnPlaces';
import { Chip } from '@/components/ui/Chip';

import { SheetNotice } from './SheetNotice';

/** Renders nothing once the member has a pin, or while that is unknown. */
export function FirstPlaceHint(): ReactElement | null {
  const { t } = useTranslation();
  const { data: ownPlaces } = useOwnPlaces();
  if (ownPlaces?.length !== 0) return null;
  return (
    <SheetNotice
      artwork="location"
      title={t('homeMap.firstPlace.title')}
      message={t('homeMap.firstPlace.message')}
    >
      <Chip
        isFloating
        icon="download-outline"
        label={t('homeMap.firstPlace.import')}
        onPress={() => router.push('/import')}
      />
    </SheetNotice>
  );
}
