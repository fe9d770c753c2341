import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isConnectionError, isUnavailableError } from '@/api/errors';
import { navigateBack } from '@/utils/navigation';

import { EmptyState } from './EmptyState';

export function UnavailableState({ isCompact }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      artwork="lock"
      title={t('common.unavailable.title')}
      message={t('common.unavailable.message')}
      action={{ label: t('common.goBack'), onPress: navigateBack }}
      isCompact={isCompact}
    />
  );
}

interface ErrorStateProps {
  error: Error;
  onRetry: () => unknown;
  isCompact?: boolean;
}

/** A failed read: Retry when it may succeed later, a way back when the content is missing or forbidden. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  if (isUnavailableError(error)) return <UnavailableState isCompact={isCompact} />;
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      artwork={isOffline ? 'offline' : 'warning'}
      title={t(isOffline ? 'common.error.connectionTitle' : 'common.error.title')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
