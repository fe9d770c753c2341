import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { formatCalendarDate } from '@/utils/format';

const subscribeToFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** The phone's calendar date, read again whenever the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToFocus, () => formatCalendarDate(new Date()));
}
