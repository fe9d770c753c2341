import { useEffect } from 'react';

import { useMe, useUpdateMe } from '@/api/account';

import { useIsOnline } from './useIsOnline';
import { useLanguage } from './useLanguage';

/** Copies the interface language to the account, which selects the language of emails and notifications. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const accountLanguage = useMe().data?.language;
  const { mutate: updateMe } = useUpdateMe({ hasInlineError: true });
  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) updateMe({ language });
  }, [isOnline, accountLanguage, language, updateMe]);
}
