import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';

interface HiddenContentProps {
  /** False while the content awaits a curator's decision. */
  isRemoved: boolean;
}

export function HiddenNotice({ isRemoved }: HiddenContentProps): ReactElement {
  const { t } = useTranslation();
  const message = t(isRemoved ? 'content.removedMessage' : 'content.underReviewMessage');
  return <Banner tone="warning" icon="eye-off-outline" message={message} />;
}

export function HiddenBadge({ isRemoved }: HiddenContentProps): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="warning" label={t(isRemoved ? 'content.removed' : 'content.underReview')} />;
}
