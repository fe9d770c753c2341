import { coordinateSchema } from '../../../http/schemas.js';

/**
 * `exact` is the place's own point. `approximate` is the centre of a close-up map of it.
 * `hint` is somewhere near it: enough to match a name, not to make a pin.
 */
export type Accuracy = 'exact' | 'approximate' | 'hint';

export interface Location {
  lat: number;
  lng: number;
  accuracy: Accuracy;
}

/** One row of a user's file, whatever its format. */
export interface SavedPlace {
  name: string;
  note: string;
  address: string;
  location: Location | undefined;
  exportedPlaceId?: string | undefined;
}

/** Spreadsheets write a decimal comma or a typographic minus in some locales. */
function parseDegrees(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const text = value.normalize('NFKC').trim().replace(',', '.').replace('−', '-');
  return text === '' ? undefined : Number(text);
}

/** Undefined for a missing or impossible point, and for (0, 0), which exports write for "unknown". */
export function createLocation(
  lat: unknown,
  lng: unknown,
  accuracy: Accuracy = 'exact',
): Location | undefined {
  if (lat === undefined || lat === '') return undefined;
  const { data: point } = coordinateSchema.safeParse({ lat: parseDegrees(lat), lng: parseDegrees(lng) });
  return point && (point.lat !== 0 || point.lng !== 0) ? { ...point, accuracy } : undefined;
}
