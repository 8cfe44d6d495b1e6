// Expo compiles only this file; tsx lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createI18n } from './lib/i18n/create-i18n';
import { LANGUAGES, type Language } from './lib/i18n/languages';
import { permissions } from './lib/i18n/locales/en.json';
import { withStorageSize } from './lib/native/with-storage-size';
import { COLORS } from './lib/theme/colors';
import { version } from './package.json';

const APP_ID = 'com.arcjoule.app';

/** A limit, not an allocation. It leaves room for 10,000 reports of 200 passes. */
const STORAGE_SIZE_MIB = 2048;

/** Libraries and the project template declare these; the app uses none of them. */
const RELEASE_BLOCKED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
];

/** Apple's reason codes, as React Native and the Expo modules declare them. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

// A development build loads its code from Metro over the network. Any other build is a release.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** Keys outside `ios` would also go to Android, whose release lint rejects them. */
function getLocalizedPrompts(language: Language): { ios: Record<string, string> } {
  const { t } = createI18n(language);
  return {
    ios: {
      NSCameraUsageDescription: t('permissions.camera'),
      NSPhotoLibraryUsageDescription: t('permissions.photos'),
    },
  };
}

const config: ExpoConfig = {
  name: 'Arcjoule',
  slug: 'arcjoule',
  scheme: 'arcjoule',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, getLocalizedPrompts(language)]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // An iPad app that multitasks must support every orientation.
    requireFullScreen: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    // Android's backup stops at 25 MB, which a few photos exceed. The app has its own.
    allowBackup: false,
    blockedPermissions: isDevelopmentBuild ? [] : RELEASE_BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: COLORS.light.resultSurface,
    },
  },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: [...LANGUAGES], supportsRTL: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissions.camera,
        photosPermission: permissions.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: COLORS.light.resultSurface,
      },
    ],
  ],
};

export default withStorageSize(config, { sizeMib: STORAGE_SIZE_MIB });
