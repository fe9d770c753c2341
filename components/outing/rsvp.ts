import type { Outing } from '@/api/outings';

/** In display order. */
export const RSVP_RESPONSES = ['yes', 'maybe', 'no'] as const;

export function isOutingOpen({ status }: Outing): boolean {
  return status === 'upcoming' || status === 'started';
}
