import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCurator } from '@/api/curation';
import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';

/** Renders nothing for a tapped place that is not public, which curators cannot see. */
export function CorrectionRow({ place }: { place: Schemas['Place'] }): ReactElement | null {
  const { t } = useTranslation();
  const isCurator = useIsCurator();
  if (place.source === 'user' && place.postCount === 0) return null;
  return (
    <ListRow
      icon="create-outline"
      label={t(isCurator ? 'correction.correct' : 'correction.suggest')}
      onPress={() => router.push(`/place-correction/${place.id}`)}
    />
  );
}
