import { createStore } from 'zustand/vanilla';

/** Work that a switch's first frames can do without waits this long. */
export const ACTIVATION_DELAY_MS = 120;

/** The id of the shown place, as of `ACTIVATION_DELAY_MS` after the last switch. */
export const createActivePlaceStore = () => createStore<string | undefined>(() => undefined);

export type ActivePlaceStore = ReturnType<typeof createActivePlaceStore>;
