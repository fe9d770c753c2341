import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditableFestivals } from '@/api/festivals';
import { FestivalRow } from '@/components/festival/FestivalSummary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen, ScreenFooter } from '@/components/ui/Screen';

export default function EditableFestivalsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('explore.festivals.title')} />
      <PagedList
        query={useEditableFestivals()}
        getKey={({ id }) => id}
        renderItem={(festival) => (
          <FestivalRow festival={festival} onPress={() => router.push(`/curator/festivals/${festival.id}`)} />
        )}
        emptyState={
          <EmptyState
            artwork="festival"
            title={t('explore.festivals.emptyTitle')}
            message={t('curator.festivals.emptyMessage')}
          />
        }
      />
      <ScreenFooter>
        <Button
          icon="add"
          label={t('curator.festivals.new')}
          onPress={() => router.push('/curator/festivals/new')}
        />
      </ScreenFooter>
    </Screen>
  );
}
