import type { ExpoConfig } from 'expo/config';

const BUNDLE_IDENTIFIER = 'app.wardline.mobile';
const BRAND_COLOR = '#0A3150';

const collectedDataTypes = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhotosorVideos',
  'Health',
  'OtherUserContent',
  'UserID',
  'DeviceID',
];

const requiredApiReasons = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Wardline',
  slug: 'wardline',
  scheme: 'wardline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: collectedDataTypes.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(requiredApiReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@react-native-community/datetimepicker',
    // Before Android 10 (API 29), the camera needs the storage permissions that are blocked above.
    ['expo-build-properties', { android: { minSdkVersion: 29, usesCleartextTraffic: false } }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Wardline uses the camera to photograph your documents.',
        photosPermission: 'Wardline opens your photos so that you can choose one as a document.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wardline uses your location to find nearby institutions, or to place yours on the map.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
