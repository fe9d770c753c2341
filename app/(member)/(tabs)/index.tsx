import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { HomeMap } from '@/components/home-map/HomeMap';
import { getInitialCamera } from '@/components/home-map/useMapCamera';
import { Screen } from '@/components/ui/Screen';
import { usePosition } from '@/hooks/usePosition';

export default function MapScreen(): ReactElement {
  const { position } = usePosition();
  const me = useMe();
  // A first fix can take many seconds, so the map opens on the home region without waiting for it.
  const hasCenter = position !== undefined || me.data !== undefined || me.isFetched;
  return (
    <Screen isFullBleed>
      {hasCenter && <HomeMap initialCamera={getInitialCamera(position, me.data?.homeRegion)} />}
    </Screen>
  );
}
