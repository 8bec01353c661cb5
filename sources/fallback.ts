/** Combines two forecast sources, so that the secondary serves when the primary refuses. */
import { getFailureKind } from '@/core/errors';
import type { ForecastOptions, ForecastProvider } from '@/core/forecast/types';
import type { Place } from '@/core/places/types';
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
  let probe: Promise<unknown> | undefined;

  /** Resolves to `undefined` if the secondary has to serve. */
  async function fetchPrimary(place: Place, options: ForecastOptions) {
    if (cooldown.isActive()) return undefined;
    try {
      return await primary.fetchForecast(place, options);
    } catch (error) {
      if (!shouldFallBack(error)) throw error;
      if (getFailureKind(error) === 'refused') cooldown.start();
      return undefined;
    }
  }

  return {
    async fetchForecast(place, options) {
      // A poll asks for every place at once. Hidden places wait for the first answer, so that a
      // refusal costs one request instead of one for each place.
      if (probe && !options.isVisible) await probe;
      const request = fetchPrimary(place, options);
      probe ??= Promise.allSettled([request]).then(() => {
        probe = undefined;
      });
      return (await request) ?? secondary.fetchForecast(place, options);
    },

    fetchAlertDescription: primary.fetchAlertDescription,
  };
}
