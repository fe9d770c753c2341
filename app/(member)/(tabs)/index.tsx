import type { ReactElement } from 'react';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function MapScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Map" />
    </Screen>
  );
}
