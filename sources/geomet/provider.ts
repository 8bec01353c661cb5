/**
 * The secondary forecast source: ECCC's GeoMet. Near a Canadian town it serves the official city
 * page, completed by the global model; everywhere else it serves the model alone.
 */
import { SourceError } from '@/core/errors';
import type { ForecastOptions, ForecastProvider } from '@/core/forecast/types';
import type { KeyValueStore } from '@/core/storage';
import { HOUR_MS, resolveTimezone, type Clock } from '@/core/time';

import { shouldFallBack } from '../fallback';
import type { HttpClient } from '../http';
import { fetchAlerts, UNCHECKED_ALERTS } from './alerts';
import { createCityPageClient } from './cityPage/client';
import { buildPageForecast } from './cityPage/forecast';
import type { ForecastContext, SourceForecast } from './forecast';
import { buildModelForecast } from './model/forecast';
import { createModelSampler } from './model/sampler';
import { completeForecast, mergeForecasts } from './snapshot';

const PAGE_HOUR_COUNT = 24;

export function createGeoMetProvider(
  clients: { geoMetApi: HttpClient; geoMetWms: HttpClient },
  store: KeyValueStore,
  clock: Clock,
): ForecastProvider {
  const fetchNearestPage = createCityPageClient(clients.geoMetApi, store, clock);
  const sampler = createModelSampler(clients.geoMetWms, store, clock);

  /** Resolves to `undefined` if the model has to serve instead. */
  async function fetchCity(context: ForecastContext, { isVisible }: ForecastOptions) {
    try {
      const page = await fetchNearestPage(context.position);
      return page && { page, forecast: buildPageForecast(page, context) };
    } catch (error) {
      if (isVisible && shouldFallBack(error)) return undefined;
      throw error;
    }
  }

  /** A failure of the model costs only the values that it would have added. */
  async function supplementPage(
    page: SourceForecast,
    context: ForecastContext,
    { isVisible }: ForecastOptions,
  ) {
    const scope = page.hourly.length >= PAGE_HOUR_COUNT ? 'supplement' : 'full';
    const getSamples = isVisible ? sampler.fetchSamples : sampler.readSamples;
    const { samples, isComplete } = await getSamples({ ...context, scope });
    const lastPageHour = page.hourly.at(-1);
    const model = buildModelForecast(samples, context, lastPageHour && lastPageHour.time + HOUR_MS);
    return {
      ...completeForecast(mergeForecasts(page, model, context.timezone), context),
      source: 'geomet-city-page' as const,
      isPartial: !isVisible && !isComplete,
    };
  }

  async function fetchModelForecast(context: ForecastContext) {
    const { samples, stopError } = await sampler.fetchSamples({ ...context, scope: 'full' });
    if (stopError) throw stopError;
    const forecast = completeForecast(buildModelForecast(samples, context), context);
    return { ...forecast, source: 'geomet-model' as const };
  }

  return {
    async fetchForecast(place, options) {
      const position = { lat: place.lat, lon: place.lon };
      const context = { position, timezone: resolveTimezone(place), now: clock.now() };
      const isInCanada = place.countryCode === 'CA';

      const city = isInCanada ? await fetchCity(context, options) : undefined;
      if (!city && !options.isVisible) {
        throw new SourceError('deferred', 'The model is requested only if isVisible is true');
      }

      const [forecast, alertResult] = await Promise.all([
        city ? supplementPage(city.forecast, context, options) : fetchModelForecast(context),
        isInCanada ? fetchAlerts(clients.geoMetApi, place, city?.page) : UNCHECKED_ALERTS,
      ]);
      return { placeId: place.id, ...forecast, ...alertResult };
    },

    // GeoMet sends the text with the alert and has no detail request.
    async fetchAlertDescription({ id, description }) {
      if (description === undefined) throw new SourceError('malformed', `Alert ${id} has no text`);
      return description;
    },
  };
}
