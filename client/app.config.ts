import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import firebaseFiles from './firebase-files';
import { ios as english } from './locales/system/en.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const ACCENT = '#2563EB';
const APP_ID = process.env.APP_ID || 'com.example.venuebooking';
const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY || undefined;

const FIREBASE_PLUGINS: Plugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: english.CFBundleDisplayName,
  slug: 'venue-booking',
  scheme: 'venuebooking',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { ar: './locales/system/ar.json', en: './locales/system/en.json' },
  // expo-updates is here only to reload the app when the language changes.
  updates: { enabled: false, checkAutomatically: 'NEVER' },
  extra: { androidMapAvailable: MAPS_KEY !== undefined },

  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },

  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles.android,
    // Cached tickets and names stay on the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },

  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },

  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: ACCENT,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: english.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          english.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // Its supportsRTL stays unset: on iOS it would undo the direction of the chosen language.
    ['expo-localization', { supportedLocales: { ios: ['ar', 'en'] } }],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    ...(firebaseFiles.android || firebaseFiles.ios ? FIREBASE_PLUGINS : []),
  ],
};

// Every notification is local, so the app can be signed without Apple's push capability.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
