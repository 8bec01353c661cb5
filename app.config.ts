import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { readGoogleMapsKey } from './device/map/googleMapsKey';
import { version } from './package.json';
import { ANDROID_WIDGET_OPTIONS } from './plugins/androidWidgets';
import { readWeatherKitCredentials } from './sources/weatherkit/credentials';
import { DEFAULT_SKY, getSkyColors } from './theme/skies';

const APPLICATION_ID = 'app.rainvane';
const APP_GROUP = `group.${APPLICATION_ID}`;

const [splashColor] = getSkyColors(DEFAULT_SKY);
const googleMapsKey = readGoogleMapsKey(process.env);

const config: ExpoConfig = {
  name: 'Rainvane',
  slug: 'rainvane',
  scheme: 'rainvane',
  version,
  // No web platform: this config holds the WeatherKit key, and must never reach a web bundle.
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // Data of the app itself, and data shared within its app group.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    // Places and the last position stay on the device, so they are excluded from cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Rainvane uses your location to show the local forecast, alerts and radar.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: splashColor },
    ],
    'expo-background-task',
    '@bacons/apple-targets',
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ],
  experiments: { reactCompiler: true },
  extra: {
    appGroup: APP_GROUP,
    weatherKit: readWeatherKitCredentials(process.env),
    hasGoogleMapsKey: googleMapsKey !== undefined,
  },
};

export default config;
