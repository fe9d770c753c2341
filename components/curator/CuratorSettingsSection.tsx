import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCurator } from '@/api/curation';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { ListRow } from '@/components/ui/ListRow';

/** Renders nothing for a member. */
export function CuratorSettingsSection(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsCurator()) return null;
  return (
    <SettingsSection title={t('curator.role')}>
      <ListRow
        icon="shield-checkmark-outline"
        label={t('curator.title')}
        onPress={() => router.push('/curator')}
      />
    </SettingsSection>
  );
}
