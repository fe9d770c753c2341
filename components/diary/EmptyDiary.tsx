import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function EmptyDiary(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      artwork="diary"
      title={t('diary.empty.title')}
      message={t('diary.empty.message')}
      action={{
        label: t('diary.logMeal'),
        onPress: () => router.push({ pathname: '/post/new', params: { returnTo: '/profile' } }),
      }}
    />
  );
}
