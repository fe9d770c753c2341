import lookUpTimeZone from '@photostructure/tz-lookup';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../clock.js';
import type { LabelMap, Language } from '../../language.js';
import type { Position } from '../places/geometry.js';
import type { TimeZone, TimeZoneRules } from './schemas.js';

const RULES_DAY_COUNT = 370;

/** Constructing a formatter is slow, and there are only a few hundred zones. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatZoneName(
  timeZone: string,
  instant: Date,
  timeZoneName: 'longOffset' | 'shortGeneric',
  language: Language,
): string {
  const key = `${timeZone} ${timeZoneName} ${language}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(language, { timeZone, timeZoneName });
  formatters.set(key, formatter);
  return formatter.formatToParts(instant).find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

function getUtcOffsetMinutes(zoneId: string, instant: Date): number {
  // The name is `GMT` or has the form `GMT-03:30`.
  const [, sign, hours = 0, minutes = 0] =
    /([+-])(\d\d):(\d\d)/.exec(formatZoneName(zoneId, instant, 'longOffset', 'en')) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function getLabels(zoneId: string, instant: Date): LabelMap {
  const formatLabel = (language: Language) => formatZoneName(zoneId, instant, 'shortGeneric', language);
  // English uses the zone's city, because its generic names include abbreviations such as `ET`.
  const city = zoneId.slice(zoneId.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return {
    en: zoneId.startsWith('Etc/') ? formatLabel('en') : `${city} time`,
    ko: formatLabel('ko'),
    ja: formatLabel('ja'),
  };
}

export function getTimeZone({ lat, lng }: Position, instant: Date): TimeZone {
  const id = lookUpTimeZone(lat, lng);
  return { id, labels: getLabels(id, instant), utcOffsetMinutes: getUtcOffsetMinutes(id, instant) };
}

/** The calendar date at `position`, `dayOffset` days after the one on which `instant` falls. */
export function getLocalDate(position: Position, instant: Date, dayOffset = 0): string {
  const offsetMs = getTimeZone(position, instant).utcOffsetMinutes * MINUTE_MS;
  return addMilliseconds(instant, offsetMs + dayOffset * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** The first minute after `start` with another offset, by binary search within one day. */
function findTransition(zoneId: string, start: Date): Date {
  const startOffset = getUtcOffsetMinutes(zoneId, start);
  let low = Math.floor(start.getTime() / MINUTE_MS);
  let high = low + DAY_MS / MINUTE_MS;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getUtcOffsetMinutes(zoneId, new Date(middle * MINUTE_MS)) === startOffset) low = middle;
    else high = middle;
  }
  return new Date(high * MINUTE_MS);
}

/** Lets a client without time zone data convert a wall-clock time at `position` to an instant. */
export function getTimeZoneRules(position: Position, now: Date): TimeZoneRules {
  const timeZone = getTimeZone(position, now);
  const transitions: TimeZoneRules['transitions'] = [];
  for (let dayIndex = 0; dayIndex < RULES_DAY_COUNT; dayIndex++) {
    const start = addMilliseconds(now, dayIndex * DAY_MS);
    const utcOffsetMinutes = getUtcOffsetMinutes(timeZone.id, addMilliseconds(start, DAY_MS));
    if (utcOffsetMinutes !== (transitions.at(-1) ?? timeZone).utcOffsetMinutes) {
      transitions.push({ at: findTransition(timeZone.id, start).toISOString(), utcOffsetMinutes });
    }
  }
  return { ...timeZone, transitions };
}
