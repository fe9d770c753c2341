import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { usePosition } from '@/hooks/usePosition';
import { useSettingsPrompt } from '@/hooks/useSettingsPrompt';
import type { Coordinate } from '@/utils/geo';

/** Asks for permission if the system still allows it; without a position, it offers the settings. */
export function LocateButton({ onLocate }: { onLocate: (position: Coordinate) => void }): ReactElement {
  const { t } = useTranslation();
  const promptForSettings = useSettingsPrompt();
  const { requestPosition } = usePosition();

  async function locateUser(): Promise<void> {
    const position = await requestPosition();
    if (position) return onLocate(position);
    await promptForSettings({
      title: t('homeMap.noPosition.title'),
      message: t('homeMap.noPosition.message'),
    });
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
