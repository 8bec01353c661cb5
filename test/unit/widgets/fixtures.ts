import { range } from 'es-toolkit';

import type { Alert } from '@/core/alerts/types';
import type { ForecastSnapshot } from '@/core/forecast/types';
import { addLocalDays, getLocalDate, getLocalTimestamp, HOUR_MS, MINUTE_MS } from '@/core/time';
import { buildTimeline } from '@/core/widgets/timeline';
import { WIDGET_THEME } from '@/theme/widgetTheme';

import { PLACES } from '../../support/cities';

/** Tuesday 03:00 in Toronto. */
export const FETCH_TIME = Date.parse('2026-05-12T03:00-04:00');

/** It is 20 °C. The nth hour since midnight has n °C, and the nth day a high of 23 + n °C. */
export function createSnapshot({
  place = PLACES.toronto,
  fetchedAt = FETCH_TIME,
  ...overrides
} = {}): ForecastSnapshot {
  const { id, lat, lon, timezone } = place;
  const today = getLocalDate(fetchedAt, timezone);
  return {
    placeId: id,
    coordinates: { lat, lon },
    timezone,
    fetchedAt,
    source: 'weatherkit',
    current: { temperatureC: 20, isDaylight: false, conditionCode: 'Clear' },
    hourly: range(7 * 24).map((index) => ({
      time: getLocalTimestamp(today, 0, timezone) + index * HOUR_MS,
      temperatureC: index,
      isDaylight: index % 24 >= 6 && index % 24 < 20,
      conditionCode: 'Clear',
    })),
    daily: range(7).map((index) => ({
      date: addLocalDays(today, index),
      highC: 23 + index,
      lowC: 11 + index,
      conditionCode: 'Rain',
    })),
    alerts: [],
    areAlertsChecked: true,
    ...overrides,
  };
}

export function createAlert(headline, severity, expires): Alert {
  const id = `${headline} ${expires}`;
  return { id, placeId: 'toronto', agency: 'Agency', effective: 0, headline, severity, expires };
}

/** The longest text in every field, and 50 alerts that expire one after the other. */
export function createLargestSnapshot(): ForecastSnapshot {
  const snapshot = createSnapshot({ place: PLACES.kathmandu, source: 'geomet-model' });
  const fields = {
    temperatureC: -40,
    isDaylight: false,
    conditionCode: 'ScatteredThunderstorms',
    precipChance: 1,
    windSpeedKph: 120,
    windGustKph: 180,
    windDirectionDeg: 337,
  };
  return {
    ...snapshot,
    current: fields,
    hourly: snapshot.hourly.map(({ time }) => ({ ...fields, time: time - 15 * MINUTE_MS })),
    daily: snapshot.daily.map(({ date }) => ({ ...fields, date, highC: -40, lowC: -45 })),
    alerts: range(1, 51).map((index) =>
      createAlert('🌪'.repeat(500), 'unknown', FETCH_TIME + index * 23 * MINUTE_MS),
    ),
  };
}

export function createTimeline(snapshot = createSnapshot(), { name = 'Toronto', ...options } = {}) {
  return buildTimeline(
    { id: snapshot.placeId, name, snapshot },
    {
      units: 'metric',
      uses24HourClock: true,
      now: snapshot.fetchedAt,
      theme: WIDGET_THEME,
      ...options,
    },
  );
}
