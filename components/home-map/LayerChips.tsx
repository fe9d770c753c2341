import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';

import { layerChips, type LayerId } from './layers';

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
  return (
    <ChipRow key={String(isDiscoveryAvailable)}>
      {chips.map(({ id, icon, isDiscovery }) => (
        <Chip
          key={id}
          isFloating
          icon={icon}
          label={t(`homeMap.layers.${id}.chip`)}
          isSelected={id === layerId}
          isDisabled={isDiscovery && !isDiscoveryAvailable}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
