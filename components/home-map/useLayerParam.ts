import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { layerChips, type LayerId } from './layers';

/** Calls `onLayer` once for the route's `layer` parameter, and then clears it. */
export function useLayerParam(onLayer: (layerId: LayerId) => void): void {
  const navigation = useNavigation<{ setParams: (params: { layer: undefined }) => void }>();
  const { layer } = useLocalSearchParams<{ layer?: string }>();
  const applyParam = useLatestCallback(() => {
    const chip = layerChips.find(({ id }) => id === layer);
    if (!chip) return;
    onLayer(chip.id);
    navigation.setParams({ layer: undefined });
  });
  useEffect(() => applyParam(), [layer, applyParam]);
}
