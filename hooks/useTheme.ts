import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, type ColorScheme, palettes } from '@/constants/theme';
import { useSettingsStore } from '@/stores/settingsStore';

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeMode = useSettingsStore((settings) => settings.themeMode);
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  return { scheme, colors: palettes[scheme] };
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}
