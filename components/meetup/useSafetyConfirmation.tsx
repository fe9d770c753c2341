import { type ReactElement, useState } from 'react';

import { useMe } from '@/api/account';

import { SafetySheet } from './SafetySheet';

interface SafetyConfirmation {
  /** Resolves to true at once if the account has confirmed before; otherwise it opens `safetySheet`. */
  confirmSafety: () => Promise<boolean>;
  safetySheet: ReactElement | undefined;
}

export function useSafetyConfirmation(): SafetyConfirmation {
  const { data: user } = useMe();
  const [prompt, setPrompt] = useState<{ resolve: (isConfirmed: boolean) => void }>();

  async function confirmSafety(): Promise<boolean> {
    if (user?.adultConfirmed) return true;
    const isConfirmed = await new Promise<boolean>((resolve) => setPrompt({ resolve }));
    setPrompt(undefined);
    return isConfirmed;
  }

  return { confirmSafety, safetySheet: prompt && <SafetySheet onAnswer={prompt.resolve} /> };
}
