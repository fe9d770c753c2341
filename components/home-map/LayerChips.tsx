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
  return (
    <ChipRow>
      {layerChips.map(({ id, icon, isDiscovery }) => (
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
