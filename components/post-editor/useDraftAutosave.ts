import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showActionMenu } from '@/stores/overlayStore';
import { removeDraft, type SavedDraft, saveDraft } from '@/stores/postEditorStore';

import type { PostFormValues } from './postFormSchema';

/**
 * Stores the form on each change, and asks whether to keep the draft when the editor closes.
 * Returns the function that deletes the draft; call it once the post is queued, before navigating.
 */
export function useDraftAutosave(
  { control, subscribe }: UseFormReturn<PostFormValues>,
  { postId, isNew, initialValues }: Omit<SavedDraft, 'values'>,
  isRestored: boolean,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const isFinished = useRef(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true, isDirty: true },
        callback: (state) => {
          if (isFinished.current) return;
          if (state.isDirty || isRestored) saveDraft({ postId, isNew, initialValues, values: state.values });
          else removeDraft(postId);
        },
      }),
    [subscribe, postId, isNew, initialValues, isRestored],
  );

  function finishDraft(): void {
    isFinished.current = true;
    removeDraft(postId);
  }

  usePreventRemove(isDirty || isRestored, ({ data }) => {
    const closeEditor = (): void => navigation.dispatch(data.action);
    if (isFinished.current) return closeEditor();
    showActionMenu({
      title: t('postEditor.close.title'),
      actions: [
        {
          label: t('postEditor.close.keep'),
          description: t('postEditor.close.keepDescription'),
          icon: 'document-text-outline',
          onPress: closeEditor,
        },
        {
          label: t('common.discard.confirm'),
          description: t('common.discard.message'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => {
            finishDraft();
            closeEditor();
          },
        },
      ],
    });
  });

  return finishDraft;
}
