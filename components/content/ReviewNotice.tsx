import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

export function ReviewNotice(): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="warning" icon="eye-off-outline" message={t('content.underReviewMessage')} />;
}
