import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { applyFieldErrors } from '@/api/formErrors';
import { limits } from '@/api/limits';
import { useCreateMeetup } from '@/api/meetups';
import type { Schemas } from '@/api/types';
import { PlaceField } from '@/components/schedule/PlaceField';
import { omitStartError, usePlaceTimeZone } from '@/components/schedule/scheduleFields';
import { ZonedDateTimeField } from '@/components/schedule/ZonedDateTimeField';
import { TagPickerRow } from '@/components/tag/TagPickerRow';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { showToast } from '@/utils/toast';

import { listLanguageOptions } from './labels';
import { SeatsField } from './SeatsField';
import { useMeetupForm } from './useMeetupForm';
import { useReminderPermission } from './useReminders';
import { useSafetyConfirmation } from './useSafetyConfirmation';

const MAX_DAYS_AHEAD = 30;

export function MeetupForm({ initialPlace }: { initialPlace?: Schemas['Place'] }): ReactElement {
  const { t } = useTranslation();
  const { form, suggestTags } = useMeetupForm(initialPlace);
  const { control } = form;
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const timeZone = usePlaceTimeZone(useWatch({ control, name: 'place' }));
  const createMeetup = useCreateMeetup();
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const { confirmSafety, safetySheet } = useSafetyConfirmation();
  const { requestPermission } = useReminderPermission();

  // The first two fields are pickers, which cannot take the focus that reveals a text field's error.
  const bodyRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pickerError = errors.place ?? errors.startsAt;
  useEffect(() => {
    if (!pickerError) return;
    Keyboard.dismiss();
    bodyRef.current?.scrollTo({ y: 0 });
  }, [pickerError]);

  function openMeetup({ id }: Schemas['MeetupDetail']): void {
    disableDiscardGuard();
    showToast(t('meetup.form.created'));
    router.replace(`/meetup/${id}`);
    void requestPermission();
  }

  const submitMeetup = form.handleSubmit(async ({ place, startsAt, ...fields }) => {
    const instant = await timeZone.resolveInstant(startsAt);
    if (!instant || !(await confirmSafety())) return;
    createMeetup.mutate(
      { ...fields, placeId: place.id, startsAt: instant.toISOString() },
      { onSuccess: openMeetup, onError: (error) => applyFieldErrors(form, error) },
    );
  });

  return (
    <Screen>
      <Header leading="close" title={t('meetup.form.title')} />
      <ScreenBody ref={bodyRef}>
        <Controller
          control={control}
          name="place"
          render={({ field, fieldState }) => (
            <PlaceField
              value={field.value}
              onChange={(place) => {
                field.onChange(place);
                suggestTags(place);
              }}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="startsAt"
          render={({ field, fieldState }) => (
            <ZonedDateTimeField
              label={t('meetup.form.start')}
              hint={t('meetup.form.startHint')}
              error={fieldState.error?.message}
              value={field.value}
              onChange={field.onChange}
              rules={timeZone.rules}
              maxDaysAhead={MAX_DAYS_AHEAD}
            />
          )}
        />
        <Controller
          control={control}
          name="seats"
          render={({ field }) => <SeatsField value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="language"
          render={({ field }) => (
            <Field label={t('meetup.form.language')}>
              <Segments options={listLanguageOptions(t)} value={field.value} onChange={field.onChange} />
            </Field>
          )}
        />
        <TagPickerRow
          control={control}
          name="tagIds"
          label={t('meetup.form.tags')}
          maxCount={limits.MeetupInput.tagIds.maxItems}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('meetup.form.note')}
          placeholder={t('meetup.form.notePlaceholder')}
          characterLimit={limits.MeetupInput.note.maxLength}
          multiline
        />
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={timeZone.error ?? omitStartError(createMeetup.error)} />
        <Button
          label={t('meetup.form.submit')}
          isBusy={isSubmitting || createMeetup.isPending}
          onPress={submitMeetup}
        />
      </ScreenFooter>
      {safetySheet}
    </Screen>
  );
}
