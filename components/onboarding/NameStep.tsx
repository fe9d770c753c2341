import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateMe } from '@/api/account';
import { getErrorMessage } from '@/api/errors';
import { limits } from '@/api/limits';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { PageTitle } from '@/components/ui/PageTitle';
import { ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { i18n } from '@/locales';
import { createTextSchema } from '@/utils/validation';

const nameFormSchema = z.object({
  displayName: createTextSchema(limits.UserUpdate.displayName),
  termsAccepted: z.boolean().refine(Boolean, { error: () => i18n.t('onboarding.terms.required') }),
});

interface NameStepProps {
  /** Non-empty when the user returns to this step. */
  savedName: string;
  onSaved: (displayName: string) => void;
}

/** Saves at once, so that the server's objection to a name appears beside its field. */
export function NameStep({ savedName, onSaved }: NameStepProps): ReactElement {
  const { t } = useTranslation();
  const updateMe = useUpdateMe({ hasInlineError: true });
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: savedName, termsAccepted: savedName !== '' },
  });
  const submitName = form.handleSubmit(({ displayName }) =>
    updateMe.mutate(
      { displayName, termsAccepted: true },
      {
        onSuccess: () => onSaved(displayName),
        onError: (error) => form.setError('displayName', { message: getErrorMessage(error) }),
      },
    ),
  );

  return (
    <>
      <ScreenBody>
        <PageTitle title={t('onboarding.name.title')} message={t('onboarding.name.message')} />
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('onboarding.name.label')}
          characterLimit={limits.UserUpdate.displayName.maxLength}
          autoComplete="nickname"
          autoFocus
        />
        <Controller
          control={form.control}
          name="termsAccepted"
          render={({ field, fieldState }) => (
            <Field error={fieldState.error?.message}>
              <Checkbox
                label={t('onboarding.terms.label')}
                isChecked={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <ChipGroup>
          {(['terms', 'privacy'] as const).map((document) => (
            <Chip
              key={document}
              label={t(`onboarding.terms.${document}`)}
              trailingIcon="chevron-forward"
              onPress={() => router.push(`/legal/${document}`)}
            />
          ))}
        </ChipGroup>
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('onboarding.continue')} isBusy={updateMe.isPending} onPress={submitName} />
      </ScreenFooter>
    </>
  );
}
