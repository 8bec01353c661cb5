/** Selects the part of a snapshot that applies at one instant. Screens and widgets start here. */
import { getLocalDate, HOUR_MS, type LocalDate, type Timestamp } from '../time';
import type { Conditions, DailyForecast, ForecastSnapshot, HourlyForecast } from './types';

/** Beyond this age, the hourly forecast describes the present better than the observation. */
const MAX_OBSERVATION_AGE_MS = HOUR_MS;

export interface ForecastMoment {
  conditions: Conditions;
  date: LocalDate;
  day?: DailyForecast;
  hour?: HourlyForecast;
}

/** Returns `undefined` if `snapshot` has no data for `now`. */
export function selectMoment(
  snapshot: ForecastSnapshot,
  now: Timestamp,
): ForecastMoment | undefined {
  const hour = snapshot.hourly.find(({ time }) => time <= now && now < time + HOUR_MS);
  const isObservationRecent = Math.abs(now - snapshot.fetchedAt) < MAX_OBSERVATION_AGE_MS;
  const conditions = isObservationRecent ? snapshot.current : hour;
  if (!conditions) return undefined;

  const date = getLocalDate(now, snapshot.timezone);
  return { conditions, date, hour, day: snapshot.daily.find((day) => day.date === date) };
}
