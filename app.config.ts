import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import storageLimits from './constants/storageLimits.json';
import englishTexts from './locales/en/native.json';

/** An EAS build without one of these variables would install and then fail on the phone. */
function requireForBuild(
  name: string,
  value: string | undefined,
  platform?: 'ios' | 'android',
): string | undefined {
  const buildPlatform = process.env.EAS_BUILD_PLATFORM;
  if (!value && buildPlatform && (platform ?? buildPlatform) === buildPlatform) {
    throw new Error(`${name} must be set for this ${buildPlatform} build. See docs/phone-builds.md.`);
  }
  return value;
}

if (process.env.EAS_BUILD_PROFILE !== 'development')
  requireForBuild('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);

/** Share links and crew invitations open in the app only from an HTTPS host, which serves the association files. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const shareLinkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Platepin',
  slug: 'platepin',
  version: '1.0.0',
  scheme: 'platepin',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: {
    en: './locales/en/native.json',
    ko: './locales/ko/native.json',
    ja: './locales/ja/native.json',
  },
  ios: {
    bundleIdentifier: 'app.platepin',
    supportsTablet: false,
    associatedDomains: shareLinkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.platepin',
    // A cloud backup would copy the cached private posts off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#C2410C',
    },
    intentFilters: shareLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      data: ['/s/', '/invite/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      category: ['BROWSABLE', 'DEFAULT'],
    })),
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ko', 'ja'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // The module stops the app at launch unless both descriptions exist. Only iOS 16 and older prompt, for the calendar.
    [
      'expo-calendar',
      {
        calendarPermission: englishTexts.ios.NSCalendarsUsageDescription,
        remindersPermission: englishTexts.ios.NSRemindersUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/images/monochrome-icon.png', color: '#C2410C' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/images/splash-icon-dark.png', backgroundColor: '#1B1D21' },
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: requireForBuild(
          'GOOGLE_MAPS_IOS_API_KEY',
          process.env.GOOGLE_MAPS_IOS_API_KEY,
          'ios',
        ),
        androidGoogleMapsApiKey: requireForBuild(
          'GOOGLE_MAPS_ANDROID_API_KEY',
          process.env.GOOGLE_MAPS_ANDROID_API_KEY,
          'android',
        ),
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

// AsyncStorage on Android holds 6 MB unless this property raises the limit.
export default withGradleProperties(config, (gradle) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradle.modResults,
    'AsyncStorage_db_size_in_MB',
    String(storageLimits.totalMb),
  );
  return gradle;
});
