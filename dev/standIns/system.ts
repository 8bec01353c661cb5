import type { SystemService } from '@/core/system';
import { deviceSystem } from '@/device/system';
import { combineSubscriptions, watchValue } from '@/state/watchValue';

import { usePreviewStore } from '../previewStore';

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

const liveRegion = document.createElement('div');
liveRegion.id = 'announcements';
liveRegion.ariaLive = 'assertive';
liveRegion.style.cssText = 'position: fixed; width: 1px; height: 1px; clip-path: inset(50%)';
document.body.append(liveRegion);

/** Fills in what the Expo modules lack in a browser, and adds the panel's offline switch. */
export const browserSystem: SystemService = {
  ...deviceSystem,

  getLocale: () => ({ ...deviceSystem.getLocale(), uses24HourClock: !hour12 }),

  announceText(text) {
    liveRegion.textContent = text;
  },

  watchConnectivity(listener) {
    const isOnline = () => navigator.onLine && !usePreviewStore.getState().isOffline;
    return combineSubscriptions([
      deviceSystem.watchConnectivity(() => listener(isOnline())),
      watchValue([usePreviewStore], isOnline, listener),
    ]);
  },
};
