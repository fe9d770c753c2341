import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useMe, useUpdateMe } from '@/api/account';
import { applyFieldErrors } from '@/api/formErrors';
import { limits } from '@/api/limits';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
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

/** Saves at once, so that a validation error appears beside the field and a restart keeps the name. */
export function NameStep({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const savedName = useMe().data?.displayName ?? '';
  const updateMe = useUpdateMe({ hasInlineError: true });
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    values: { displayName: savedName, termsAccepted: savedName !== '' },
    resetOptions: { keepDirtyValues: true },
  });
  const submitName = form.handleSubmit(({ displayName }) =>
    updateMe.mutate(
      { displayName, termsAccepted: true },
      {
        onSuccess: onSaved,
        onError: (error) => applyFieldErrors(form, error),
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
        <LegalLinks />
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={updateMe.error} />
        <Button label={t('onboarding.continue')} isBusy={updateMe.isPending} onPress={submitName} />
      </ScreenFooter>
    </>
  );
}
