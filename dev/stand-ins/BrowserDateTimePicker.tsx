import { format, isValid, parse } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '@/adapters/dateTimePicker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

const inputPatterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const pattern = inputPatterns[mode];
  const [text, setText] = useState(format(value, pattern));
  const selectedValue = parse(text, pattern, value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 14, fontSize: 17 }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!isValid(selectedValue)}
        onPress={() => onConfirm(selectedValue)}
      />
    </Sheet>
  );
}
