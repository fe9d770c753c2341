import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { PostDraft } from '@/api/postDraft';
import { enqueuePost } from '@/api/uploadQueue';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { type SavedDraft, saveVisibility } from '@/stores/postEditorStore';
import { showErrorToast } from '@/utils/toast';

import { AudienceReminder } from './AudienceReminder';
import { DetailRows } from './DetailRows';
import { DishesField } from './DishesField';
import { PhotosField } from './PhotosField';
import { PlacesField } from './PlacesField';
import { createDraftFromForm, postFormSchema, postLimits } from './postFormSchema';
import { RatingField } from './RatingField';
import { useDraftAutosave } from './useDraftAutosave';

interface PostFormProps {
  initialDraft: SavedDraft;
  /** True when `initialDraft` is unsaved input from an earlier visit to the editor. */
  isRestored: boolean;
  onSaved: (draft: PostDraft) => void;
  /** Notices above the fields. */
  children: ReactNode;
}

/** Saving writes to the upload queue, so it never waits for the network. */
export function PostForm({ initialDraft, isRestored, onSaved, children }: PostFormProps): ReactElement {
  const { postId, isNew, initialValues, values } = initialDraft;
  const { t } = useTranslation();
  const { system } = useAdapters();
  const photoPicker = usePhotoPicker(postId);
  const form = useForm({ resolver: zodResolver(postFormSchema), defaultValues: values });
  const finishDraft = useDraftAutosave(form, initialDraft, isRestored);
  const save = useMutation({
    mutationFn: (draft: PostDraft) => enqueuePost(postId, draft, initialValues),
    meta: { hasInlineError: true },
    onError: () => showErrorToast(t('postEditor.storageFull')),
    onSuccess: (_result, draft) => {
      finishDraft();
      if (isNew) saveVisibility(draft.visibility);
      system.playHaptic('success');
      onSaved(draft);
    },
  });
  const submitPost = form.handleSubmit(
    (submitted) => save.mutate(createDraftFromForm(submitted)),
    // The invalid field may be scrolled out of view.
    () => showErrorToast(t('postEditor.invalid')),
  );

  return (
    <Screen>
      <Header title={t(isNew ? 'postEditor.title.new' : 'postEditor.title.edit')} leading="close" />
      <ScreenBody>
        {children}
        <PhotosField control={form.control} picker={photoPicker} />
        <PlacesField control={form.control} />
        <RatingField control={form.control} />
        <DishesField control={form.control} />
        <FormTextField
          control={form.control}
          name="body"
          label={t('postEditor.body.label')}
          isLabelHidden
          placeholder={t('postEditor.body.placeholder')}
          characterLimit={postLimits.body.maxLength}
          multiline
        />
        <DetailRows control={form.control} />
      </ScreenBody>
      <ScreenFooter>
        <AudienceReminder control={form.control} />
        <Button
          label={t(isNew ? 'postEditor.submit.new' : 'postEditor.submit.edit')}
          isBusy={save.isPending || save.isSuccess}
          isDisabled={photoPicker.isProcessing}
          onPress={submitPost}
        />
      </ScreenFooter>
    </Screen>
  );
}
