import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

/** For a filter that hides everything. */
export function NoMatchState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      artwork="search"
      title={t('ownMap.noMatch.title')}
      message={t('ownMap.noMatch.message')}
      action={{ label: t('ownMap.filter.clear'), onPress: onClear }}
    />
  );
}
