import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { MapShareSheet } from './MapShareSheet';

export function ShareMapButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" accessibilityLabel={t('share.map')} onPress={() => setIsOpen(true)} />
      {isOpen && <MapShareSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
