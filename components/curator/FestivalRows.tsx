import { parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useCategories } from '@/api/reference';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { showActionMenu } from '@/stores/overlayStore';
import { formatCalendarDate, formatDate } from '@/utils/format';
import { getLabel } from '@/utils/labels';

import type { FestivalControl } from './festivalForm';

export function FestivalDateRow({
  control,
  name,
}: {
  control: FestivalControl;
  name: 'startDate' | 'endDate';
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DateTimePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const startDate = useWatch({ control, name: 'startDate' });
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`curator.festivals.${name}`);
  return (
    <Field error={fieldState.error?.message}>
      <ListRow
        icon="calendar-outline"
        label={label}
        value={
          field.value ? formatDate(field.value, 'dayWithYear', language) : t('curator.festivals.chooseDate')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={parseISO(field.value || startDate || today)}
          onConfirm={(date) => {
            setIsOpen(false);
            field.onChange(formatCalendarDate(date));
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function FestivalCategoryRow({ control }: { control: FestivalControl }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: categories = [] } = useCategories();
  const { field } = useController({ control, name: 'categoryId' });
  const title = t('curator.festivals.category');
  const actions = categories.map(({ id, labels }) => ({
    label: getLabel(labels, language),
    isSelected: id === field.value,
    onPress: () => field.onChange(id),
  }));
  return (
    <ListRow
      icon="restaurant-outline"
      label={title}
      value={actions.find(({ isSelected }) => isSelected)?.label}
      onPress={() => showActionMenu({ title, actions })}
    />
  );
}
