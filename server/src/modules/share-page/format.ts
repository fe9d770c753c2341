import type { Language } from '../../language.js';
import type { Route } from '../routes/schemas.js';
import { MESSAGES } from './messages.js';

const KILOMETRE_FORMAT = new Intl.NumberFormat('en-US');

export function joinMetadata(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;
  const stepM = distanceM < 100_000 ? 100 : 1000;
  return `${KILOMETRE_FORMAT.format((Math.round(distanceM / stepM) * stepM) / 1000)} km`;
}

export function formatRouteSummary({ stops, distanceM }: Route, language: Language): string {
  const messages = MESSAGES[language];
  return joinMetadata(
    messages.formatStopCount(stops.length),
    stops.length > 1 && messages.formatTotalDistance(formatDistance(distanceM)),
  );
}
