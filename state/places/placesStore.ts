import { debounce } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import {
  findSavedPlace,
  MAX_STARRED_PLACES,
  movePlace,
  openPlace,
  removePlace,
  restorePlace,
  selectPlace,
  starPlace,
  type PlaceList,
  type Removal,
  type StarResult,
} from '@/core/places/list';
import type { City, SavedPlace } from '@/core/places/types';
import { SECOND_MS } from '@/core/time';

import type { NoticeStore } from '../noticeStore';
import type { Services } from '../services';

const UNDO_TIMEOUT_MS = 8 * SECOND_MS;

interface PlacesState {
  list: PlaceList;
  /** The undo stack, newest last. It is cleared `UNDO_TIMEOUT_MS` after its last change. */
  removals: Removal[];
  actions: PlaceActions;
}

interface PlaceActions {
  selectPlace(id: string): void;
  openCity(city: City): void;
  starCity(city: City): void;
  movePlace(fromIndex: number, toIndex: number): void;
  removePlace(id: string): void;
  undoRemoval(): void;
}

export function createPlacesStore(services: Services, notices: NoticeStore, initial: PlaceList) {
  return createStore<PlacesState>((set, get) => {
    const scheduleUndoTimeout = debounce(() => set({ removals: [] }), UNDO_TIMEOUT_MS);

    /** Reuses the place that is already open for `city`, which keeps its id and its forecast. */
    function resolvePlace(city: City): SavedPlace {
      return (
        findSavedPlace(get().list, city) ?? {
          ...city,
          id: services.system.createUuid(),
          isStarred: false,
          createdAt: new Date(services.clock.now()).toISOString(),
        }
      );
    }

    function reportLimit({ outcome }: StarResult) {
      if (outcome !== 'limit') return;
      notices.getState().showNotice(`Limit of ${MAX_STARRED_PLACES} places`);
    }

    const actions: PlaceActions = {
      selectPlace: (id) => set({ list: selectPlace(get().list, id) }),
      openCity: (city) => set({ list: openPlace(get().list, resolvePlace(city)) }),
      movePlace: (fromIndex, toIndex) => set({ list: movePlace(get().list, fromIndex, toIndex) }),

      starCity(city) {
        const result = starPlace(get().list, resolvePlace(city));
        set({ list: result.list });
        reportLimit(result);
      },

      removePlace(id) {
        const { list, removal } = removePlace(get().list, id);
        if (!removal) return;
        notices.getState().clearNotice();
        set({ list, removals: [...get().removals, removal] });
        scheduleUndoTimeout();
      },

      undoRemoval() {
        const removal = get().removals.at(-1);
        if (!removal) return;
        const result = restorePlace(get().list, removal);
        set({ list: result.list, removals: get().removals.slice(0, -1) });
        reportLimit(result);
        scheduleUndoTimeout();
      },
    };

    return { list: initial, removals: [], actions };
  });
}

export type PlacesStore = ReturnType<typeof createPlacesStore>;
