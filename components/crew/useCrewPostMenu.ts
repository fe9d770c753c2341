import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { visibilityIcons } from '@/constants/visibility';
import { showActionMenu } from '@/stores/overlayStore';

const VISIBILITIES = ['public', 'followers', 'private'] as const;

interface EditorParams {
  returnTo: string;
  placeId?: string;
  visitDate?: string;
}

/** Asks for the visibility before the editor opens, because its default can be private, which the crew never sees. */
export function useCrewPostMenu(params: EditorParams): () => void {
  const { t } = useTranslation();
  const actions = VISIBILITIES.map((visibility) => ({
    label: t(`common.visibility.${visibility}`),
    description: t(`outing.reviews.visibility.${visibility}`),
    icon: visibilityIcons[visibility],
    onPress: () => router.push({ pathname: '/post/new', params: { ...params, visibility } }),
  }));
  return () => showActionMenu({ title: t('common.visibility.label'), actions });
}
