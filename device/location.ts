import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { Coordinates } from '@/core/geo';
import type { LocationService, PermissionState } from '@/core/location';

const PERMISSIONS_BY_STATUS = {
  [Location.PermissionStatus.GRANTED]: 'granted',
  [Location.PermissionStatus.DENIED]: 'denied',
  [Location.PermissionStatus.UNDETERMINED]: 'unknown',
} as const;

function toPermissionState(response: Location.LocationPermissionResponse): PermissionState {
  return { permission: PERMISSIONS_BY_STATUS[response.status], canRequest: response.canAskAgain };
}

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

export const deviceLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),

  getCurrentPosition: () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Closing Android's settings dialog counts as a return to the app, which would reopen it.
      mayShowUserSettingsDialog: false,
    }).then(toCoordinates),

  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync();
    return position ? toCoordinates(position) : undefined;
  },

  openSystemSettings: () => Linking.openSettings(),
};
