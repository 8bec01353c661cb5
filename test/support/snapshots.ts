import { range } from 'es-toolkit';

import type { Alert } from '@/core/alerts/types';
import type { Conditions, ForecastSnapshot } from '@/core/forecast/types';
import { addLocalDays, getLocalDate, getLocalTimestamp, HOUR_MS, MINUTE_MS } from '@/core/time';

export const METRIC = { units: 'metric', uses24HourClock: true } as const;

export const CONDITIONS: Conditions = {
  temperatureC: 20,
  feelsLikeC: 19,
  conditionCode: 'PartlyCloudy',
  isDaylight: true,
  windSpeedKph: 20,
  windGustKph: 35,
  windDirectionDeg: 270,
  uvIndex: 4,
  pressureHpa: 1013.25,
  visibilityKm: 16.1,
  dewPointC: 9,
  humidity: 0.48,
};

export function createAlert(now, overrides = {}): Alert {
  return {
    id: 'alert-1',
    placeId: 'toronto',
    headline: 'Severe Thunderstorm Warning',
    severity: 'severe',
    agency: 'National Weather Service',
    effective: now,
    expires: now + HOUR_MS,
    ...overrides,
  };
}

/** 75 minutes from `start`, wet from the index `wetFrom` up to `wetUntil`. */
export function createMinutes(start, { wetFrom = 0, wetUntil = 0, precipType = 'rain' }) {
  return range(75).map((index) => {
    const isWet = index >= wetFrom && index < wetUntil;
    return {
      time: start + index * MINUTE_MS,
      precipIntensityMmH: isWet ? 2.5 : 0,
      precipChance: isWet ? 0.9 : 0,
      precipType: isWet ? precipType : undefined,
    };
  });
}

/** Seven days of `CONDITIONS` with no minute data, and an alert that expires in one hour. */
export function createSnapshot(place, fetchedAt, overrides = {}): ForecastSnapshot {
  const { id, lat, lon, timezone } = place;
  const today = getLocalDate(fetchedAt, timezone);
  const firstHour = Math.ceil(getLocalTimestamp(today, 0, timezone) / HOUR_MS) * HOUR_MS;
  const weekEnd = getLocalTimestamp(addLocalDays(today, 7), 0, timezone);
  return {
    placeId: id,
    coordinates: { lat, lon },
    timezone,
    fetchedAt,
    source: 'weatherkit',
    current: CONDITIONS,
    daily: range(7).map((index) => ({
      date: addLocalDays(today, index),
      highC: 21,
      lowC: 12,
      conditionCode: 'Rain',
      precipChance: 0.6,
    })),
    hourly: range(firstHour, weekEnd, HOUR_MS).map((time) => ({
      ...CONDITIONS,
      time,
      temperatureC: 15,
      precipChance: 0.1,
    })),
    alerts: [createAlert(fetchedAt, { placeId: id })],
    areAlertsChecked: true,
    ...overrides,
  };
}
