import { expect, test, vi } from 'vitest';

import { writeSnapshot } from '@/core/forecast/snapshotCache';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { refreshWidgets } from '@/state/widgets/refreshWidgets';

import { PLACES } from '../../support/cities';
import { createFakeServices, dumpSharedCache, readFrame } from './fakeServices';
import { createSnapshot, FETCH_TIME } from './fixtures';

async function refreshThenDisconnect(services) {
  await refreshWidgets(services);
  services.forecastProvider.fetchForecast.mockRejectedValue(new Error('Offline'));
}

test('fetches only the stale places that widgets show', async () => {
  const services = await createFakeServices(['paris', 'tokyo']);
  await writeSnapshot(services.cache, createSnapshot({ place: PLACES.paris }));
  await writeSnapshot(
    services.cache,
    createSnapshot({ place: PLACES.tokyo, fetchedAt: FETCH_TIME - HOUR_MS }),
  );
  await refreshWidgets(services);
  expect(services.forecastProvider.fetchForecast.mock.calls).toMatchObject([
    [{ id: 'tokyo' }, { isVisible: true }],
  ]);
});

test('refreshes the current location at its stored position', async () => {
  const services = await createFakeServices(['current']);
  await refreshWidgets(services);
  expect(await readFrame(services, 'current')).toMatchObject({
    placeName: 'Toronto',
    weather: { temperature: '20°' },
  });
  expect(services.location.getCurrentPosition).not.toHaveBeenCalled();
});

test('reloads the widgets once', async () => {
  const services = await createFakeServices(['paris', 'tokyo']);
  await refreshWidgets(services);
  expect(services.widgets.reloadWidgets).toHaveBeenCalledOnce();
});

test('extends the timeline from the cached snapshot while offline', async () => {
  const services = await createFakeServices(['paris']);
  await refreshThenDisconnect(services);
  vi.setSystemTime(FETCH_TIME + 2 * DAY_MS);
  await refreshWidgets(services);
  expect((await readFrame(services, 'paris')).weather.age).toBe('2 days ago');
});

test('keeps the timeline if the snapshot cache was emptied while offline', async () => {
  const services = await createFakeServices(['paris']);
  await refreshThenDisconnect(services);
  services.cache.items.clear();
  await refreshWidgets(services);
  expect((await readFrame(services, 'paris')).weather.temperature).toBe('20°');
});

test('neither sends nor shares the position once the permission is withdrawn', async () => {
  const services = await createFakeServices(['current']);
  await refreshWidgets(services);
  services.forecastProvider.fetchForecast.mockClear();
  services.location.getPermission.mockResolvedValue({ permission: 'denied' });
  vi.setSystemTime(FETCH_TIME + HOUR_MS);
  await refreshWidgets(services);
  expect(services.forecastProvider.fetchForecast).not.toHaveBeenCalled();
  expect(dumpSharedCache(services)).not.toContain('Toronto');
});
