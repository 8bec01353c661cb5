/** Stands in for the Home Screen: the gallery is its only widget. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { resolveChoiceId } from '@/core/widgets/choices';
import type { WidgetService } from '@/core/widgets/types';
import { WIDGET_THEME } from '@/theme/widgetTheme';

interface GalleryState {
  /** `null` until a place is picked in the gallery. */
  chosenId: string | null;
  reloadCount: number;
}

export const useGalleryStore = create<GalleryState>(() => ({ chosenId: null, reloadCount: 0 }));

export const browserWidgets: WidgetService = {
  theme: WIDGET_THEME,
  sharedCache: AsyncStorage,

  async reloadWidgets() {
    useGalleryStore.setState(({ reloadCount }) => ({ reloadCount: reloadCount + 1 }));
  },

  async filterPlacesOnWidgets(choiceIds) {
    const { chosenId } = useGalleryStore.getState();
    return chosenId ? [resolveChoiceId(chosenId, choiceIds)] : [];
  },
};
