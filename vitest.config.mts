import { defineConfig } from 'vitest/config';

const ANDROID_WIDGET_PACKAGE = 'react-native-android-widget';

export default defineConfig({
  resolve: {
    alias: {
      '@': import.meta.dirname,
      // Its source is processed by Vitest, so that a test's mock of react-native applies to it.
      [ANDROID_WIDGET_PACKAGE]: `${import.meta.dirname}/node_modules/${ANDROID_WIDGET_PACKAGE}/src`,
    },
  },
  test: {
    env: { TZ: 'America/Toronto' },
    server: { deps: { inline: [ANDROID_WIDGET_PACKAGE] } },
    maxWorkers: '100%',
    testTimeout: 30_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/unit/**/*.test.ts'] } },
      { extends: true, test: { name: 'contract', include: ['test/contract/**/*.test.ts'] } },
    ],
  },
});
