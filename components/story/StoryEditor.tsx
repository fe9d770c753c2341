import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Controller, type FieldErrors, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { type KeyboardAwareScrollViewRef, useKeyboardState } from 'react-native-keyboard-controller';

import { getProblem } from '@/api/errors';
import { applyFieldErrors } from '@/api/formErrors';
import { limits } from '@/api/limits';
import { type StoryDraft, useSaveStory } from '@/api/stories';
import type { Schemas } from '@/api/types';
import { PlacesField } from '@/components/content/PlacesField';
import { PublicNotice } from '@/components/content/PublicNotice';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { spacing, typography } from '@/constants/theme';
import { showErrorToast } from '@/utils/toast';

import { StoryArticle } from './StoryArticle';
import { StoryBodyField } from './StoryBodyField';
import { splitBody } from './storyEditing';
import { isDraftEmpty, type StoryForm } from './storyForm';
import { StoryTextInput } from './StoryTextInput';
import { StoryToolbar } from './StoryToolbar';
import { MAX_STORY_PHOTO_COUNT, useStoryBodyEditor } from './useStoryBodyEditor';

interface StoryEditorProps {
  form: StoryForm;
  /** Omitted for a new story. */
  story?: Schemas['Story'];
  onSaved: (storyId: string) => void;
  /** Follows the fields. */
  children?: ReactNode;
}

function StoryPreview({ form }: { form: StoryForm }): ReactElement {
  const { t } = useTranslation();
  const draft = useWatch({ control: form.control, compute: (values) => values });
  if (isDraftEmpty(draft)) return <EmptyState artwork="story" title={t('story.emptyPreview')} />;
  return <StoryArticle story={draft} />;
}

export function StoryEditor({ form, story, onSaved, children }: StoryEditorProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [isPreviewing, setIsPreviewing] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const saveStory = useSaveStory(story);
  const photoCount = useWatch({ control, compute: ({ body }) => splitBody(body).photoKeys.length });
  const bodyEditor = useStoryBodyEditor(
    () => form.getValues('body'),
    (body) => form.setValue('body', body, { shouldDirty: true }),
  );

  function submitDraft(draft: StoryDraft): void {
    saveStory.mutate(draft, {
      onSuccess: ({ id }) => onSaved(id),
      onError: (error) => applyFieldErrors(form, error),
    });
  }

  function revealError({ title, body }: FieldErrors<StoryDraft>): void {
    setIsPreviewing(false);
    if (title) scrollRef.current?.scrollTo({ y: 0 });
    // The body's own message follows its text, and may be scrolled out of view.
    else showErrorToast(`${t('story.body')}: ${body?.message}`);
  }

  const headerButton = isKeyboardVisible ? (
    <IconButton
      icon="checkmark"
      color="accent"
      accessibilityLabel={t('common.done')}
      onPress={() => Keyboard.dismiss()}
    />
  ) : (
    <IconButton
      icon={isPreviewing ? 'create-outline' : 'eye-outline'}
      color="accent"
      accessibilityLabel={t(isPreviewing ? 'story.write' : 'story.preview')}
      onPress={() => setIsPreviewing(!isPreviewing)}
    />
  );

  const fields = (
    <>
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <Field error={fieldState.error?.message}>
            <StoryTextInput
              aria-label={t('story.title')}
              placeholder={t('story.title')}
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
              value={field.value}
              onChangeText={field.onChange}
              style={typography.title}
            />
          </Field>
        )}
      />
      <Divider />
      <Controller
        control={control}
        name="body"
        render={({ field, fieldState }) => (
          <StoryBodyField
            body={field.value}
            error={fieldState.error?.message}
            expiredPhotoKeys={getProblem(saveStory.error)?.photoKeys}
            requestedCursor={bodyEditor.requestedCursor}
            onChange={field.onChange}
            onCursorChange={bodyEditor.trackCursor}
          />
        )}
      />
      <Divider />
      <Controller
        control={control}
        name="places"
        render={({ field }) => (
          <PlacesField
            addLabel={t('story.addPlace')}
            value={field.value}
            onChange={field.onChange}
            maxCount={limits.StoryInput.placeIds.maxItems}
          />
        )}
      />
      {children}
    </>
  );

  return (
    <Screen>
      <Header leading="close" title={t(story ? 'story.editTitle' : 'story.newTitle')}>
        {headerButton}
      </Header>
      <ScreenBody ref={scrollRef} style={styles.body}>
        {isPreviewing ? <StoryPreview form={form} /> : fields}
      </ScreenBody>
      <ScreenFooter>
        {!isPreviewing && (
          <StoryToolbar
            onFormat={bodyEditor.formatSelection}
            onAddPhotos={bodyEditor.addPhotos}
            canAddPhotos={photoCount < MAX_STORY_PHOTO_COUNT}
            isUploading={bodyEditor.isUploading}
          />
        )}
        {/* While typing, the space above the keyboard is left to the text and the toolbar. */}
        {!isKeyboardVisible && (
          <>
            <ErrorBanner error={saveStory.error} />
            <PublicNotice message={t('story.publicNotice')} />
            <Button
              label={t(story ? 'content.saveChanges' : 'content.publish')}
              isBusy={saveStory.isPending}
              isDisabled={bodyEditor.isUploading}
              onPress={() => form.handleSubmit(submitDraft, revealError)()}
            />
          </>
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
});
