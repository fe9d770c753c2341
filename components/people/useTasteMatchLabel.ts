import { useTranslation } from 'react-i18next';

import { getSession } from '@/stores/sessionStore';

/** Returns a function that gives "72% taste match"; nothing for no overlap or for the member themselves. */
export function useTasteMatchLabel(): (userId: string, tasteMatch: number) => string | undefined {
  const { t } = useTranslation();
  return (userId, tasteMatch) =>
    tasteMatch > 0 && userId !== getSession()?.userId
      ? t('people.tasteMatch', { percent: Math.round(tasteMatch * 100) })
      : undefined;
}
