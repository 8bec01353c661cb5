import type { LocationService, PermissionState } from '@/core/location';
import { deviceLocation } from '@/device/location';

import { usePreviewStore } from '../previewStore';

async function getPermission(): Promise<PermissionState> {
  const { wasPermissionRequested, locationMode } = usePreviewStore.getState();
  if (!wasPermissionRequested) return { permission: 'unknown', canRequest: true };
  return { permission: locationMode === 'denied' ? 'denied' : 'granted', canRequest: false };
}

/** A simulated position. `openPanel` takes the place of system settings. */
export function createSampleLocation(openPanel: () => void): LocationService {
  return {
    getPermission,

    requestPermission() {
      usePreviewStore.setState({ wasPermissionRequested: true });
      return getPermission();
    },

    async getCurrentPosition() {
      const { locationMode, position } = usePreviewStore.getState();
      if (locationMode === 'off') throw new Error('Location services are off');
      return locationMode === 'slow' ? new Promise(() => {}) : position;
    },

    async getLastKnownPosition() {
      const { locationMode, position } = usePreviewStore.getState();
      return locationMode === 'off' ? undefined : position;
    },

    openSystemSettings: async () => openPanel(),
  };
}

/** The real expo-location. A page cannot open the browser's settings, so it explains instead. */
export const browserLocation: LocationService = {
  ...deviceLocation,

  async getPermission() {
    const { permission } = await deviceLocation.getPermission();
    return { permission, canRequest: permission !== 'denied' };
  },

  openSystemSettings: async () =>
    window.alert("Change the location permission in your browser's site settings."),
};
