import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

const MIN_HIGHLIGHTED_PERCENT = 50;

/** The match score of a meetup or a crew. Only a good match is green. */
export function MatchBadge({ matchScore }: { matchScore: number }): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(matchScore * 100);
  return (
    <Badge
      tone={percent >= MIN_HIGHLIGHTED_PERCENT ? 'success' : 'neutral'}
      label={t('meetup.match', { percent })}
    />
  );
}
