import { startOfTomorrow } from 'date-fns';
import { z } from 'zod';

import { getProblem } from '@/api/errors';
import { useTimeZoneRules } from '@/api/timeZones';
import type { Schemas } from '@/api/types';
import { i18n } from '@/locales';
import { formatCalendarDate } from '@/utils/format';
import { convertToInstant, type WallClock } from '@/utils/zonedTime';

/** For the form of a meetup or an outing. The server checks how far ahead `startsAt` is, as the phone's clock may be wrong. */
export const scheduleFieldSchemas = {
  place: z
    .custom<Schemas['Place'] | null>()
    .refine((place) => place !== null, { error: () => i18n.t('meetup.form.placeRequired') }),
  startsAt: z.object({ date: z.string(), time: z.string() }),
};

export function getDefaultStart(): WallClock {
  return { date: formatCalendarDate(startOfTomorrow()), time: '19:00' };
}

interface PlaceTimeZone {
  rules: Schemas['TimeZoneRules'] | undefined;
  error: Error | null;
  /** Undefined when `rules` cannot be loaded, which sets `error`, or when daylight saving skips `wallClock`. */
  resolveInstant: (wallClock: WallClock) => Promise<Date | undefined>;
}

export function usePlaceTimeZone(place: Schemas['Place'] | null): PlaceTimeZone {
  const { data: rules, error, refetch } = useTimeZoneRules(place ?? undefined);

  async function resolveInstant(wallClock: WallClock): Promise<Date | undefined> {
    const loadedRules = rules ?? (await refetch()).data;
    return loadedRules && convertToInstant(wallClock, loadedRules);
  }

  return { rules, error, resolveInstant };
}

/** Null when the server refused `startsAt`, because that field shows the message itself. */
export function omitStartError(error: Error | null): Error | null {
  return getProblem(error)?.errors?.startsAt ? null : error;
}
