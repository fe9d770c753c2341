import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';

/** How far the listing can be trusted. Renders nothing for a precise record from public data. */
export function PlaceNotices({ place }: { place: Schemas['Place'] }): ReactElement | null {
  const { t } = useTranslation();
  const notices = [
    place.source === 'seed' && t('placeDetail.notice.modelCompiled'),
    place.source === 'user' && t('placeDetail.notice.member'),
    place.isApproximate && t('placeDetail.notice.approximate'),
  ].filter(Boolean);
  return notices.length > 0 ? <Banner message={notices.join('\n')} /> : null;
}
