import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { FormTextField } from '@/components/ui/FormTextField';
import { type Language, languages } from '@/constants/languages';
import { spacing } from '@/constants/theme';
import { createTextSchema } from '@/utils/validation';

interface LabelMapFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Schemas['LabelMap']>;
  label: string;
  characterLimit?: number;
  isMultiline?: boolean;
  /** Shown under the last field. */
  hint?: string;
}

/** The schema of the three fields, from their entry in `api/limits.ts`. */
export function createLabelMapSchema(
  textLimits: Record<Language, Parameters<typeof createTextSchema>[0]>,
): z.ZodObject<Record<Language, z.ZodString>> {
  return z.object({
    en: createTextSchema(textLimits.en),
    ko: createTextSchema(textLimits.ko),
    ja: createTextSchema(textLimits.ja),
  });
}

export const EMPTY_LABELS: Schemas['LabelMap'] = { en: '', ko: '', ja: '' };

/** One text field per language. */
export function LabelMapFields<Values extends FieldValues, Output>({
  control,
  name,
  label,
  characterLimit,
  isMultiline,
  hint,
}: LabelMapFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      {languages.map((language, index) => (
        <FormTextField
          key={language}
          control={control}
          name={`${name}.${language}` as FieldPathByValue<Values, string>}
          label={t(`correction.inLanguage.${language}`, { label })}
          characterLimit={characterLimit}
          multiline={isMultiline}
          hint={index === languages.length - 1 ? hint : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.gutter } });
