import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteFestival, useSaveFestival } from '@/api/festivals';
import { applyFieldErrors } from '@/api/formErrors';
import { limits } from '@/api/limits';
import type { Schemas } from '@/api/types';
import { LabelMapFields } from '@/components/place-correction/LabelMapFields';
import { PositionField } from '@/components/place-correction/PositionField';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { showErrorToast } from '@/utils/toast';

import { DeleteButton } from './DeleteButton';
import { createFestivalValues, festivalFormSchema } from './festivalForm';
import { FestivalCategoryRow, FestivalDateRow } from './FestivalRows';
import { useEditorExit } from './useEditorExit';

export function FestivalEditor({ festival }: { festival?: Schemas['Festival'] }): ReactElement {
  const { t } = useTranslation();
  const saveFestival = useSaveFestival(festival);
  const deleteFestival = useDeleteFestival();
  const form = useForm({
    resolver: zodResolver(festivalFormSchema),
    defaultValues: createFestivalValues(festival),
  });
  const { control } = form;
  const { field: positionField, fieldState: positionState } = useController({ control, name: 'position' });
  const closeEditor = useEditorExit(useFormState({ control }).isDirty);

  const submitFestival = form.handleSubmit(
    ({ position, ...fields }) =>
      saveFestival.mutate(
        { ...fields, ...position },
        { onSuccess: closeEditor, onError: (error) => applyFieldErrors(form, error) },
      ),
    // The first invalid field may be a row that is scrolled out of view.
    () => showErrorToast(t('curator.incomplete')),
  );

  return (
    <Screen>
      <Header title={t(festival ? 'curator.festivals.edit' : 'curator.festivals.new')} leading="close">
        {festival && (
          <DeleteButton
            resource="festivals"
            isBusy={deleteFestival.isPending}
            onConfirm={() => deleteFestival.mutate(festival.id, { onSuccess: closeEditor })}
          />
        )}
      </Header>
      <ScreenBody>
        <LabelMapFields
          control={control}
          name="names"
          label={t('curator.festivals.name')}
          hint={t('curator.fallbackHint')}
        />
        <View>
          <FestivalDateRow control={control} name="startDate" />
          <FestivalDateRow control={control} name="endDate" />
          <FestivalCategoryRow control={control} />
        </View>
        <PositionField
          value={positionField.value}
          artwork="festival"
          error={positionState.error?.message}
          onChange={positionField.onChange}
        />
        <FormTextField
          control={control}
          name="address"
          label={t('curator.festivals.address')}
          hint={t('curator.festivals.addressHint')}
        />
        <LabelMapFields
          control={control}
          name="description"
          label={t('curator.description')}
          characterLimit={limits.FestivalInput.description.en.maxLength}
          isMultiline
        />
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={saveFestival.error} />
        <Button label={t('common.save')} isBusy={saveFestival.isPending} onPress={submitFestival} />
      </ScreenFooter>
    </Screen>
  );
}
