import { useStore } from 'zustand';

import type { DisplayOptions } from '@/core/settings';

import { useApp } from './app';

/** The start of the current minute. */
export const useNow = () => useStore(useApp().stores.system, (state) => state.now);

export const useIsOnline = () => useStore(useApp().stores.system, (state) => state.isOnline);

export const useIsForeground = () =>
  useStore(useApp().stores.system, (state) => state.isForeground);

export const useIsMotionReduced = () =>
  useStore(useApp().stores.system, (state) => state.isMotionReduced);

export const useNotice = () => useStore(useApp().stores.notices, (state) => state.notice);

export const useSettings = () => useStore(useApp().stores.settings);

export function useDisplayOptions(): DisplayOptions {
  const { units } = useSettings();
  const uses24HourClock = useStore(useApp().stores.system, (state) => state.uses24HourClock);
  return { units, uses24HourClock };
}
