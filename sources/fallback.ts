/** Combines two forecast sources, so that the secondary serves when the primary refuses. */
import { getFailureKind } from '@/core/errors';
import type { ForecastProvider } from '@/core/forecast/types';
import { MINUTE_MS, type Clock } from '@/core/time';

import { createCooldown } from './cooldown';

/** Shorter than the 5-minute poll, so that each poll tries the primary again. */
const COOLDOWN_MS = 4 * MINUTE_MS;

/** Offline and timeout failures keep the cached forecast on screen instead. */
export function shouldFallBack(error: unknown): boolean {
  const kind = getFailureKind(error);
  return kind === 'refused' || kind === 'malformed';
}

export function createFallbackProvider(
  primary: ForecastProvider,
  secondary: ForecastProvider,
  clock: Clock,
): ForecastProvider {
  const cooldown = createCooldown(clock, COOLDOWN_MS);

  return {
    async fetchForecast(place, options) {
      if (cooldown.isActive()) return secondary.fetchForecast(place, options);
      try {
        return await primary.fetchForecast(place, options);
      } catch (error) {
        if (!shouldFallBack(error)) throw error;
        if (getFailureKind(error) === 'refused') cooldown.start();
        return secondary.fetchForecast(place, options);
      }
    },

    fetchAlertDescription: primary.fetchAlertDescription,
  };
}
