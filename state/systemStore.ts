/** Mirrors the clock and the system's state, so that everything reads one value. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/core/system';
import { floorTime, MINUTE_MS, type Timestamp } from '@/core/time';

import type { Services } from './services';

interface SystemState {
  /** The start of the current minute. It does not advance in the background. */
  now: Timestamp;
  uses24HourClock: boolean;
  isOnline: boolean;
  isForeground: boolean;
  isMotionReduced: boolean;
}

function readClock({ clock, system }: Services) {
  return {
    now: floorTime(clock.now(), MINUTE_MS),
    uses24HourClock: system.getLocale().uses24HourClock,
  };
}

export function createSystemStore(services: Services) {
  return createStore<SystemState>(() => ({
    ...readClock(services),
    isOnline: true,
    isForeground: false,
    isMotionReduced: true,
  }));
}

export type SystemStore = ReturnType<typeof createSystemStore>;

export function watchSystem(services: Services, store: SystemStore): Unsubscribe {
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick() {
    const delayMs = MINUTE_MS - (services.clock.now() % MINUTE_MS);
    tickTimer = setTimeout(() => {
      scheduleTick();
      store.setState(readClock(services));
    }, delayMs);
  }

  const stopConnectivity = services.system.watchConnectivity((isOnline) => {
    onlineManager.setOnline(isOnline);
    store.setState({ isOnline });
  });

  const stopForeground = services.system.watchForeground((isForeground) => {
    clearTimeout(tickTimer);
    if (isForeground) scheduleTick();
    focusManager.setFocused(isForeground);
    store.setState({ ...readClock(services), isForeground });
  });

  const stopReduceMotion = services.system.watchReduceMotion((isMotionReduced) =>
    store.setState({ isMotionReduced }),
  );

  return () => {
    clearTimeout(tickTimer);
    stopConnectivity();
    stopForeground();
    stopReduceMotion();
  };
}
