import type { ReactElement } from 'react';

import { UnavailableState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <UnavailableState />
    </Screen>
  );
}
