import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function ViewPostButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Button variant="text" size="small" label={t('route.viewPost')} onPress={onPress} />;
}
