import { useEffect } from 'react';

import { useAdapters } from '@/adapters';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const { system } = useAdapters();
  useEffect(() => (isEnabled ? system.interceptBackButton(onBack) : undefined), [system, isEnabled, onBack]);
}
