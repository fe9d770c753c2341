import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoSpotsState({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact={isCompact}
      artwork="map"
      title={t('crew.spots.emptyTitle')}
      message={t('crew.spots.emptyMessage')}
    />
  );
}
