import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';

import type { SystemService } from '@/core/system';

export const deviceSystem: SystemService = {
  getLocale() {
    const [{ measurementSystem }] = getLocales();
    const [{ uses24hourClock, timeZone }] = getCalendars();
    return {
      defaultUnits: measurementSystem === 'us' ? 'imperial' : 'metric',
      uses24HourClock: uses24hourClock ?? true,
      timezone: timeZone ?? 'UTC',
    };
  },

  createUuid: randomUUID,

  announceText: (text) => AccessibilityInfo.announceForAccessibility(text),

  watchConnectivity(listener) {
    const reportState = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },

  watchForeground(listener) {
    // On iOS the app is `inactive` but still visible under a system dialog or Control Center.
    const reportStatus = (status: AppStateStatus) => listener(status !== 'background');
    reportStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportStatus);
    return () => subscription.remove();
  },

  watchReduceMotion(listener) {
    void AccessibilityInfo.isReduceMotionEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
    return () => subscription.remove();
  },
};
