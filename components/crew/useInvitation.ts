import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { getAbsoluteUrl } from '@/api/client';
import type { Crew } from '@/api/crews';

/** Returns a function that opens the share sheet. The text names the crew, because the link's web page does not. */
export function useInvitation({ id, name }: Crew): () => Promise<void> {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return () => system.shareText(t('crew.invite.text', { name, url: getAbsoluteUrl(`/invite/${id}`) }));
}
