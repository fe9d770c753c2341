import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useMe } from '@/api/account';
import { type Crew, useSaveCrew } from '@/api/crews';
import { applyFieldErrors } from '@/api/formErrors';
import { limits } from '@/api/limits';
import type { Schemas } from '@/api/types';
import { RegionPickerRow } from '@/components/region/RegionPicker';
import { TagPickerRow } from '@/components/tag/TagPickerRow';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { i18n } from '@/locales';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { createTextSchema } from '@/utils/validation';

const JOIN_MODES = ['open', 'approval'] as const;

const crewFormSchema = z.object({
  name: createTextSchema(limits.CrewInput.name),
  description: createTextSchema(limits.CrewInput.description),
  tagIds: z.array(z.string()),
  region: z
    .custom<Schemas['Region'] | null>()
    .refine((region) => region !== null, { error: () => i18n.t('crew.form.regionRequired') }),
  joinMode: z.enum(JOIN_MODES),
});

/** Edits `crew`, or else creates one. */
export function CrewForm({ crew }: { crew?: Crew }): ReactElement {
  const { t } = useTranslation();
  const homeRegion = useMe().data?.homeRegion;
  const form = useForm({
    resolver: zodResolver(crewFormSchema),
    defaultValues: {
      name: crew?.name ?? '',
      description: crew?.description ?? '',
      tagIds: crew?.tagIds ?? [],
      region: crew?.region ?? homeRegion ?? null,
      joinMode: crew?.joinMode ?? 'open',
    },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const saveCrew = useSaveCrew(crew);
  const disableDiscardGuard = useDiscardGuard(isDirty);

  function closeForm({ id }: Crew): void {
    disableDiscardGuard();
    if (crew) return navigateBack();
    showToast(t('crew.form.created'));
    router.replace(`/crew/${id}`);
  }

  const submitCrew = form.handleSubmit(({ region, ...fields }) =>
    saveCrew.mutate(
      { ...fields, regionId: region.id },
      { onSuccess: closeForm, onError: (error) => applyFieldErrors(form, error) },
    ),
  );

  return (
    <Screen>
      <Header leading="close" title={t(crew ? 'crew.form.editTitle' : 'crew.form.newTitle')} />
      <ScreenBody>
        <FormTextField
          control={control}
          name="name"
          label={t('crew.form.name')}
          placeholder={t('crew.form.namePlaceholder')}
          characterLimit={limits.CrewInput.name.maxLength}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('crew.form.description')}
          placeholder={t('crew.form.descriptionPlaceholder')}
          characterLimit={limits.CrewInput.description.maxLength}
          multiline
        />
        <View>
          <TagPickerRow
            control={control}
            name="tagIds"
            label={t('crew.form.tags')}
            maxCount={limits.CrewInput.tagIds.maxItems}
          />
          <Controller
            control={control}
            name="region"
            render={({ field, fieldState }) => (
              <Field error={fieldState.error?.message}>
                <RegionPickerRow
                  label={t('crew.form.region')}
                  value={field.value}
                  onChange={field.onChange}
                />
              </Field>
            )}
          />
        </View>
        <Controller
          control={control}
          name="joinMode"
          render={({ field }) => (
            <Field label={t('crew.form.joinMode')} hint={t(`crew.joinMode.${field.value}.hint`)}>
              <Segments
                options={JOIN_MODES.map((value) => ({ value, label: t(`crew.joinMode.${value}.label`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={saveCrew.error} />
        <Button
          label={t(crew ? 'common.save' : 'crew.form.submit')}
          isBusy={saveCrew.isPending}
          onPress={submitCrew}
        />
      </ScreenFooter>
    </Screen>
  );
}
