import { zodResolver } from '@hookform/resolvers/zod';
import { isSameMinute } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { applyFieldErrors } from '@/api/formErrors';
import { limits } from '@/api/limits';
import { type Outing, useSaveOuting } from '@/api/outings';
import type { Schemas } from '@/api/types';
import { PlaceField } from '@/components/schedule/PlaceField';
import {
  getDefaultStart,
  omitStartError,
  scheduleFieldSchemas,
  usePlaceTimeZone,
} from '@/components/schedule/scheduleFields';
import { ZonedDateTimeField } from '@/components/schedule/ZonedDateTimeField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { navigateBack } from '@/utils/navigation';
import { createTextSchema } from '@/utils/validation';
import { convertToWallClock } from '@/utils/zonedTime';

import { SpotSuggestions } from './SpotSuggestions';

interface OutingFormProps {
  crewId: string;
  /** Undefined for a new outing. */
  outing?: Outing;
  initialPlace?: Schemas['Place'];
}

const MAX_DAYS_AHEAD = 364;

const outingFormSchema = z.object({
  title: createTextSchema(limits.OutingInput.title),
  ...scheduleFieldSchemas,
});

export function OutingForm({ crewId, outing, initialPlace }: OutingFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(outingFormSchema),
    defaultValues: {
      title: outing?.title ?? '',
      place: outing?.place ?? initialPlace ?? null,
      startsAt: outing ? convertToWallClock(outing.startsAt, outing.timeZone) : getDefaultStart(),
    },
  });
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const timeZone = usePlaceTimeZone(useWatch({ control, name: 'place' }));
  const saveOuting = useSaveOuting(crewId, outing);
  const disableDiscardGuard = useDiscardGuard(isDirty);

  function closeForm({ id }: Outing): void {
    disableDiscardGuard();
    if (outing) navigateBack();
    else router.replace(`/outing/${id}`);
  }

  const submitOuting = form.handleSubmit(async (values) => {
    // The keyboard would cover the server's error under the time field.
    Keyboard.dismiss();
    const instant = await timeZone.resolveInstant(values.startsAt);
    if (!instant) return;
    // The field has no seconds, and dropping them must not count as rescheduling.
    const startsAt =
      outing && isSameMinute(instant, outing.startsAt) ? outing.startsAt : instant.toISOString();
    saveOuting.mutate(
      { title: values.title, placeId: values.place.id, startsAt },
      { onSuccess: closeForm, onError: (error) => applyFieldErrors(form, error) },
    );
  });

  return (
    <Screen>
      <Header leading="close" title={t(outing ? 'outing.form.editTitle' : 'outing.form.newTitle')} />
      <ScreenBody>
        <FormTextField
          control={control}
          name="title"
          label={t('outing.form.title')}
          placeholder={t('outing.form.titlePlaceholder')}
          characterLimit={limits.OutingInput.title.maxLength}
        />
        <Controller
          control={control}
          name="place"
          render={({ field, fieldState }) => (
            <>
              <PlaceField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
              {!field.value && <SpotSuggestions crewId={crewId} onPick={field.onChange} />}
            </>
          )}
        />
        <Controller
          control={control}
          name="startsAt"
          render={({ field, fieldState }) => (
            <ZonedDateTimeField
              label={t('meetup.form.start')}
              error={fieldState.error?.message}
              value={field.value}
              onChange={field.onChange}
              rules={timeZone.rules}
              maxDaysAhead={MAX_DAYS_AHEAD}
            />
          )}
        />
        {outing && <Banner icon="notifications-outline" message={t('outing.form.editHint')} />}
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={timeZone.error ?? omitStartError(saveOuting.error)} />
        <Button
          label={t(outing ? 'common.save' : 'outing.form.submit')}
          isBusy={isSubmitting || saveOuting.isPending}
          onPress={submitOuting}
        />
      </ScreenFooter>
    </Screen>
  );
}
