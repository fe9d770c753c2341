import { getDoneCutoff } from '../meetups/status.js';
import type { Outing } from './schemas.js';

/** An outing lasts as long as a meetup. */
export function getStatus(outing: { isCancelled: boolean; startsAt: Date }, now: Date): Outing['status'] {
  if (outing.isCancelled) return 'cancelled';
  if (outing.startsAt <= getDoneCutoff(now)) return 'done';
  return outing.startsAt <= now ? 'started' : 'upcoming';
}
