import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';

import { layerChips, type LayerId } from './layers';

/** Where a chip that needs scrolling comes to rest, from the left edge. */
const SCROLL_MARGIN = 200;

interface LayerChipsProps {
  layerId: LayerId;
  isDiscoveryAvailable: boolean;
  onChange: (layerId: LayerId) => void;
}

export function LayerChips({ layerId, isDiscoveryAvailable, onChange }: LayerChipsProps): ReactElement {
  const { t } = useTranslation();
  // Usable chips come first, so that the selected one is never scrolled out of view.
  const chips = isDiscoveryAvailable
    ? layerChips
    : [...layerChips].sort((first, second) => Number(first.isDiscovery) - Number(second.isDiscovery));
  const rowRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<LayerId, number>>>({});
  const selectedOffset = chipOffsets[layerId] ?? 0;
  // A link can select a chip that is out of view.
  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <ChipRow ref={rowRef} key={String(isDiscoveryAvailable)}>
      {chips.map(({ id, icon, isDiscovery }) => (
        <View
          key={id}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [id]: layout.x }))
          }
        >
          <Chip
            isFloating
            icon={icon}
            label={t(`homeMap.layers.${id}.chip`)}
            isSelected={id === layerId}
            isDisabled={isDiscovery && !isDiscoveryAvailable}
            onPress={() => onChange(id)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
