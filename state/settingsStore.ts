import { createStore } from 'zustand/vanilla';

import type { Settings } from '@/core/settings';
import type { Units } from '@/core/units';

interface SettingsState {
  units: Units;
  isOnboarded: boolean;
  setUnits(units: Units): void;
  completeOnboarding(): void;
}

export function createSettingsStore(initial: Pick<Settings, 'units' | 'isOnboarded'>) {
  return createStore<SettingsState>((set) => ({
    ...initial,
    setUnits: (units) => set({ units }),
    completeOnboarding: () => set({ isOnboarded: true }),
  }));
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
