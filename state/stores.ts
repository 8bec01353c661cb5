/** Creates the stores from storage, and saves their changes back. */
import { listSavedPlaces, selectPlace } from '@/core/places/list';
import {
  readCurrentPlace,
  readSavedPlaces,
  writeCurrentPlace,
  writeSavedPlaces,
} from '@/core/places/storage';
import { readSettings, writeSettings } from '@/core/settings';

import { createNoticeStore, type NoticeStore } from './noticeStore';
import { createLocationStore, type LocationStore } from './places/locationStore';
import { createPlacesStore, type PlacesStore } from './places/placesStore';
import type { Services } from './services';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSystemStore, type SystemStore } from './systemStore';
import { watchValue } from './watchValue';

export interface Stores {
  system: SystemStore;
  notices: NoticeStore;
  settings: SettingsStore;
  places: PlacesStore;
  location: LocationStore;
}

function persistStores({ storage }: Services, stores: Stores, unreadableLines: string[]) {
  const { system, notices, settings, places, location } = stores;

  /** Writes each change at once. A failed write is reported, and retried every minute. */
  function persistValue<TValue>(getValue: () => TValue, write: (value: TValue) => Promise<void>) {
    let hasFailed = false;

    async function saveValue() {
      hasFailed = false;
      await write(getValue()).catch(() => (hasFailed = true));
    }

    watchValue([settings, places, location], getValue, async () => {
      await saveValue();
      if (hasFailed) notices.getState().showNotice("Couldn't save. Free up some storage.");
    });
    system.subscribe(() => {
      if (hasFailed) void saveValue();
    });
  }

  persistValue(
    () => listSavedPlaces(places.getState().list),
    (savedPlaces) => writeSavedPlaces(storage, { places: savedPlaces, unreadableLines }),
  );
  persistValue(
    () => location.getState().currentPlace,
    (currentPlace) => writeCurrentPlace(storage, currentPlace),
  );
  persistValue(
    () => ({
      units: settings.getState().units,
      isOnboarded: settings.getState().isOnboarded,
      lastSelectedPlaceId: places.getState().list.selectedId,
      locationPermission: location.getState().permission,
    }),
    (value) => writeSettings(storage, value),
  );
}

/** Rejects if any read fails. No store exists then, so nothing can overwrite the stored values. */
export async function loadStores(services: Services): Promise<Stores> {
  const { storage, system } = services;
  const [settings, { places, unreadableLines }, currentPlace] = await Promise.all([
    readSettings(storage, system.getLocale().defaultUnits),
    readSavedPlaces(storage),
    readCurrentPlace(storage),
  ]);
  const storedList = {
    starred: places.filter((place) => place.isStarred),
    temporary: places.find((place) => !place.isStarred),
    selectedId: settings.lastSelectedPlaceId,
  };

  const notices = createNoticeStore();
  const stores = {
    notices,
    system: createSystemStore(services),
    settings: createSettingsStore({
      units: settings.units,
      isOnboarded: settings.isOnboarded || places.length > 0,
    }),
    places: createPlacesStore(services, notices, selectPlace(storedList, storedList.selectedId)),
    location: createLocationStore(services, {
      permission: settings.locationPermission,
      currentPlace,
    }),
  };
  persistStores(services, stores, unreadableLines);
  return stores;
}
