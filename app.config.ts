import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const IDENTIFIER = 'app.roadwaymaterial.calculator';
const BRAND = '#53C46C';

// A debug build reaches Metro over the network and draws its menu as an
// overlay, so only `APP_VARIANT=development` keeps these.
const BLOCKED_IN_RELEASE = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const REQUIRED_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  DiskSpace: 'E174.1',
  SystemBootTime: '35F9.1',
};

const config: ExpoConfig = {
  name: 'Roadway Calc',
  slug: 'roadway-material-calculator',
  scheme: 'roadwaycalc',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: '3',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS).map(
        ([category, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        })
      ),
    },
  },
  android: {
    package: IDENTIFIER,
    versionCode: 3,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    blockedPermissions:
      process.env.APP_VARIANT === 'development' ? [] : BLOCKED_IN_RELEASE,
  },
  web: {
    name: 'Roadway Material Calculator',
    output: 'single',
    favicon: './assets/icon.png',
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Built with Xcode 27, an app with no scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    'expo-sqlite',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND },
    ],
  ],
};

export default config;
