import { isToday, isYesterday, max, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { TagPickerRow } from '@/components/tag/TagPickerRow';
import { ListRow } from '@/components/ui/ListRow';
import { VisibilityRow } from '@/components/ui/VisibilityRow';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatCalendarDate, formatDay } from '@/utils/format';

import { type PostFieldProps, postLimits } from './postFormSchema';

function VisitDateRow({ control }: PostFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DateTimePicker } = useAdapters();
  const { field } = useController({ control, name: 'visitDate' });
  const [isOpen, setIsOpen] = useState(false);
  const date = parseISO(field.value);

  function formatVisitDate(): string {
    if (isToday(date)) return t('postEditor.visitDate.today');
    return isYesterday(date) ? t('postEditor.visitDate.yesterday') : formatDay(field.value, language);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        label={t('postEditor.visitDate.label')}
        value={formatVisitDate()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={t('postEditor.visitDate.label')}
          value={date}
          // After a flight eastward over the date line, the visit date can be later than the phone's date.
          maximumDate={max([new Date(), date])}
          onConfirm={(value) => {
            setIsOpen(false);
            field.onChange(formatCalendarDate(value));
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DetailRows({ control }: PostFieldProps): ReactElement {
  const visibility = useController({ control, name: 'visibility' }).field;
  return (
    <View style={{ marginTop: -spacing.md }}>
      <VisibilityRow value={visibility.value} onChange={visibility.onChange} />
      <TagPickerRow control={control} name="tagIds" maxCount={postLimits.tagIds.maxItems} />
      <VisitDateRow control={control} />
    </View>
  );
}
