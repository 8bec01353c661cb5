/** The app's real state layer on fake services, for tests that use Vitest's fake timers. */
import { onTestFinished, vi } from 'vitest';

import { writeSavedPlaces } from '@/core/places/storage';
import { createQueryClient, loadApp } from '@/state/app';
import { WIDGET_THEME } from '@/theme/widgetTheme';

import { CITIES } from './cities';
import { createFakeForecastProvider } from './fakeForecastProvider';
import { fakePlaceSearch } from './fakePlaceSearch';
import { createMemoryStore } from './memoryStore';

/** A value that reports itself to a listener, as the system's watchers do. */
function createObservable(value) {
  let listener;
  return {
    set(nextValue) {
      value = nextValue;
      listener?.(value);
    },
    watch(nextListener) {
      listener = nextListener;
      listener(value);
      return () => (listener = undefined);
    },
  };
}

/** Runs pending promises and zero-delay timers. */
export const flushTasks = () => vi.advanceTimersByTimeAsync(100);

/** A device whose storage survives `launchApp` calls. Each call ends the previous run. */
export async function createDevice({ places = [], permission = 'granted' } = {}) {
  vi.useFakeTimers({ now: Date.parse('2026-05-12T18:00:00Z') });
  const connectivity = createObservable(true);
  const foreground = createObservable(true);
  let uuidCount = 0;
  let stopApp;

  const services = {
    clock: { now: () => Date.now() },
    storage: createMemoryStore(),
    cache: createMemoryStore(),
    placeSearch: fakePlaceSearch,
    forecastProvider: createFakeForecastProvider(),
    system: {
      getLocale: () => ({
        defaultUnits: 'metric',
        uses24HourClock: true,
        timezone: 'America/Toronto',
      }),
      createUuid: () => `uuid-${++uuidCount}`,
      watchConnectivity: connectivity.watch,
      watchForeground: foreground.watch,
      watchReduceMotion: createObservable(false).watch,
    },
    location: {
      getPermission: vi.fn(async () => ({ permission, canRequest: false })),
      requestPermission: vi.fn(async () => ({ permission: 'granted', canRequest: false })),
      getCurrentPosition: vi.fn(async () => CITIES.toronto),
      getLastKnownPosition: vi.fn(async () => undefined),
      openSystemSettings: vi.fn(),
    },
    widgets: {
      theme: WIDGET_THEME,
      sharedCache: createMemoryStore(),
      reloadWidgets: vi.fn(async () => {}),
      filterPlacesOnWidgets: vi.fn(async () => []),
    },
  };
  await writeSavedPlaces(services.storage, { places, unreadableLines: [] });

  async function launchApp() {
    stopApp?.();
    const app = await loadApp(services, createQueryClient());
    stopApp = app.start();
    await flushTasks();
    return {
      ...app,
      actions: app.stores.places.getState().actions,
      getList: () => app.stores.places.getState().list,
      getStarredIds: () => app.stores.places.getState().list.starred.map(({ id }) => id),
      getCurrentPlace: () => app.stores.location.getState().currentPlace,
      getNotice: () => app.stores.notices.getState().notice,
    };
  }

  async function returnToApp() {
    foreground.set(false);
    foreground.set(true);
    await flushTasks();
  }

  /** The ids of the places that were requested since the last call. */
  function takeRequestedIds() {
    const { fetchForecast } = services.forecastProvider;
    const ids = fetchForecast.mock.calls.map(([place]) => place.id);
    fetchForecast.mockClear();
    return ids;
  }

  const closeApp = () => stopApp?.();
  onTestFinished(() => {
    closeApp();
    vi.useRealTimers();
  });
  return {
    ...services,
    connectivity,
    foreground,
    launchApp,
    closeApp,
    returnToApp,
    takeRequestedIds,
  };
}
