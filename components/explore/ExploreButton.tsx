import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function ExploreButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="compass-outline"
      accessibilityLabel={t('explore.title')}
      onPress={() => router.push('/explore')}
    />
  );
}
