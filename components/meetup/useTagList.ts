import { useTranslation } from 'react-i18next';

import { useTagLabels } from '@/hooks/useLabels';

/** "Noodles, Spicy", with the language's own comma. Empty without tags. */
export function useTagList(tagIds: readonly string[]): string {
  const { t } = useTranslation();
  return useTagLabels()(tagIds).join(t('meetup.tagSeparator'));
}
