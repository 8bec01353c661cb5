import { describe, expect, it, vi } from 'vitest';

import { MINUTE_MS } from '@/core/time';

import { CITIES, PLACES } from '../../support/cities';
import { createDevice, flushTasks } from '../../support/testApp';

const PLACES_KEY = 'rainvane.places.v1';
const OTHER_STORAGE_KEYS = ['rainvane.settings.v1', 'rainvane.current-place.v1'];
const STARRED_IDS = ['buffalo', 'paris', 'tokyo'];

const CORRUPTIONS = {
  missing: () => null,
  truncated: (value) => value.slice(0, -20),
  'of the wrong shape': () => '[1, {"units": 7}]',
  'from a newer version': (value) => JSON.stringify({ version: 2, value }),
};

/** A device on which the app has run once and is now closed. */
async function createUsedDevice() {
  const device = await createDevice({ places: STARRED_IDS.map((id) => PLACES[id]) });
  await device.launchApp();
  device.closeApp();
  return device;
}

const corruptItem = ({ items }, key, corruptValue) => items.set(key, corruptValue(items.get(key)));

describe.each(Object.entries(CORRUPTIONS))('a value that is %s', (_, corruptValue) => {
  it.each(OTHER_STORAGE_KEYS)('under %s costs no place', async (key) => {
    const device = await createUsedDevice();
    corruptItem(device.storage, key, corruptValue);
    const app = await device.launchApp();
    expect(app.getStarredIds()).toEqual(STARRED_IDS);
    expect(app.getCurrentPlace().name).toBe('Toronto');
  });

  it('in a cache file costs one request', async () => {
    const device = await createUsedDevice();
    corruptItem(device.cache, 'snapshot.v1.paris', corruptValue);
    device.takeRequestedIds();
    await device.launchApp();
    expect(device.takeRequestedIds()).toEqual(['paris']);
  });

  it('under the places key keeps its unreadable text through the next save', async () => {
    const device = await createUsedDevice();
    corruptItem(device.storage, PLACES_KEY, corruptValue);
    const storedLines = (await device.storage.getItem(PLACES_KEY))?.split('\n') ?? [];
    (await device.launchApp()).actions.starCity(CITIES.lima);
    const savedLines = (await device.storage.getItem(PLACES_KEY)).split('\n');
    expect(savedLines).toHaveLength(storedLines.length + 1);
    expect(savedLines).toEqual(expect.arrayContaining(storedLines.slice(-1)));
  });
});

it('opens every complete place of a truncated list', async () => {
  const device = await createUsedDevice();
  corruptItem(device.storage, PLACES_KEY, CORRUPTIONS.truncated);
  expect((await device.launchApp()).getStarredIds()).toEqual(['buffalo', 'paris']);
});

it('keeps the fields that a newer version added to a place', async () => {
  const device = await createDevice({ places: [{ ...PLACES.paris, nickname: 'Home' }] });
  (await device.launchApp()).actions.starCity(CITIES.lima);
  expect(await device.storage.getItem(PLACES_KEY)).toContain('"nickname":"Home"');
});

describe('a failed read', () => {
  it.each([PLACES_KEY, ...OTHER_STORAGE_KEYS])(
    'of %s fails the launch and writes nothing',
    async (failingKey) => {
      const { storage, launchApp } = await createUsedDevice();
      const setItem = vi.spyOn(storage, 'setItem');
      vi.spyOn(storage, 'getItem').mockImplementation(async (key) => {
        if (key === failingKey) throw new Error('I/O error');
        return storage.items.get(key);
      });
      await expect(launchApp()).rejects.toThrow('I/O error');
      expect(setItem).not.toHaveBeenCalled();
    },
  );

  it('of the cache leads to a fetch', async () => {
    const device = await createUsedDevice();
    vi.spyOn(device.cache, 'getItem').mockRejectedValue(new Error('I/O error'));
    const app = await device.launchApp();
    expect(app.forecasts.getSnapshot(PLACES.paris)).toBeDefined();
  });
});

describe('a full disk', () => {
  it('does not cost the forecast', async () => {
    const device = await createDevice();
    vi.spyOn(device.cache, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    const app = await device.launchApp();
    expect(app.forecasts.getSnapshot(app.getCurrentPlace())).toBeDefined();
  });

  it('is reported, and the change is saved once there is space', async () => {
    const device = await createUsedDevice();
    const app = await device.launchApp();
    vi.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    app.actions.starCity(CITIES.lima);
    await flushTasks();
    expect(app.getNotice()).toBe("Couldn't save. Free up some storage.");
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect((await device.launchApp()).getStarredIds()).toHaveLength(4);
  });
});
