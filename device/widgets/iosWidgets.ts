/** The app's side of the extension in targets/widget. They share the app group's UserDefaults. */
import { ExtensionStorage } from '@bacons/apple-targets';

import type { Clock } from '@/core/time';
import { TIMELINE_DURATION_MS } from '@/core/widgets/entryTimes';
import { SHARED_CACHE_KEYS } from '@/core/widgets/sharedCache';
import type { WidgetService } from '@/core/widgets/types';
import { WIDGET_THEME } from '@/theme/widgetTheme';

export function createIosWidgets(appGroup: string, clock: Clock): WidgetService {
  const storage = new ExtensionStorage(appGroup);

  /** WidgetKit reports no removal, so a place is forgotten once no widget requests it any more. */
  function wasRecentlyRequested(placeId: string): boolean {
    const requestTime = Number(storage.get(SHARED_CACHE_KEYS.requestTimeKeyPrefix + placeId));
    return clock.now() - requestTime < TIMELINE_DURATION_MS;
  }

  return {
    theme: WIDGET_THEME,
    sharedCache: {
      getItem: async (key) => storage.get(key),
      setItem: async (key, value) => storage.set(key, value),
      removeItem: async (key) => storage.remove(key),
    },
    reloadWidgets: async () => ExtensionStorage.reloadWidget(),
    filterPlacesOnWidgets: async (choiceIds) => choiceIds.filter(wasRecentlyRequested),
  };
}
