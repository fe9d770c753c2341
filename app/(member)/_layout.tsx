import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { stackScreenOptions } from '@/utils/navigation';

// A deep link opens its screen above the tabs, so that Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  return <Stack screenOptions={stackScreenOptions} />;
}
