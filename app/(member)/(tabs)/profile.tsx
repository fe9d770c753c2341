import type { ReactElement } from 'react';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Profile" />
    </Screen>
  );
}
