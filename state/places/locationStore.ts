import { createStore } from 'zustand/vanilla';

import { locateCurrentPlace, type LocationPermission } from '@/core/location';
import type { CurrentPlace } from '@/core/places/types';

import type { Services } from '../services';

interface LocationState {
  permission: LocationPermission;
  /** The place of the latest fix. It is discarded when the permission is withdrawn. */
  currentPlace?: CurrentPlace;
  /** `true` if the latest attempt ended without any position. */
  hasFailed: boolean;
  actions: LocationActions;
}

interface LocationActions {
  /** Checks the permission and, if it is granted, starts a new fix. */
  refreshLocation(): Promise<void>;
  /** Shows the system dialog. Resolves when it is answered, without waiting for a fix. */
  requestPermission(): Promise<void>;
  /** Shows the system dialog, or system settings once the dialog is no longer available. */
  enableLocation(): Promise<void>;
}

export function createLocationStore(
  services: Services,
  initial: Pick<LocationState, 'permission' | 'currentPlace'>,
) {
  const { location, system } = services;

  return createStore<LocationState>((set, get) => {
    let latestFixId = 0;

    async function updatePosition(fixId: number) {
      const previousPlace = get().currentPlace;
      const { timezone } = system.getLocale();
      const currentPlace = await locateCurrentPlace(services, previousPlace, timezone).catch(
        () => previousPlace,
      );
      if (fixId === latestFixId) set({ currentPlace, hasFailed: !currentPlace });
    }

    function applyPermission(permission: LocationPermission) {
      latestFixId += 1;
      if (permission !== 'granted') return set({ permission, currentPlace: undefined });
      set({ permission, hasFailed: false });
      void updatePosition(latestFixId);
    }

    const actions: LocationActions = {
      async refreshLocation() {
        const { permission } = await location.getPermission();
        applyPermission(permission);
      },

      async requestPermission() {
        const { permission } = await location.requestPermission();
        applyPermission(permission);
      },

      async enableLocation() {
        const { canRequest } = await location.getPermission();
        await (canRequest ? actions.requestPermission() : location.openSystemSettings());
      },
    };

    return { ...initial, hasFailed: false, actions };
  });
}

export type LocationStore = ReturnType<typeof createLocationStore>;
