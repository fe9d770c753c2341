import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { Crew } from '@/api/crews';

/** Returns a function that opens the share sheet. The text names the crew, since not every messenger opens app links. */
export function useInvitation({ id, name }: Crew): () => Promise<void> {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return () => system.shareText(t('crew.invite.text', { name, url: createURL(`crew/${id}`) }));
}
