import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsCurator, useSubmitCorrection } from '@/api/curation';
import { limits } from '@/api/limits';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { SwitchRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getCategoryArtwork } from '@/constants/artwork';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { navigateBack } from '@/utils/navigation';
import { showErrorToast, showToast } from '@/utils/toast';

import { buildCorrection, correctionFormSchema, createCorrectionValues } from './correctionForm';
import { LabelMapFields } from './LabelMapFields';
import { PositionField } from './PositionField';

export function CorrectionEditor({ place }: { place: Schemas['Place'] }): ReactElement {
  const { t } = useTranslation();
  const isCurator = useIsCurator();
  const submitCorrection = useSubmitCorrection(place.id);
  const [initialValues] = useState(() => createCorrectionValues(place));
  const form = useForm({ resolver: zodResolver(correctionFormSchema), defaultValues: initialValues });
  const { control } = form;
  const { field: positionField } = useController({ control, name: 'position' });
  const { field: closedField } = useController({ control, name: 'isClosed' });
  const disableDiscardGuard = useDiscardGuard(useFormState({ control }).isDirty);

  const submitForm = form.handleSubmit((values) => {
    const correction = buildCorrection(initialValues, values);
    if (!correction) return showErrorToast(t('correction.unchanged'));
    submitCorrection.mutate(
      { correction, note: values.note },
      {
        onSuccess: () => {
          disableDiscardGuard();
          showToast(t(isCurator ? 'correction.saved' : 'correction.sent'));
          navigateBack();
        },
      },
    );
  });

  return (
    <Screen>
      <Header title={t(isCurator ? 'correction.correct' : 'correction.suggest')} leading="close" />
      <ScreenBody>
        <Text color="secondaryText">
          {t(isCurator ? 'correction.correctMessage' : 'correction.suggestMessage')}
        </Text>
        <SwitchRow
          icon="close-circle-outline"
          label={t('correction.closed')}
          value={closedField.value}
          onChange={closedField.onChange}
        />
        <FormTextField control={control} name="nameOriginal" label={t('correction.name')} />
        <LabelMapFields control={control} name="nameTranslations" label={t('correction.translation')} />
        <PositionField
          value={positionField.value}
          artwork={getCategoryArtwork(place.categoryIds)}
          onChange={positionField.onChange}
        />
        {!isCurator && (
          <FormTextField
            control={control}
            name="note"
            label={t('correction.note')}
            multiline
            characterLimit={limits.PlaceSuggestionInput.note.maxLength}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={submitCorrection.error} />
        <Button
          label={t(isCurator ? 'common.save' : 'correction.send')}
          isBusy={submitCorrection.isPending}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
