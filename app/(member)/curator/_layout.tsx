import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CuratorOnly } from '@/components/curator/CuratorOnly';

export default function CuratorLayout(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CuratorOnly>{children}</CuratorOnly>}
    />
  );
}
