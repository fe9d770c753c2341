import { addMilliseconds, HOUR_MS } from '../../clock.js';
import type { Meetup } from './schemas.js';

export const DURATION_MS = 3 * HOUR_MS;

interface StatusColumns {
  isCancelled: boolean;
  startsAt: Date;
  seats: number;
  attendeeCount: number;
}

/** A meetup that starts at or before the result is done. */
export function getDoneCutoff(now: Date): Date {
  return addMilliseconds(now, -DURATION_MS);
}

export function getStatus(meetup: StatusColumns, now: Date): Meetup['status'] {
  if (meetup.isCancelled) return 'cancelled';
  if (meetup.startsAt <= getDoneCutoff(now)) return 'done';
  return meetup.attendeeCount < meetup.seats ? 'open' : 'full';
}

export function isEnded(status: Meetup['status']): status is 'cancelled' | 'done' {
  return status === 'cancelled' || status === 'done';
}
