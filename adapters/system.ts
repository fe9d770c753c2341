import type { ThemeMode } from '@/constants/theme';

export interface SystemAdapter {
  openSettings: () => Promise<void>;
  /** Rejects when no installed app handles the URL. */
  openUrl: (url: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Applies to what the system draws for the app: pickers, share sheets and Android's navigation bar. */
  setThemeMode: (themeMode: ThemeMode) => void;
  playHaptic: (kind: 'light' | 'success') => void;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** True on mobile data and on a personal hotspot. */
  isConnectionMetered: () => Promise<boolean>;
  /** Routes Android's back button to `listener`. Returns the unsubscribe function. */
  interceptBackButton: (listener: () => void) => () => void;
}
