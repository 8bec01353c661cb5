import { expect, onTestFinished, test, vi } from 'vitest';

import { HOUR_MS } from '@/core/time';
import { readWidgetChoices } from '@/core/widgets/sharedCache';
import { createQueryClient, loadApp } from '@/state/app';
import { refreshWidgets } from '@/state/widgets/refreshWidgets';

import { CITIES, PLACES } from '../../support/cities';
import { createFakeServices, dumpSharedCache, readFrame } from './fakeServices';

const waitForBatch = () => vi.advanceTimersByTimeAsync(2000);

/** Starts the app and waits for its first batch. Mocks record only later calls. */
async function startApp(placeIdsOnWidgets = []) {
  const services = await createFakeServices(placeIdsOnWidgets);
  const { stores, forecasts, start } = await loadApp(services, createQueryClient());
  onTestFinished(start());
  await waitForBatch();
  vi.clearAllMocks();
  return {
    services,
    forecasts,
    ...stores.places.getState().actions,
    ...stores.location.getState().actions,
    setUnits: stores.settings.getState().setUnits,
    setForeground: (isForeground) => stores.system.setState({ isForeground }),
    writeSpy: vi.spyOn(services.widgets.sharedCache, 'setItem'),
  };
}

const readTemperature = async (services, placeId) =>
  (await readFrame(services, placeId)).weather?.temperature;

test('a change of units reaches the widgets without a request', async () => {
  const { services, setUnits } = await startApp();
  setUnits('imperial');
  await waitForBatch();
  expect(await readTemperature(services, 'paris')).toBe('68°');
  expect(services.forecastProvider.fetchForecast).not.toHaveBeenCalled();
});

test('quick changes make one batch with one reload', async () => {
  const { services, setUnits, writeSpy } = await startApp();
  for (const units of ['imperial', 'metric', 'imperial']) {
    setUnits(units);
    await vi.advanceTimersByTimeAsync(100);
  }
  expect(writeSpy).not.toHaveBeenCalled();
  await waitForBatch();
  expect(writeSpy).toHaveBeenCalledTimes(3);
  expect(services.widgets.reloadWidgets).toHaveBeenCalledOnce();
});

test('selecting a place causes no widget work', async () => {
  const { services, selectPlace, writeSpy } = await startApp();
  selectPlace('paris');
  await waitForBatch();
  expect(writeSpy).not.toHaveBeenCalled();
  expect(services.widgets.reloadWidgets).not.toHaveBeenCalled();
  expect(services.widgets.filterPlacesOnWidgets).not.toHaveBeenCalled();
});

test('a refresh rewrites only its own place', async () => {
  const { forecasts, writeSpy } = await startApp();
  await forecasts.refreshPlace(PLACES.tokyo, 'always');
  await waitForBatch();
  expect(writeSpy.mock.calls.map(([key]) => key)).toEqual(['widgets.v1.timeline.tokyo']);
});

test('going to the background publishes without waiting for a timer', async () => {
  const { services, setUnits, setForeground } = await startApp();
  const reload = new Promise((resolve) =>
    services.widgets.reloadWidgets.mockImplementation(resolve),
  );
  setUnits('imperial');
  setForeground(false);
  await reload;
  expect(await readTemperature(services, 'tokyo')).toBe('68°');
});

test('a response that arrives in the background is published at once', async () => {
  const { forecasts, setForeground, writeSpy } = await startApp();
  setForeground(false);
  await waitForBatch();
  await forecasts.refreshPlace(PLACES.tokyo, 'always');
  await vi.advanceTimersByTimeAsync(0);
  expect(writeSpy).toHaveBeenCalledOnce();
});

test('an app that starts in the background publishes nothing', async () => {
  const services = await createFakeServices();
  services.system.watchForeground = () => () => {};
  const { start } = await loadApp(services, createQueryClient());
  onTestFinished(start());
  await waitForBatch();
  expect(services.widgets.sharedCache.items.size).toBe(0);
});

test('a temporary place is not offered', async () => {
  const { services, openCity } = await startApp();
  openCity(CITIES.lima);
  await waitForBatch();
  const choices = await readWidgetChoices(services.widgets.sharedCache);
  expect(choices.map(({ name }) => name)).toEqual(['Current location', 'Paris', 'Tokyo']);
});

test('the widget of a deleted place shows and opens the current location', async () => {
  const { services, removePlace } = await startApp();
  removePlace('paris');
  await waitForBatch();
  const frame = await readFrame(services, 'paris');
  expect(frame).toMatchObject({ placeName: 'Toronto', url: 'rainvane://place/current' });
  expect(dumpSharedCache(services)).not.toContain('Paris');
});

test('Undo returns a widget to its place', async () => {
  const { services, removePlace, undoRemoval } = await startApp();
  removePlace('paris');
  await waitForBatch();
  undoRemoval();
  await waitForBatch();
  expect(await readFrame(services, 'paris')).toMatchObject({
    placeName: 'Paris',
    weather: { temperature: '20°' },
  });
});

test('withdrawing the permission removes the location from the shared cache', async () => {
  const { services, refreshLocation } = await startApp();
  services.location.getPermission.mockResolvedValue({ permission: 'denied' });
  await refreshLocation();
  await waitForBatch();
  expect((await readFrame(services, 'current')).message).toBe('Open Rainvane to enable location');
  expect(dumpSharedCache(services)).not.toContain('Toronto');
});

test('a failed write affects no other place and is retried in the next batch', async () => {
  const { services, setUnits, setForeground, writeSpy } = await startApp();
  writeSpy.mockRejectedValueOnce(new Error('Disk full'));
  setUnits('imperial');
  await waitForBatch();
  expect(await readTemperature(services, 'current')).toBe('20°');
  expect(await readTemperature(services, 'paris')).toBe('68°');
  setForeground(false);
  await waitForBatch();
  expect(await readTemperature(services, 'current')).toBe('68°');
});

test.each([
  ['added', [], ['tokyo'], true],
  ['removed', ['tokyo'], [], false],
])('a place whose widget was %s changes its visibility', async (_, oldIds, newIds, isVisible) => {
  const { services, forecasts, setForeground } = await startApp(oldIds);
  setForeground(false);
  services.widgets.filterPlacesOnWidgets.mockResolvedValue(newIds);
  setForeground(true);
  await waitForBatch();
  await forecasts.refreshPlace(PLACES.tokyo, 'always');
  expect(services.forecastProvider.fetchForecast).toHaveBeenLastCalledWith(PLACES.tokyo, {
    isVisible,
  });
});

test("resuming offline keeps the background task's newer forecast", async () => {
  const { services, setForeground } = await startApp(['paris']);
  setForeground(false);
  await vi.advanceTimersByTimeAsync(5 * HOUR_MS);
  await refreshWidgets(services);
  services.forecastProvider.fetchForecast.mockRejectedValue(new Error('Offline'));
  setForeground(true);
  await vi.advanceTimersByTimeAsync(HOUR_MS + 2000);
  expect((await readFrame(services, 'paris')).weather.age).toBe('1 hour ago');
});
