import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CuratorOnly } from '@/components/curator/CuratorOnly';
import { stackScreenOptions } from '@/utils/navigation';

export default function CuratorLayout(): ReactElement {
  return (
    <Stack
      screenOptions={stackScreenOptions}
      screenLayout={({ children }) => <CuratorOnly>{children}</CuratorOnly>}
    />
  );
}
