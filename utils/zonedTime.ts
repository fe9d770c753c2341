/** Times in a place's zone. Hermes has no reliable time zone data, so every offset comes from the server. */
import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { Language } from '@/constants/languages';
import { i18n } from '@/locales';

import { formatDate } from './format';
import { getLabel } from './labels';

const MINUTE_MS = 60_000;

/** What a clock at the place shows: `{ date: '2027-01-10', time: '19:00' }`. */
export interface WallClock {
  date: string;
  time: string;
}

interface TimeZone {
  labels: Record<Language, string>;
  utcOffsetMinutes: number;
}

interface TimeZoneRules extends TimeZone {
  transitions: { at: string; utcOffsetMinutes: number }[];
}

export function convertToWallClock(instant: Date | string, { utcOffsetMinutes }: TimeZone): WallClock {
  const text = new Date(new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function getTimeZoneAt(instant: Date, rules: TimeZoneRules): TimeZone {
  const { utcOffsetMinutes } = rules.transitions.findLast(({ at }) => new Date(at) <= instant) ?? rules;
  return { labels: rules.labels, utcOffsetMinutes };
}

/** Undefined for a time that daylight saving skips. A time that occurs twice gives the earlier instant. */
export function convertToInstant({ date, time }: WallClock, rules: TimeZoneRules): Date | undefined {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return [rules, ...rules.transitions]
    .map(({ utcOffsetMinutes }) => utcOffsetMinutes)
    .sort((first, second) => second - first)
    .map((offset) => ({ offset, instant: new Date(wallClockMs - offset * MINUTE_MS) }))
    .find(({ offset, instant }) => getTimeZoneAt(instant, rules).utcOffsetMinutes === offset)?.instant;
}

/** A date whose fields on the phone show `time`. On the day it uses, no zone changed its offset. */
export function parseClockTime(time: string): Date {
  return parseISO(`2001-01-10T${time}`);
}

/** "Seoul time", or undefined when the phone's clock shows the same time at `instant`. */
export function getZoneLabel(
  instant: Date | string,
  timeZone: TimeZone,
  language: Language,
): string | undefined {
  const phoneOffsetMinutes = -new Date(instant).getTimezoneOffset();
  return phoneOffsetMinutes === timeZone.utcOffsetMinutes ? undefined : getLabel(timeZone.labels, language);
}

/** "7:00 PM", or "7:00 PM (Seoul time)". */
export function formatZonedTime(instant: string, timeZone: TimeZone, language: Language): string {
  const time = formatDate(parseClockTime(convertToWallClock(instant, timeZone).time), 'time', language);
  const zone = getZoneLabel(instant, timeZone, language);
  return zone ? i18n.t('schedule.timeInZone', { lng: language, time, zone }) : time;
}

/** "Tomorrow, 7:00 PM" or "Sat, Jan 16, 7:00 PM". Today is the place's, not the phone's. */
export function formatZonedDateTime(instant: string, timeZone: TimeZone, language: Language): string {
  const t = i18n.getFixedT(language);
  const { date } = convertToWallClock(instant, timeZone);
  const today = convertToWallClock(new Date(), timeZone).date;
  const dayCount = differenceInCalendarDays(parseISO(date), parseISO(today));
  const day =
    [t('schedule.today'), t('schedule.tomorrow')][dayCount] ?? formatDate(date, 'weekday', language);
  return t('schedule.dateTime', { day, time: formatZonedTime(instant, timeZone, language) });
}
