import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { IconButton } from '@/components/ui/IconButton';
import { usePosition } from '@/hooks/usePosition';
import { requestConfirmation } from '@/stores/overlayStore';
import type { Coordinate } from '@/utils/geo';

/** Asks for permission if the system still allows it; without a position, it offers the settings. */
export function LocateButton({ onLocate }: { onLocate: (position: Coordinate) => void }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { requestPosition } = usePosition();

  async function locateUser(): Promise<void> {
    const position = await requestPosition();
    if (position) return onLocate(position);
    const isConfirmed = await requestConfirmation({
      title: t('homeMap.noPosition.title'),
      message: t('homeMap.noPosition.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await system.openSettings();
  }

  return (
    <IconButton
      variant="floating"
      icon="locate"
      size={22}
      accessibilityLabel={t('homeMap.locate')}
      onPress={locateUser}
    />
  );
}
