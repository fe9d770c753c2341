import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Outing } from '@/api/outings';
import { Badge } from '@/components/ui/Badge';

const STATUS_TONES = { started: 'success', done: 'neutral', cancelled: 'warning' } as const;

export function OutingBadge({ outing: { status, isPinned } }: { outing: Outing }): ReactElement | null {
  const { t } = useTranslation();
  if (status !== 'upcoming')
    return <Badge tone={STATUS_TONES[status]} label={t(`outing.status.${status}`)} />;
  return isPinned ? <Badge tone="accent" icon="pin" label={t('outing.pinned')} /> : null;
}
