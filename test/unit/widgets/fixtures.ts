import { range } from 'es-toolkit';

import type { Alert } from '@/core/alerts/types';
import type { ForecastSnapshot } from '@/core/forecast/types';
import { getLocalTimestamp, HOUR_MS, MINUTE_MS } from '@/core/time';
import { buildTimeline } from '@/core/widgets/timeline';
import { WIDGET_THEME } from '@/theme/widgetTheme';

import { PLACES } from '../../support/cities';
import * as base from '../../support/snapshots';

/** Tuesday 03:00 in Toronto. */
export const FETCH_TIME = Date.parse('2026-05-12T03:00-04:00');

/** It is 20 °C. The nth hour since midnight has n °C, and the nth day a high of 23 + n °C. */
export function createSnapshot({
  place = PLACES.toronto,
  fetchedAt = FETCH_TIME,
  ...overrides
} = {}): ForecastSnapshot {
  const snapshot = base.createSnapshot(place, fetchedAt);
  // Unlike the base's hours, these are off the UTC hour in a zone such as Kathmandu's.
  const midnight = getLocalTimestamp(snapshot.daily[0].date, 0, place.timezone);
  return {
    ...snapshot,
    current: { temperatureC: 20, isDaylight: false, conditionCode: 'Clear' },
    hourly: range(7 * 24).map((index) => ({
      time: midnight + index * HOUR_MS,
      temperatureC: index,
      isDaylight: index % 24 >= 6 && index % 24 < 20,
      conditionCode: 'Clear',
    })),
    daily: snapshot.daily.map(({ date }, index) => ({
      date,
      highC: 23 + index,
      lowC: 11 + index,
      conditionCode: 'Rain',
    })),
    alerts: [],
    ...overrides,
  };
}

export function createAlert(headline, severity, expires): Alert {
  return base.createAlert(FETCH_TIME, {
    id: `${headline} ${expires}`,
    headline,
    severity,
    expires,
  });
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
