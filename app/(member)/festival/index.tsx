import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FestivalFilter, useFestivals } from '@/api/festivals';
import { FestivalFilterBar } from '@/components/festival/FestivalFilterBar';
import { FestivalRow } from '@/components/festival/FestivalSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function FestivalsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<FestivalFilter>({});
  return (
    <Screen>
      <Header title={t('explore.festivals.title')} />
      <FestivalFilterBar filter={filter} onChange={setFilter} />
      <PagedList
        query={useFestivals(filter)}
        getKey={({ id }) => id}
        renderItem={(festival) => (
          <FestivalRow festival={festival} onPress={() => router.push(`/festival/${festival.id}`)} />
        )}
        emptyState={
          filter.month || filter.regionId ? (
            <EmptyState
              artwork="search"
              title={t('explore.festivals.noMatchTitle')}
              action={{ label: t('explore.festivals.clearFilters'), onPress: () => setFilter({}) }}
            />
          ) : (
            <EmptyState
              artwork="festival"
              title={t('explore.festivals.emptyTitle')}
              message={t('explore.festivals.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
