import { addDays, format, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatCalendarDate, formatDate } from '@/utils/format';
import {
  convertToInstant,
  convertToWallClock,
  getTimeZoneAt,
  getZoneLabel,
  parseClockTime,
  type WallClock,
} from '@/utils/zonedTime';

interface ZonedDateTimeFieldProps {
  label: string;
  /** Submit it through `convertToInstant`. It stays as entered when the place changes. */
  value: WallClock;
  onChange: (value: WallClock) => void;
  /** From `useTimeZoneRules`; undefined until a place is chosen. */
  rules: Schemas['TimeZoneRules'] | undefined;
  maxDaysAhead: number;
  hint?: string;
  error?: string;
}

/** A date and a time as a clock at the place shows them, labelled when the phone's clock differs. */
export function ZonedDateTimeField({
  label,
  value,
  onChange,
  rules,
  maxDaysAhead,
  hint,
  error,
}: ZonedDateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DateTimePicker } = useAdapters();
  const [picker, setPicker] = useState<{ mode: 'date' | 'time'; now: Date }>();

  const instant = rules && convertToInstant(value, rules);
  const zone = instant && getZoneLabel(instant, getTimeZoneAt(instant, rules), language);
  const dateText = formatDate(value.date, 'weekday', language);
  const timeText = formatDate(parseClockTime(value.time), 'time', language);

  function getDateLimits(now: Date): { minimumDate: Date; maximumDate: Date } {
    const today = parseISO(
      rules ? convertToWallClock(now, getTimeZoneAt(now, rules)).date : formatCalendarDate(now),
    );
    return { minimumDate: today, maximumDate: addDays(today, maxDaysAhead) };
  }

  function applyChange(change: Partial<WallClock>): void {
    setPicker(undefined);
    onChange({ ...value, ...change });
  }

  return (
    <Field
      label={zone ? t('schedule.timeInZone', { time: label, zone }) : label}
      hint={hint}
      error={rules && !instant ? t('schedule.skippedTime') : error}
    >
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={dateText}
          accessibilityLabel={`${t('schedule.date')}: ${dateText}`}
          onPress={() => setPicker({ mode: 'date', now: new Date() })}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="time-outline"
          label={timeText}
          accessibilityLabel={`${t('schedule.time')}: ${timeText}`}
          onPress={() => setPicker({ mode: 'time', now: new Date() })}
          style={styles.button}
        />
      </View>
      {picker?.mode === 'date' && (
        <DateTimePicker
          mode="date"
          title={t('schedule.date')}
          value={parseISO(value.date)}
          {...getDateLimits(picker.now)}
          onConfirm={(date) => applyChange({ date: formatCalendarDate(date) })}
          onCancel={() => setPicker(undefined)}
        />
      )}
      {picker?.mode === 'time' && (
        <DateTimePicker
          mode="time"
          title={t('schedule.time')}
          value={parseClockTime(value.time)}
          onConfirm={(date) => applyChange({ time: format(date, 'HH:mm') })}
          onCancel={() => setPicker(undefined)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
