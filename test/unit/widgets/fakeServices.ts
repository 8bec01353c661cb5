import { vi } from 'vitest';

import { writeCurrentPlace } from '@/core/places/storage';
import { writeSettings } from '@/core/settings';
import { selectFrame } from '@/core/widgets/frame';
import { readTimeline } from '@/core/widgets/sharedCache';

import { CITIES, PLACES } from '../../support/cities';
import { createDevice } from '../../support/testApp';
import { createSnapshot, FETCH_TIME } from './fixtures';

/** A phone in Toronto with Paris and Tokyo starred, under fake timers. Call inside a test. */
export async function createFakeServices(placeIdsOnWidgets = []) {
  const device = await createDevice({ places: [PLACES.paris, PLACES.tokyo] });
  vi.setSystemTime(FETCH_TIME);
  device.forecastProvider.fetchForecast.mockImplementation(async (place) =>
    createSnapshot({ place, fetchedAt: Date.now() }),
  );
  device.widgets.filterPlacesOnWidgets.mockResolvedValue(placeIdsOnWidgets);
  await writeCurrentPlace(device.storage, { ...CITIES.toronto, id: 'current' });
  await writeSettings(device.storage, {
    units: 'metric',
    isOnboarded: true,
    lastSelectedPlaceId: 'current',
    locationPermission: 'granted',
  });
  return device;
}

/** What a widget that is set to `placeId` shows now. */
export async function readFrame({ widgets }, placeId) {
  return selectFrame(await readTimeline(widgets.sharedCache, placeId), Date.now(), widgets.theme);
}

export const dumpSharedCache = ({ widgets }) => JSON.stringify([...widgets.sharedCache.items]);
