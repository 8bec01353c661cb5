import { delay } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { SourceError } from '@/core/errors';
import { DAY_MS, MINUTE_MS } from '@/core/time';

import { PLACES, TWENTY_PLACES } from '../../support/cities';
import { CONDITIONS, createSnapshot } from '../../support/snapshots';
import { createDevice, flushTasks } from '../../support/testApp';

const ALL_IDS = ['current', 'paris', 'tokyo'];

/** The app after its first refresh, with no request on record. */
async function launchWarmApp() {
  const device = await createDevice({ places: [PLACES.paris, PLACES.tokyo] });
  const app = await device.launchApp();
  device.takeRequestedIds();
  return { device, app };
}

async function stayInBackground(device, minuteCount) {
  device.foreground.set(false);
  await vi.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
}

describe('freshness', () => {
  it('fetches nothing on a switch to a fresh place', async () => {
    const { device, app } = await launchWarmApp();
    app.actions.selectPlace('tokyo');
    await flushTasks();
    expect(device.takeRequestedIds()).toEqual([]);
  });

  it('fetches nothing on a restart after 14 minutes', async () => {
    const { device } = await launchWarmApp();
    await stayInBackground(device, 14);
    device.foreground.set(true);
    await device.launchApp();
    expect(device.takeRequestedIds()).toEqual([]);
  });

  it('fetches every place on a return after 15 minutes, the shown one first', async () => {
    const { device, app } = await launchWarmApp();
    app.actions.selectPlace('tokyo');
    await stayInBackground(device, 15);
    await device.returnToApp();
    expect(device.takeRequestedIds()).toEqual(['tokyo', 'current', 'paris']);
  });

  it.each([-DAY_MS, DAY_MS])(
    'fetches every place after the clock jumps by %d ms',
    async (jumpMs) => {
      const { device } = await launchWarmApp();
      vi.setSystemTime(Date.now() + jumpMs);
      await vi.advanceTimersByTimeAsync(MINUTE_MS);
      expect(device.takeRequestedIds()).toEqual(ALL_IDS);
    },
  );

  it('completes a partial snapshot when its place is shown, even during its request', async () => {
    const device = await createDevice({ places: [PLACES.halifax] });
    device.forecastProvider.fetchForecast.mockImplementation(async (place, { isVisible }) => {
      await delay(1000);
      return createSnapshot(place, Date.now(), { isPartial: !isVisible });
    });
    const app = await device.launchApp();
    app.actions.selectPlace('halifax');
    await vi.advanceTimersByTimeAsync(3000);
    expect(app.forecasts.getSnapshot(PLACES.halifax).isPartial).toBe(false);
  });
});

describe('polling for alerts', () => {
  it('fetches every place once each 5 minutes while the app is open', async () => {
    const { device } = await launchWarmApp();
    await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(device.takeRequestedIds()).toEqual([...ALL_IDS, ...ALL_IDS]);
  });

  it('fetches nothing while the app is hidden', async () => {
    const { device } = await launchWarmApp();
    await stayInBackground(device, 60);
    expect(device.takeRequestedIds()).toEqual([]);
  });

  it('does not retry a failing source between polls', async () => {
    const device = await createDevice();
    device.forecastProvider.fetchForecast.mockRejectedValue(new SourceError('refused', 'HTTP 500'));
    await device.launchApp();
    await vi.advanceTimersByTimeAsync(4 * MINUTE_MS);
    expect(device.takeRequestedIds()).toEqual(['current']);
  });
});

describe('connectivity', () => {
  it('retries a failed place on reconnection', async () => {
    const device = await createDevice();
    device.connectivity.set(false);
    device.forecastProvider.fetchForecast.mockRejectedValueOnce(
      new SourceError('offline', 'Network Error'),
    );
    const app = await device.launchApp();
    device.connectivity.set(true);
    await flushTasks();
    expect(app.forecasts.getSnapshot(app.getCurrentPlace())).toBeDefined();
  });

  it('fetches nothing fresh while the connection flaps', async () => {
    const { device } = await launchWarmApp();
    for (let changeCount = 0; changeCount < 50; changeCount++) {
      device.connectivity.set(changeCount % 2 === 1);
      await flushTasks();
    }
    expect(device.takeRequestedIds()).toEqual([]);
  });
});

describe('21 places', () => {
  it('have at most 4 requests in flight', async () => {
    const device = await createDevice({ places: TWENTY_PLACES });
    device.forecastProvider.fetchForecast.mockReturnValue(new Promise(() => {}));
    await device.launchApp();
    expect(device.takeRequestedIds()).toHaveLength(4);
  });

  it('keep their own weather through 500 switches with responses out of order', async () => {
    const randomIndexes = fc.sample(fc.nat(19), { seed: 7, numRuns: 500 });
    const device = await createDevice({ places: TWENTY_PLACES });
    let delayMs = 4000;
    device.forecastProvider.fetchForecast.mockImplementation(async (place) => {
      await delay((delayMs -= 150));
      return createSnapshot(place, Date.now(), {
        current: { ...CONDITIONS, temperatureC: place.lat },
      });
    });
    const app = await device.launchApp();

    for (const index of randomIndexes) {
      app.actions.selectPlace(TWENTY_PLACES[index].id);
      await vi.advanceTimersByTimeAsync(20);
    }

    const temperatures = TWENTY_PLACES.map(
      (place) => app.forecasts.getSnapshot(place).current.temperatureC,
    );
    expect(temperatures).toEqual(TWENTY_PLACES.map(({ lat }) => lat));
    expect(device.takeRequestedIds()).toHaveLength(21);
  });
});

it("keeps an alert's downloaded text across a restart", async () => {
  const { device, app } = await launchWarmApp();
  const [alert] = app.forecasts.getSnapshot(PLACES.paris).alerts;
  await app.forecasts.loadAlertDescription(PLACES.paris, alert);
  const { forecasts } = await device.launchApp();
  expect(forecasts.getSnapshot(PLACES.paris).alerts[0].description).toBe('Take shelter indoors.');
});
