import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { limits } from '@/api/limits';
import { useCreateReport } from '@/api/moderation';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { i18n } from '@/locales';
import { useMessageDraft } from '@/stores/messageDraftStore';
import { type ReportTarget, useReportStore } from '@/stores/reportStore';
import { showToast } from '@/utils/toast';
import { createTextSchema } from '@/utils/validation';

const reasons = ['spam', 'harassment', 'inappropriate', 'misleading', 'privacy', 'other'] as const;

const reportFormSchema = z.object({
  reason: z.enum(reasons, { error: () => i18n.t('moderation.report.reasonRequired') }),
  body: createTextSchema(limits.ReportInput.body),
});

function closeReportSheet(): void {
  useReportStore.setState({ target: null });
}

function ReportSheet({ targetType, targetId }: ReportTarget): ReactElement {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  // A swipe closes the sheet without a question, so the details are kept for the next time.
  const draft = useMessageDraft(`report ${targetId}`);
  const form = useForm({ resolver: zodResolver(reportFormSchema), defaultValues: { body: draft.text } });
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  function closeWithDraft(text: string): void {
    draft.setText(text);
    closeReportSheet();
  }

  const submitReport = form.handleSubmit(
    (values) =>
      createReport.mutate(
        { targetType, targetId, ...values },
        {
          onSuccess: () => {
            showToast(t('moderation.report.done'));
            closeWithDraft('');
          },
        },
      ),
    // Shows the reasons again, with their error.
    () => Keyboard.dismiss(),
  );

  return (
    <Sheet title={t('moderation.report.label')} onClose={() => closeWithDraft(form.getValues('body'))}>
      {/* On a small phone, only the details and the button fit above the keyboard. */}
      {!isKeyboardVisible && (
        <>
          <Text color="secondaryText">{t('moderation.report.message')}</Text>
          <Controller
            control={form.control}
            name="reason"
            render={({ field, fieldState }) => (
              <Field label={t('moderation.report.reason')} error={fieldState.error?.message}>
                <ChipGroup>
                  {reasons.map((reason) => (
                    <Chip
                      key={reason}
                      label={t(`moderation.reasons.${reason}`)}
                      isSelected={field.value === reason}
                      onPress={() => field.onChange(reason)}
                    />
                  ))}
                </ChipGroup>
              </Field>
            )}
          />
        </>
      )}
      <FormTextField
        control={form.control}
        name="body"
        label={t('moderation.report.details')}
        characterLimit={limits.ReportInput.body.maxLength}
        multiline
      />
      <ErrorBanner error={createReport.error} />
      <Button label={t('moderation.report.submit')} isBusy={createReport.isPending} onPress={submitReport} />
    </Sheet>
  );
}

/** Shows the report sheet that `openReportSheet` opens. */
export function ReportHost(): ReactElement | null {
  const target = useReportStore((state) => state.target);
  // A sign-out unmounts the host.
  useEffect(() => closeReportSheet, []);
  return target && <ReportSheet {...target} />;
}
