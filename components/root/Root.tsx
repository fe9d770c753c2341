import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';

import { type Adapters, AdaptersContext } from '@/adapters';

import { startServices } from './startServices';

void SplashScreen.preventAutoHideAsync();

interface RootProps {
  adapters: Adapters;
  routes: ComponentProps<typeof ExpoRoot>['context'];
  /** Overrides the initial deep link. */
  initialPath?: string;
}

/** The component that every entry point renders. The splash screen stays until stored state is restored. */
export function Root({ adapters, routes, initialPath }: RootProps): ReactElement | null {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const startup = startServices(adapters);
    void startup.then(() => {
      setIsStarted(true);
      SplashScreen.hide();
    });
    return () => void startup.then((stopServices) => stopServices());
  }, [adapters]);

  if (!isStarted) return null;
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} location={initialPath} />
    </AdaptersContext>
  );
}
