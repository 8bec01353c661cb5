import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readWeatherKitCredentials } from './sources/weatherkit/credentials';

const APPLICATION_ID = 'app.rainvane';

const config: ExpoConfig = {
  name: 'Rainvane',
  slug: 'rainvane',
  scheme: 'rainvane',
  version,
  // No web platform: this config holds the WeatherKit key, and must never reach a web bundle.
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID },
  plugins: [
    ['expo-router', { sitemap: false }],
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
  ],
  experiments: { reactCompiler: true },
  extra: { weatherKit: readWeatherKitCredentials(process.env) },
};

export default config;
