import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { Appearance, BackHandler, Linking, Share } from 'react-native';

import type { SystemAdapter } from '../system';

// The reachability probe would poll a third-party host; a failed API request gives the same information.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceSystem: SystemAdapter = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async shareText(message) {
    await Share.share({ message });
  },
  setThemeMode: (themeMode) => Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
  playHaptic(kind) {
    if (kind === 'light') void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  },
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  isConnectionMetered: async () => (await NetInfo.fetch()).details?.isConnectionExpensive === true,
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
