import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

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

// Libraries declare these for features that the app does not use.
const unusedAndroidPermissions = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// From ShortcutBadger, a dependency of expo-notifications. The app sets no icon badge.
const launcherBadgePermissions = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications always adds the remote push entitlement, but every notification is local. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** Without `SOURCEMAP_FILE`, Xcode's bundling phase leaves about 3 MB of debug data in the bytecode. */
const withIosSourceMap: ConfigPlugin = (baseConfig) =>
  withXcodeProject(baseConfig, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(SRCROOT)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });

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
    blockedPermissions: [...unusedAndroidPermissions, ...launcherBadgePermissions],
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
    // From Android 12, `allowBackup` does not cover a transfer to a new phone. This plugin's rules
    // leave the token, AsyncStorage and all files out of it.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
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

export default withIosSourceMap(withoutPushEntitlement(config));
