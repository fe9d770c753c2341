import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        artwork="warning"
        title={t('common.error.title')}
        message={t('common.error.unexpected')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}
