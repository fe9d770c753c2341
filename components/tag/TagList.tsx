import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ChipGroup } from '@/components/ui/Chip';
import { useTagLabels } from '@/hooks/useLabels';

export function TagList({ tagIds }: { tagIds: readonly string[] }): ReactElement | null {
  const labels = useTagLabels()(tagIds);
  if (labels.length === 0) return null;
  return (
    <ChipGroup>
      {labels.map((label) => (
        <Badge key={label} label={label} />
      ))}
    </ChipGroup>
  );
}
