import { useTranslation } from 'react-i18next';

import { useCategories, useTags } from '@/api/reference';
import { getLabel } from '@/utils/labels';

import { useLanguage } from './useLanguage';

/** Returns a function from tag ids to their labels in the interface language. Unknown ids are left out. */
export function useTagLabels(): (tagIds: readonly string[]) => string[] {
  const language = useLanguage();
  const { data: tags = [] } = useTags();
  return (tagIds) =>
    tagIds
      .flatMap((tagId) => tags.filter((tag) => tag.id === tagId))
      .map((tag) => getLabel(tag.labels, language));
}

/** "Noodles, Spicy", with the language's own comma. Empty without tags. */
export function useTagList(tagIds: readonly string[]): string {
  const { t } = useTranslation();
  return useTagLabels()(tagIds).join(t('tag.separator'));
}

/** Returns a function from a place's category ids to the label of the first, most specific one. */
export function useCategoryLabel(): (categoryIds: readonly string[]) => string | undefined {
  const language = useLanguage();
  const { data: categories = [] } = useCategories();
  return ([categoryId]) => {
    const category = categories.find(({ id }) => id === categoryId);
    return category && getLabel(category.labels, language);
  };
}
