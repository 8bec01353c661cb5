import { lazy, type ComponentType } from 'react';
import { Platform } from 'react-native';

import type { BaseMapProps } from '@/core/radar/baseMap';

import { PlainGround } from './PlainGround';

// Lazy, so that react-native-maps is not evaluated at startup.
const DeviceMap = lazy(() => import('./DeviceMap'));

/** Android crashes if a Google map mounts without a key. */
export function selectBaseMap(config: { hasGoogleMapsKey: boolean }): ComponentType<BaseMapProps> {
  return Platform.OS === 'android' && !config.hasGoogleMapsKey ? PlainGround : DeviceMap;
}
