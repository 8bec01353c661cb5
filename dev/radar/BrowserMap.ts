import { lazy, type ComponentType } from 'react';

import type { BaseMapProps } from '@/core/radar/baseMap';
import { PlainGround } from '@/device/map/PlainGround';

/** Leaflet and its outlines load with the first map. Offline, that download fails. */
export const BrowserMap = lazy<ComponentType<BaseMapProps>>(() =>
  import('./LeafletMap').catch(() => ({ default: PlainGround })),
);
