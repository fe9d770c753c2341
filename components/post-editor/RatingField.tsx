import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { RatingInput } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';

import type { PostFieldProps } from './postFormSchema';

export function RatingField({ control }: PostFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'rating' });
  return (
    <Field error={fieldState.error?.message}>
      <View style={styles.row}>
        <Text variant="bodyStrong">{t('postEditor.rating.label')}</Text>
        <RatingInput value={field.value} onChange={field.onChange} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
