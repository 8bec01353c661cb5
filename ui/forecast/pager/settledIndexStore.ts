import { createStore } from 'zustand/vanilla';

/** The index of the shown page, as of `SETTLE_DELAY_MS` after the last switch. */
export const createSettledIndexStore = () => createStore<number | undefined>(() => undefined);

export type SettledIndexStore = ReturnType<typeof createSettledIndexStore>;

export const SETTLE_DELAY_MS = 120;
