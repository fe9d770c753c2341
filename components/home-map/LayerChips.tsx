import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, useWindowDimensions, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';

import { layerChips, type LayerId } from './layers';

/** The room after a chip that was scrolled into view, which shows the start of the next one. */
const SCROLL_MARGIN = 48;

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
  const { width } = useWindowDimensions();
  const [rightEdges, setRightEdges] = useState<Partial<Record<LayerId, number>>>({});
  const overflowWidth = (rightEdges[layerId] ?? 0) - width;
  // A link can select a chip that is out of view.
  useEffect(() => {
    rowRef.current?.scrollTo({ x: overflowWidth > 0 ? overflowWidth + SCROLL_MARGIN : 0 });
  }, [overflowWidth]);

  return (
    <ChipRow ref={rowRef} key={String(isDiscoveryAvailable)}>
      {chips.map(({ id, icon, isDiscovery }) => (
        <View
          key={id}
          onLayout={({ nativeEvent: { layout } }) =>
            setRightEdges((edges) => ({ ...edges, [id]: layout.x + layout.width }))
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
