/** The `forecastNextHour` data set. */
import { range, round } from 'es-toolkit';

import { floorTime, MINUTE_MS } from '@/core/time';

import { formatInstant } from '../format';
import { getWeather, type SampleWeather } from '../weather/model';
import { buildMetadata, type WeatherQuery } from './query';

const COVERED_COUNTRIES = new Set<string | undefined>(['US', 'GB', 'IE', 'JP', 'AU']);
const MIN_MINUTE_COUNT = 75;
const MAX_MINUTE_COUNT = 83;

const getCondition = (minute?: SampleWeather) =>
  minute && (minute.precipitationMmH > 0 ? minute.precipType : 'clear');

function formatMinute(minute: SampleWeather) {
  return {
    startTime: formatInstant(minute.time),
    precipitationChance: round(minute.precipChance, 2),
    precipitationIntensity: round(minute.precipitationMmH, 2),
  };
}

function buildSummary(minutes: SampleWeather[]) {
  const periodStarts = minutes.filter(
    (minute, index) => getCondition(minute) !== getCondition(minutes[index - 1]),
  );
  return periodStarts.map((minute, index) => {
    const nextStart = periodStarts[index + 1];
    return {
      ...formatMinute(minute),
      endTime: nextStart && formatInstant(nextStart.time),
      condition: getCondition(minute),
    };
  });
}

export function buildNextHourForecast(query: WeatherQuery) {
  const { position, country, request } = query;
  if (!COVERED_COUNTRIES.has(country)) return undefined;

  const start = floorTime(request.time, MINUTE_MS);
  const extraMinuteCount = (start / MINUTE_MS) % (MAX_MINUTE_COUNT - MIN_MINUTE_COUNT + 1);
  const end = start + (MIN_MINUTE_COUNT + extraMinuteCount) * MINUTE_MS;
  const minutes = range(start, end, MINUTE_MS).map((time) => getWeather(position, time, request));
  return {
    name: 'NextHourForecast',
    metadata: buildMetadata(query),
    summary: buildSummary(minutes),
    forecastStart: formatInstant(start),
    forecastEnd: formatInstant(end),
    minutes: minutes.map(formatMinute),
  };
}
