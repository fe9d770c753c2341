import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAdapters } from '@/adapters';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. The last one enabled wins. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const { system } = useAdapters();
  // Subscribing again for each new `onBack` would move this handler above a sheet that opened later.
  const listener = useLatestCallback(onBack);
  useEffect(
    () => (isEnabled ? system.interceptBackButton(listener) : undefined),
    [system, isEnabled, listener],
  );
}
