import { differenceInMinutes, format, isSameYear, type Locale, parseISO } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';

import type { Language } from '@/constants/languages';
import { i18n } from '@/locales';

const dateLocales: Record<Language, Locale> = { en: enUS, ko, ja };

const datePatterns = {
  day: { en: 'MMM d', ko: 'M월 d일', ja: 'M月d日' },
  dayWithYear: { en: 'MMM d, y', ko: 'y년 M월 d일', ja: 'y年M月d日' },
  weekday: { en: 'EEE, MMM d', ko: 'M월 d일 (EEE)', ja: 'M月d日(EEE)' },
  weekdayLong: { en: 'EEEE, MMMM d', ko: 'M월 d일 EEEE', ja: 'M月d日 EEEE' },
  month: { en: 'MMM', ko: 'M월', ja: 'M月' },
  monthWithYear: { en: 'MMMM y', ko: 'y년 M월', ja: 'y年M月' },
  time: { en: 'h:mm a', ko: 'a h:mm', ja: 'H:mm' },
} satisfies Record<string, Record<Language, string>>;

// The three interface languages group digits alike.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** A no-break space keeps the unit on the line of its number. */
export function formatDistance(distanceM: number): string {
  const roundedMeters = Math.round(distanceM / 10) * 10;
  if (roundedMeters < 1000) return `${roundedMeters}\u00A0m`;
  const kilometers = distanceM / 1000;
  return `${formatNumber(kilometers < 100 ? kilometers : Math.round(kilometers))}\u00A0km`;
}

/** A calendar date string (`2027-01-10`) is read in the device's time zone, so it never shifts. */
export function formatDate(
  date: Date | string,
  pattern: keyof typeof datePatterns,
  language: Language,
): string {
  const parsedDate = typeof date === 'string' ? parseISO(date) : date;
  return format(parsedDate, datePatterns[pattern][language], { locale: dateLocales[language] });
}

/** The month and day, with the year when it is not the current one. */
export function formatDay(isoDate: string, language: Language): string {
  return formatDate(isoDate, isSameYear(parseISO(isoDate), new Date()) ? 'day' : 'dayWithYear', language);
}

export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "2 h ago" within a week, the day after that. */
export function formatTimeAgo(timestamp: string, language: Language): string {
  const t = i18n.getFixedT(language);
  const minutes = differenceInMinutes(new Date(), parseISO(timestamp));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return t('common.time.now');
  if (hours < 1) return t('common.time.minutesAgo', { minutes });
  if (days < 1) return t('common.time.hoursAgo', { hours });
  if (days < 7) return t('common.time.daysAgo', { days });
  return formatDay(timestamp, language);
}
