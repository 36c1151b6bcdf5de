import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BUNDLE_ID = 'org.najik.app';
const BRAND_BLUE = '#155FD0';

/** Najik ships no key. A builder's own selects react-native-maps on Android. */
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: 'Najik',
  slug: 'najik',
  scheme: 'najik',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    ne: {
      ios: {
        CFBundleDisplayName: 'नजिक',
        NSLocationWhenInUseUsageDescription:
          'नजिकका स्थान खोज्न र त्यहाँ पुग्ने बाटो देखाउन नजिकले तपाईंको लोकेसन प्रयोग गर्छ।',
      },
      android: { app_name: 'नजिक' },
    },
  },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: {
      backgroundColor: BRAND_BLUE,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
    },
    // A backup would send edits, and tiles that show where the user has looked, to Google.
    allowBackup: false,
    blockedPermissions: [
      // From Expo's template and expo-file-system.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      // From expo-network, for reading the IP address.
      'android.permission.ACCESS_WIFI_STATE',
      // From WorkManager, which react-native-maps uses only when it fetches tiles itself.
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WAKE_LOCK',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Najik uses your location to find the nearest help and show the way there.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ne'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: '#F1F4F6',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0B151C' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};

export default config;
