import { useTranslation } from 'react-i18next';

import { languageNames, languages } from '@/constants/languages';
import { showActionMenu } from '@/stores/overlayStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { useLanguage } from './useLanguage';

/** Returns a function that opens the language picker. */
export function useLanguageMenu(): () => void {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  return () =>
    showActionMenu({
      title: t('settings.language'),
      actions: languages.map((language) => ({
        label: languageNames[language],
        isSelected: language === currentLanguage,
        onPress: () => useSettingsStore.setState({ language }),
      })),
    });
}
