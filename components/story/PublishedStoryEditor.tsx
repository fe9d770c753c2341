import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

import { StoryEditor } from './StoryEditor';
import { useStoryForm } from './storyForm';

export function PublishedStoryEditor({ story }: { story: Schemas['Story'] }): ReactElement {
  const { t } = useTranslation();
  const form = useStoryForm(story);
  const disableDiscardGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  function closeEditor(): void {
    disableDiscardGuard();
    showToast(t('story.saved'));
    navigateBack();
  }

  return <StoryEditor form={form} story={story} onSaved={closeEditor} />;
}
