/** What the preview simulates. Browser tests set the same value in `localStorage`. */
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Coordinates } from '@/core/geo';

import { SAMPLE_POSITION, type Scenario } from './scenario';

/** `off` has the permission but no location services; `slow` never delivers a new fix. */
type LocationMode = 'allowed' | 'denied' | 'slow' | 'off';

export interface PreviewState extends Scenario {
  isOffline: boolean;
  locationMode: LocationMode;
  wasPermissionRequested: boolean;
  position: Coordinates;
}

const INITIAL_STATE: PreviewState = {
  isOffline: false,
  locationMode: 'allowed',
  wasPermissionRequested: false,
  position: SAMPLE_POSITION,
};

export const usePreviewStore = create(persist(() => INITIAL_STATE, { name: 'preview' }));
