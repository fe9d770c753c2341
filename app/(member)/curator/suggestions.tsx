import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceSuggestions } from '@/api/curation';
import { SuggestionCard } from '@/components/curator/SuggestionCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { CardsSkeleton } from '@/components/ui/Skeleton';

export default function SuggestionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('curator.suggestions.title')} />
      <PagedList
        query={usePlaceSuggestions()}
        getKey={({ id }) => id}
        // The key resets a recycled card's pending decision and map camera.
        renderItem={(suggestion) => <SuggestionCard key={suggestion.id} suggestion={suggestion} />}
        skeleton={<CardsSkeleton height={240} />}
        emptyState={
          <EmptyState
            artwork="location"
            title={t('curator.reports.emptyTitle.open')}
            message={t('curator.suggestions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
