import type { Page } from '@playwright/test';

import { writeCurrentPlace, writeSavedPlaces } from '@/core/places/storage';
import { writeSettings } from '@/core/settings';
import { SAMPLE_POSITION } from '@/dev/scenario';

import { createMemoryStore } from '../../support/memoryStore';

/** Tuesday 14:05 in Toronto, where the test device is. */
export const START_TIME = Date.parse('2026-05-12T18:05:00Z');

const SAMPLE_CITY = {
  ...SAMPLE_POSITION,
  name: 'Chicago',
  region: 'Illinois',
  country: 'United States',
  countryCode: 'US',
  timezone: 'America/Chicago',
};

/** Writes `entries` before the first load only, so that a reload is a real restart. */
export async function seedStorage(page: Page, entries: Record<string, string>) {
  await page.addInitScript((items) => {
    if (location.protocol !== 'http:' || sessionStorage.isSeeded) return;
    sessionStorage.isSeeded = 'true';
    Object.assign(localStorage, items);
  }, entries);
}

/** Playwright's clock also replaces event timestamps, which gestures need for their velocity. */
async function installClock(page: Page, time) {
  await page.context().addInitScript(() => {
    window.timeStampDescriptor = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
  });
  await page.clock.install({ time });
  await page.context().addInitScript(() => {
    Object.defineProperty(Event.prototype, 'timeStamp', window.timeStampDescriptor);
  });
}

/** `preview` overrides the state in dev/previewStore.ts. */
const formatPreviewEntry = (preview) => ({
  preview: JSON.stringify({ version: 0, state: preview }),
});

/** The storage of a user who is past the first launch. */
export async function createStorageEntries({
  places = [],
  selectedId = 'current',
  units = 'metric',
  preview = {},
} = {}) {
  const storage = createMemoryStore();
  await writeSavedPlaces(storage, { places, unreadableLines: [] });
  if (!preview.position && !preview.locationMode) {
    await writeCurrentPlace(storage, { ...SAMPLE_CITY, id: 'current', city: SAMPLE_CITY });
  }
  await writeSettings(storage, {
    units,
    isOnboarded: true,
    lastSelectedPlaceId: selectedId,
    locationPermission: preview.locationMode === 'denied' ? 'denied' : 'granted',
  });
  return {
    ...Object.fromEntries(storage.items),
    ...formatPreviewEntry({ wasPermissionRequested: true, ...preview }),
  };
}

/** Opens the app past its first launch, with a running clock that starts at `time`. */
export async function launchApp(page: Page, { time = START_TIME, path = '/', ...state } = {}) {
  await installClock(page, time);
  await seedStorage(page, await createStorageEntries(state));
  await page.goto(path);
}

export async function launchFreshInstall(page: Page, { preview = {}, path = '/' } = {}) {
  await installClock(page, START_TIME);
  await seedStorage(page, formatPreviewEntry(preview));
  await page.goto(path);
}

/** Restarts the app, after changing what the preview simulates. */
export async function restartApp(page: Page, previewChanges = {}) {
  await page.evaluate((changes) => {
    const stored = JSON.parse(localStorage.preview);
    localStorage.preview = JSON.stringify({ ...stored, state: { ...stored.state, ...changes } });
  }, previewChanges);
  await page.goto('/');
}

export async function setForeground(page: Page, isForeground: boolean) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}
