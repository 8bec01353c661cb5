import { describe, expect, it, vi } from 'vitest';

import { CITIES, PLACES, TWENTY_PLACES } from '../../support/cities';
import { createDevice, flushTasks } from '../../support/testApp';

const THREE_PLACES = [PLACES.buffalo, PLACES.paris, PLACES.tokyo];

async function launchWith(places) {
  const device = await createDevice({ places });
  return { device, app: await device.launchApp() };
}

describe('starring', () => {
  it('treats positions within 0.01° as one place', async () => {
    const { app } = await launchWith([{ ...PLACES.winnipeg, lat: 49.895, lon: -97.138 }]);
    app.actions.starCity({ ...CITIES.winnipeg, lat: 49.899, lon: -97.14 });
    expect(app.getStarredIds()).toEqual(['winnipeg']);
    app.actions.starCity({ ...CITIES.winnipeg, lat: 49.915, lon: -97.138 });
    expect(app.getStarredIds()).toHaveLength(2);
  });

  it('refuses a 21st place', async () => {
    const { app } = await launchWith(TWENTY_PLACES);
    app.actions.starCity({ ...CITIES.paris, lat: 0 });
    expect(app.getStarredIds()).toHaveLength(20);
    expect(app.getNotice()).toBe('Limit of 20 places');
  });

  it('keeps the forecast of an opened search result when it is starred', async () => {
    const { app, device } = await launchWith([]);
    const [{ city }] = await device.placeSearch.searchCities('Winn');
    app.actions.openCity(city);
    await flushTasks();
    device.takeRequestedIds();
    app.actions.starCity(city);
    await flushTasks();
    expect(app.getStarredIds()).toEqual([app.getList().selectedId]);
    expect(device.takeRequestedIds()).toEqual([]);
  });

  it('discards an unstarred search result on a switch to another place', async () => {
    const { app } = await launchWith(THREE_PLACES);
    app.actions.openCity(CITIES.winnipeg);
    app.actions.selectPlace('paris');
    expect(app.getList().temporary).toBeUndefined();
  });

  it('selects the starred place when its search result is opened', async () => {
    const { app } = await launchWith(THREE_PLACES);
    app.actions.openCity(CITIES.paris);
    expect(app.getList()).toMatchObject({ selectedId: 'paris', temporary: undefined });
  });
});

describe('deleting', () => {
  it.each([
    ['paris', 'tokyo'],
    ['tokyo', 'current'],
  ])('moves on from the shown place %s to %s', async (deletedId, expectedId) => {
    const { app } = await launchWith(THREE_PLACES);
    app.actions.selectPlace(deletedId);
    app.actions.removePlace(deletedId);
    expect(app.getList().selectedId).toBe(expectedId);
  });

  it('keeps the cache file until Undo has lapsed', async () => {
    const { app, device } = await launchWith(THREE_PLACES);
    app.actions.removePlace('paris');
    await flushTasks();
    expect(await device.cache.getAllKeys()).toContain('snapshot.v1.paris');
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await device.cache.getAllKeys()).not.toContain('snapshot.v1.paris');
  });
});

describe('Undo', () => {
  it('restores the same ids in the same order after several deletes', async () => {
    const { app } = await launchWith(THREE_PLACES);
    const deletedIds = ['paris', 'buffalo', 'tokyo'];
    deletedIds.forEach(app.actions.removePlace);
    deletedIds.forEach(app.actions.undoRemoval);
    expect(app.getStarredIds()).toEqual(['buffalo', 'paris', 'tokyo']);
  });

  it('does not exceed the limit when another place was starred meanwhile', async () => {
    const { app } = await launchWith(TWENTY_PLACES);
    app.actions.removePlace('paris');
    app.actions.starCity({ ...CITIES.paris, lat: 0 });
    app.actions.undoRemoval();
    expect(app.getStarredIds()).toHaveLength(20);
    expect(app.getNotice()).toBe('Limit of 20 places');
  });
});

describe('a restart', () => {
  it('keeps the order after delete, Undo and move', async () => {
    const { app, device } = await launchWith(THREE_PLACES);
    app.actions.removePlace('paris');
    app.actions.undoRemoval();
    app.actions.movePlace(2, 0);
    expect((await device.launchApp()).getStarredIds()).toEqual(['tokyo', 'buffalo', 'paris']);
  });

  it('keeps the selection', async () => {
    const { app, device } = await launchWith(THREE_PLACES);
    app.actions.selectPlace('tokyo');
    expect((await device.launchApp()).getList().selectedId).toBe('tokyo');
  });
});
