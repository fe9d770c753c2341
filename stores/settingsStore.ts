import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type Language, languages } from '@/constants/languages';
import type { ThemeMode } from '@/constants/theme';

interface Settings {
  language: Language;
  themeMode: ThemeMode;
}

function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap((locale) =>
    languages.filter((language) => language === locale.languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Device-wide preferences. They hold nothing about an account and outlive a sign-out. */
export const useSettingsStore = create<Settings>()(
  persist((): Settings => ({ language: getDeviceLanguage(), themeMode: 'system' }), {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
