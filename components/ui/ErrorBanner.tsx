import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';

import { Banner } from './Banner';

interface ErrorBannerProps {
  error: Error | null;
  onRetry?: () => unknown;
}

/** The user-facing message of a failed request. Renders nothing without an error. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Banner tone="error" message={getErrorMessage(error)} action={action} />;
}
