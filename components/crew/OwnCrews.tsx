import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnCrews } from '@/api/crews';
import { EmptyState } from '@/components/ui/EmptyState';

import { CrewList } from './CrewList';

export function OwnCrews({ onBrowse }: { onBrowse: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <CrewList
      query={useOwnCrews()}
      emptyState={
        <EmptyState
          artwork="bento"
          title={t('crew.own.emptyTitle')}
          message={t('crew.own.emptyMessage')}
          action={{ label: t('crew.own.browse'), onPress: onBrowse }}
          secondaryAction={{ label: t('crew.create'), onPress: () => router.push('/crew/new') }}
        />
      }
    />
  );
}
