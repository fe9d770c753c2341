import type { TFunction } from 'i18next';

const DAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su', 'PH', 'SH'] as const;
const DAY = `(?:${DAY_CODES.join('|')})`;
const DAY_SELECTOR = new RegExp(`^${DAY}(?:\\s*[-,]\\s*${DAY})*(?=\\s|$)`);
const TIME_RANGES = /^\d\d?:\d\d(?:\s*[-,]\s*\d\d?:\d\d)*\+?$/;
/** A semicolon, or a comma between the end of one rule and the days of the next. */
const RULE_SEPARATOR = new RegExp(`;|(?<=\\d|off|closed)\\s*,\\s*(?=${DAY}\\b)`);
const WHOLE_WEEK = /^(?:Mo-Su|Su-Sa)?$/;

interface OpeningHoursRow {
  /** Null for a rule that is shown as written, such as one for a season or the third Tuesday. */
  days: string | null;
  hours: string[];
}

function formatDays(selector: string, t: TFunction): string {
  if (WHOLE_WEEK.test(selector)) return t('placeDetail.hours.everyDay');
  return DAY_CODES.reduce(
    (text, code) => text.replace(new RegExp(`\\b${code}\\b`, 'g'), t(`placeDetail.hours.days.${code}`)),
    selector.replace(/\s*-\s*/g, '–').replace(/\s*,\s*/g, ', '),
  );
}

function formatHours(text: string, t: TFunction): string[] | undefined {
  if (text === 'off' || text === 'closed') return [t('placeDetail.hours.closed')];
  if (text === '24/7' || text === '00:00-24:00') return [t('placeDetail.hours.allDay')];
  if (!TIME_RANGES.test(text)) return undefined;
  return text.split(',').map((range) => range.trim().replace(/\s*-\s*/, '–'));
}

/** Translates each rule of an OpenStreetMap `opening_hours` value into one row, in the order written. */
export function formatOpeningHours(value: string, t: TFunction): OpeningHoursRow[] {
  const rules = value.split(RULE_SEPARATOR).map((rule) => rule.trim());
  return rules.filter(Boolean).map((rule) => {
    const selector = DAY_SELECTOR.exec(rule)?.[0] ?? '';
    const hours = formatHours(rule.slice(selector.length).trim(), t);
    return hours ? { days: formatDays(selector, t), hours } : { days: null, hours: [rule] };
  });
}
