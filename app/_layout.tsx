import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberServices } from '@/components/root/MemberServices';
import { Providers } from '@/components/root/Providers';
import { useSessionStore } from '@/stores/sessionStore';
import { stackScreenOptions } from '@/utils/navigation';

export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

export default function RootLayout(): ReactElement {
  const session = useSessionStore((state) => state.session);
  return (
    <Providers>
      <Stack screenOptions={stackScreenOptions}>
        <Stack.Protected guard={session?.isOnboarded === true}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={session?.isOnboarded === false}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      {session?.isOnboarded && <MemberServices />}
    </Providers>
  );
}
