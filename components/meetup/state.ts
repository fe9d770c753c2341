import type { Meetup } from '@/api/meetups';

export function isEnded({ status }: Meetup): boolean {
  return status === 'cancelled' || status === 'done';
}

export function isAttending({ viewerState }: Meetup): boolean {
  return viewerState === 'host' || viewerState === 'accepted';
}
