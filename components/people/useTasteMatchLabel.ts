import { useTranslation } from 'react-i18next';

import { getSession } from '@/stores/sessionStore';

const MIN_SHOWN_MATCH = 0.2;

/** Returns a function that gives "72% taste match"; nothing for a weak match or for the member themselves. */
export function useTasteMatchLabel(): (userId: string, tasteMatch: number) => string | undefined {
  const { t } = useTranslation();
  return (userId, tasteMatch) =>
    tasteMatch >= MIN_SHOWN_MATCH && userId !== getSession()?.userId
      ? t('people.tasteMatch', { percent: Math.round(tasteMatch * 100) })
      : undefined;
}
