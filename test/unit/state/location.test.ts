import { describe, expect, it, vi } from 'vitest';

import { SourceError } from '@/core/errors';

import { CITIES } from '../../support/cities';
import { createDevice } from '../../support/testApp';

const VANCOUVER_FIX = { lat: 49.28312, lon: -123.12098 };

async function launchThenMoveTo(position, prepareDevice = undefined) {
  const device = await createDevice();
  const app = await device.launchApp();
  device.takeRequestedIds();
  prepareDevice?.(device);
  device.location.getCurrentPosition.mockResolvedValue(position);
  await device.returnToApp();
  return { device, app };
}

describe('a new fix with a fresh snapshot of Toronto', () => {
  const goOffline = ({ forecastProvider }) =>
    forecastProvider.fetchForecast.mockRejectedValue(new SourceError('offline', 'Network Error'));

  it('is rounded to 3 decimals and named', async () => {
    const { app } = await launchThenMoveTo(VANCOUVER_FIX);
    expect(app.getCurrentPlace()).toMatchObject({
      name: 'Vancouver',
      timezone: 'America/Vancouver',
      lat: 49.283,
      lon: -123.121,
    });
  });

  it('is fetched when it is in another city', async () => {
    const { device } = await launchThenMoveTo(VANCOUVER_FIX);
    expect(device.takeRequestedIds()).toEqual(['current']);
  });

  it('is not fetched when it is 200 m away', async () => {
    const { device } = await launchThenMoveTo({
      ...CITIES.toronto,
      lat: CITIES.toronto.lat + 0.0018,
    });
    expect(device.takeRequestedIds()).toEqual([]);
  });

  it("never gets Toronto's snapshot while offline", async () => {
    const { app } = await launchThenMoveTo(VANCOUVER_FIX, goOffline);
    expect(app.forecasts.getSnapshot(app.getCurrentPlace())).toBeUndefined();
  });

  it("never gets Toronto's snapshot after an offline restart", async () => {
    const { device } = await launchThenMoveTo(VANCOUVER_FIX, goOffline);
    const app = await device.launchApp();
    expect(app.forecasts.getSnapshot(app.getCurrentPlace())).toBeUndefined();
  });
});

describe('without a new fix', () => {
  it('uses the last known fix after 10 s', async () => {
    const device = await createDevice();
    device.location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
    device.location.getLastKnownPosition.mockResolvedValue(VANCOUVER_FIX);
    const app = await device.launchApp();
    await vi.advanceTimersByTimeAsync(9000);
    expect(app.getCurrentPlace()).toBeUndefined();
    await vi.advanceTimersByTimeAsync(1000);
    expect(app.getCurrentPlace().name).toBe('Vancouver');
  });

  it('reports a failure when no fix is known', async () => {
    const device = await createDevice();
    device.location.getCurrentPosition.mockRejectedValue(new Error('Location services are off'));
    const app = await device.launchApp();
    expect(app.stores.location.getState()).toMatchObject({
      hasFailed: true,
      permission: 'granted',
    });
  });

  it('keeps the place of the previous run', async () => {
    const device = await createDevice();
    await device.launchApp();
    device.location.getCurrentPosition.mockRejectedValue(new Error('Location services are off'));
    expect((await device.launchApp()).getCurrentPlace().name).toBe('Toronto');
  });
});

describe('the permission', () => {
  it('takes the stored position and its snapshot with it when revoked', async () => {
    const device = await createDevice();
    await device.launchApp();
    device.location.getPermission.mockResolvedValue({ permission: 'denied', canRequest: false });
    await device.returnToApp();
    expect(await device.storage.getAllKeys()).not.toContain('rainvane.current-place.v1');
    expect(await device.cache.getAllKeys()).not.toContain('snapshot.v1.current');
  });

  it('is requested again while the system allows it', async () => {
    const device = await createDevice();
    device.location.getPermission.mockResolvedValue({ permission: 'denied', canRequest: true });
    const { stores } = await device.launchApp();
    await stores.location.getState().actions.enableLocation();
    expect(stores.location.getState().permission).toBe('granted');
  });

  it('leads to system settings once it cannot be requested', async () => {
    const device = await createDevice({ permission: 'denied' });
    const { stores } = await device.launchApp();
    await stores.location.getState().actions.enableLocation();
    expect(device.location.openSystemSettings).toHaveBeenCalledOnce();
  });
});
