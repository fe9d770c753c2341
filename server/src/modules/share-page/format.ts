import type { Language } from '../../language.js';
import type { Route } from '../routes/schemas.js';
import { MESSAGES } from './messages.js';

export function joinMetadata(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;
  return `${(distanceM / 1000).toLocaleString('en-US', { maximumFractionDigits: distanceM < 100_000 ? 1 : 0 })} km`;
}

export function formatRouteSummary({ stops, distanceM }: Route, language: Language): string {
  const messages = MESSAGES[language];
  return joinMetadata(
    messages.formatStopCount(stops.length),
    stops.length > 1 && messages.formatTotalDistance(formatDistance(distanceM)),
  );
}
