import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationSettingsRow } from '@/components/notification/NotificationSettingsRow';
import { ListRow } from '@/components/ui/ListRow';
import { languageNames } from '@/constants/languages';
import { useLanguageMenu } from '@/hooks/useLanguageMenu';
import { showActionMenu } from '@/stores/overlayStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { SettingsSection } from './SettingsSection';

const themeModes = ['system', 'light', 'dark'] as const;

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const { language, themeMode } = useSettingsStore();
  const openLanguageMenu = useLanguageMenu();
  const themeActions = themeModes.map((mode) => ({
    label: t(`settings.theme.${mode}`),
    isSelected: mode === themeMode,
    onPress: () => useSettingsStore.setState({ themeMode: mode }),
  }));
  return (
    <SettingsSection title={t('settings.preferences')}>
      <ListRow
        icon="globe-outline"
        label={t('settings.language')}
        value={languageNames[language]}
        onPress={openLanguageMenu}
      />
      <ListRow
        icon="contrast-outline"
        label={t('settings.theme.label')}
        value={t(`settings.theme.${themeMode}`)}
        onPress={() => showActionMenu({ title: t('settings.theme.label'), actions: themeActions })}
      />
      <NotificationSettingsRow />
    </SettingsSection>
  );
}
