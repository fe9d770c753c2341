import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Outing } from '@/api/outings';
import { Button } from '@/components/ui/Button';
import { type Visibility, visibilityIcons } from '@/constants/visibility';
import { showActionMenu } from '@/stores/overlayStore';

const REVIEW_VISIBILITIES = ['public', 'followers', 'private'] as const;

/** Asks for the visibility first, because the editor's default can be private, which the crew never sees. */
export function WriteReviewButton({ outing }: { outing: Outing }): ReactElement {
  const { t } = useTranslation();

  function openEditor(visibility: Visibility): void {
    const { id, placeId, localDate } = outing;
    router.push({
      pathname: '/post/new',
      params: { placeId, visitDate: localDate, visibility, returnTo: `/outing/${id}` },
    });
  }

  const actions = REVIEW_VISIBILITIES.map((visibility) => ({
    label: t(`common.visibility.${visibility}`),
    description: t(`outing.reviews.visibility.${visibility}`),
    icon: visibilityIcons[visibility],
    onPress: () => openEditor(visibility),
  }));
  return (
    <Button
      label={t('outing.reviews.write')}
      onPress={() => showActionMenu({ title: t('common.visibility.label'), actions })}
    />
  );
}
