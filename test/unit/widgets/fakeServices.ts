import { onTestFinished, vi } from 'vitest';

import { writeCurrentPlace, writeSavedPlaces } from '@/core/places/storage';
import { writeSettings } from '@/core/settings';
import { selectFrame } from '@/core/widgets/frame';
import { readTimeline } from '@/core/widgets/sharedCache';
import { WIDGET_THEME } from '@/theme/widgetTheme';

import { CITIES, PLACES } from '../../support/cities';
import { createMemoryStore } from '../../support/memoryStore';
import { createSnapshot, FETCH_TIME } from './fixtures';

/** A phone in Toronto with Paris and Tokyo starred, under fake timers. Call inside a test. */
export async function createFakeServices(placeIdsOnWidgets = []) {
  vi.useFakeTimers({ now: FETCH_TIME });
  onTestFinished(() => void vi.useRealTimers());

  const storage = createMemoryStore();
  await writeSavedPlaces(storage, { places: [PLACES.paris, PLACES.tokyo], unreadableLines: [] });
  await writeCurrentPlace(storage, { ...CITIES.toronto, id: 'current' });
  await writeSettings(storage, {
    units: 'metric',
    isOnboarded: true,
    lastSelectedPlaceId: 'current',
    locationPermission: 'granted',
  });

  return {
    storage,
    cache: createMemoryStore(),
    clock: { now: () => Date.now() },
    system: {
      getLocale: () => ({ defaultUnits: 'metric', uses24HourClock: true, timezone: 'UTC' }),
      createUuid: () => 'new-place',
      watchConnectivity: () => () => {},
      watchForeground(listener) {
        listener(true);
        return () => {};
      },
    },
    location: {
      getPermission: vi.fn(async () => ({ permission: 'granted' })),
      getCurrentPosition: vi.fn(async () => CITIES.toronto),
    },
    forecastProvider: {
      fetchForecast: vi.fn(async (place) => createSnapshot({ place, fetchedAt: Date.now() })),
    },
    widgets: {
      theme: WIDGET_THEME,
      sharedCache: createMemoryStore(),
      reloadWidgets: vi.fn(async () => {}),
      filterPlacesOnWidgets: vi.fn(async () => placeIdsOnWidgets),
    },
  };
}

/** What a widget that is set to `placeId` shows now. */
export async function readFrame({ widgets }, placeId) {
  return selectFrame(await readTimeline(widgets.sharedCache, placeId), Date.now(), widgets.theme);
}

export const dumpSharedCache = ({ widgets }) => JSON.stringify([...widgets.sharedCache.items]);
