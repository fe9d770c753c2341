import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Outing } from '@/api/outings';
import { useCrewPostMenu } from '@/components/crew/useCrewPostMenu';
import { Button } from '@/components/ui/Button';

export function WriteReviewButton({ outing: { id, placeId, localDate } }: { outing: Outing }): ReactElement {
  const { t } = useTranslation();
  const openMenu = useCrewPostMenu({ placeId, visitDate: localDate, returnTo: `/outing/${id}` });
  return <Button label={t('outing.reviews.write')} onPress={openMenu} />;
}
