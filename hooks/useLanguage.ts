import type { Language } from '@/constants/languages';
import { useSettingsStore } from '@/stores/settingsStore';

export function useLanguage(): Language {
  return useSettingsStore((settings) => settings.language);
}
