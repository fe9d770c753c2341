import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';

import type { DateTimePickerProps } from '@/adapters/dateTimePicker';

function AndroidPickerDialog({ title: _title, onConfirm, onCancel, ...options }: DateTimePickerProps): null {
  const openDialog = useLatestCallback(() => {
    DateTimePickerAndroid.open({
      ...options,
      onChange: (event, date) => (event.type === 'set' && date ? onConfirm(date) : onCancel()),
    });
  });
  useEffect(() => openDialog(), [openDialog]);
  return null;
}

function IosPickerSheet({
  title,
  value,
  onConfirm,
  onCancel,
  ...options
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const language = useLanguage();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        {...options}
        value={selectedValue}
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        locale={language}
        themeVariant={scheme}
        accentColor={colors.accent}
        style={{ alignSelf: 'center' }}
        onChange={(_event, date) => date && setSelectedValue(date)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

export const SystemDateTimePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;
