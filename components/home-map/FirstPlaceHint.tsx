import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnPlaces } from '@/components/own-map/useOwnPlaces';
import { Touchable } from '@/components/ui/Touchable';

import { SheetNotice } from './SheetNotice';

/** Renders nothing once the member has a pin, or while that is unknown. */
export function FirstPlaceHint(): ReactElement | null {
  const { t } = useTranslation();
  const { data: ownPlaces } = useOwnPlaces();
  if (ownPlaces?.length !== 0) return null;
  return (
    <Touchable onPress={() => router.push('/post/new')}>
      <SheetNotice
        artwork="location"
        title={t('homeMap.firstPlace.title')}
        message={t('homeMap.firstPlace.message')}
      />
    </Touchable>
  );
}
