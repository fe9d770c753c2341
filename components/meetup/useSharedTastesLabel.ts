import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useTagList } from '@/hooks/useLabels';

/** "You both like Noodles, Spicy", or undefined without a shared taste. */
export function useSharedTastesLabel({ sharedTagIds }: Schemas['MeetupParticipant']): string | undefined {
  const { t } = useTranslation();
  const tags = useTagList(sharedTagIds);
  return tags ? t('meetup.detail.sharedTastes', { tags }) : undefined;
}
