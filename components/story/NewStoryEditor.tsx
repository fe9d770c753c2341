import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StoryDraft } from '@/api/stories';
import { createEmptyDraft, writeStoryDraft } from '@/api/storyDraft';
import { Banner } from '@/components/ui/Banner';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { requestConfirmation } from '@/stores/overlayStore';
import { showToast } from '@/utils/toast';

import { StoryEditor } from './StoryEditor';
import { isDraftEmpty, useStoryForm } from './storyForm';

/** Stores every change as the draft, so closing asks nothing unless storing failed. */
export function NewStoryEditor({ draft }: { draft: StoryDraft }): ReactElement {
  const { t } = useTranslation();
  const form = useStoryForm(draft);
  const isEmpty = useWatch({ control: form.control, compute: isDraftEmpty });
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const disableDiscardGuard = useDiscardGuard(hasWriteFailed && !isEmpty);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          writeStoryDraft(isDraftEmpty(values) ? null : values).then(
            () => setHasWriteFailed(false),
            () => setHasWriteFailed(true),
          ),
      }),
    [form],
  );

  function clearDraft(): void {
    form.reset(createEmptyDraft());
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('story.draft.discardTitle'),
      message: t('story.draft.discardMessage'),
      confirmLabel: t('story.draft.discard'),
      isDestructive: true,
    });
    if (isConfirmed) clearDraft();
  }

  function openStory(storyId: string): void {
    disableDiscardGuard();
    clearDraft();
    showToast(t('story.published'));
    router.replace(`/story/${storyId}`);
  }

  return (
    <StoryEditor form={form} onSaved={openStory}>
      {!isEmpty && (
        <Banner
          tone={hasWriteFailed ? 'error' : 'neutral'}
          icon={hasWriteFailed ? undefined : 'checkmark-circle-outline'}
          message={t(hasWriteFailed ? 'story.draft.failed' : 'story.draft.saved')}
          action={{ label: t('story.draft.discard'), onPress: confirmDiscard }}
        />
      )}
    </StoryEditor>
  );
}
