import { round } from 'es-toolkit';

import type { Coordinates } from '@/core/geo';
import { MINUTE_MS } from '@/core/time';

import { formatInstant } from '../format';
import type { SampleRequest } from '../request';

const CACHE_LIFETIME_MS = 5 * MINUTE_MS;

/** The parameters of a `/weather` request. */
export interface WeatherQuery {
  position: Coordinates;
  timezone: string;
  country?: string;
  request: SampleRequest;
}

export function buildMetadata({ position, request }: WeatherQuery) {
  return {
    attributionURL: 'https://developer.apple.com/weatherkit/data-source-attribution/',
    expireTime: formatInstant(request.time + CACHE_LIFETIME_MS),
    latitude: round(position.lat, 2),
    longitude: round(position.lon, 2),
    readTime: formatInstant(request.time),
    units: 'm',
    version: 1,
    sourceType: 'modeled',
  };
}
