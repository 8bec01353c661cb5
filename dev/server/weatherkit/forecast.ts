/** The `currentWeather`, `forecastHourly` and `forecastDaily` data sets. */
import { range, round } from 'es-toolkit';

import { computeSunTimes } from '@/core/sun';
import { addLocalDays, getLocalDate, getLocalTimestamp, HOUR_MS } from '@/core/time';

import { formatInstant } from '../format';
import { getWeather, type SampleWeather } from '../weather/model';
import { getHourlyWeather, summarizePeriod } from '../weather/period';
import { buildMetadata, type WeatherQuery } from './query';

const DAY_COUNT = 10;
const HOUR_COUNT = 243;
/** The local hour of the previous day at which Apple's hours start. */
const FIRST_HOUR = 22;

function formatConditions(weather: SampleWeather) {
  return {
    cloudCover: round(weather.cloudCover, 2),
    conditionCode: weather.conditionCode,
    daylight: weather.isDaylight,
    humidity: round(weather.humidity, 2),
    precipitationIntensity: round(weather.precipitationMmH, 2),
    pressure: round(weather.pressureHpa, 2),
    pressureTrend: weather.pressureTrend,
    temperature: round(weather.temperatureC, 2),
    temperatureApparent: round(weather.feelsLikeC, 2),
    temperatureDewPoint: round(weather.dewPointC, 2),
    uvIndex: weather.uvIndex,
    visibility: round(weather.visibilityKm * 1000, 2),
    windDirection: weather.windDirectionDeg,
    windGust: round(weather.windGustKph, 2),
    windSpeed: round(weather.windSpeedKph, 2),
  };
}

export function buildCurrentWeather(query: WeatherQuery) {
  const { position, request } = query;
  return {
    name: 'CurrentWeather',
    metadata: buildMetadata(query),
    asOf: formatInstant(request.time),
    ...formatConditions(getWeather(position, request.time, request)),
  };
}

export function buildHourlyForecast(query: WeatherQuery) {
  const { position, timezone, request } = query;
  const yesterday = addLocalDays(getLocalDate(request.time, timezone), -1);
  const start = getLocalTimestamp(yesterday, FIRST_HOUR, timezone);
  const end = start + HOUR_COUNT * HOUR_MS;
  const hours = getHourlyWeather(position, start, end, request).map((weather) => ({
    forecastStart: formatInstant(weather.time),
    ...formatConditions(weather),
    precipitationAmount: round(weather.precipitationMmH, 2),
    precipitationChance: round(weather.precipChance, 2),
    precipitationType: weather.precipitationMmH > 0 ? weather.precipType : 'clear',
  }));
  return { name: 'HourlyForecast', metadata: buildMetadata(query), hours };
}

export function buildDailyForecast(query: WeatherQuery) {
  const { position, timezone, request } = query;
  const days = range(DAY_COUNT).map((dayIndex) => {
    const date = addLocalDays(getLocalDate(request.time, timezone), dayIndex);
    const start = getLocalTimestamp(date, 0, timezone);
    const end = getLocalTimestamp(date, 24, timezone);
    const day = summarizePeriod(getHourlyWeather(position, start, end, request));
    const { sunrise, sunset } = computeSunTimes(position, date, timezone);
    return {
      forecastStart: formatInstant(start),
      forecastEnd: formatInstant(end),
      conditionCode: day.conditionCode,
      maxUvIndex: day.maxUvIndex,
      precipitationAmount: round(day.precipitationMm, 2),
      precipitationChance: round(day.precipChance, 2),
      precipitationType: day.precipType ?? 'clear',
      sunrise: sunrise && formatInstant(sunrise),
      sunset: sunset && formatInstant(sunset),
      temperatureMax: round(day.highC, 2),
      temperatureMin: round(day.lowC, 2),
    };
  });
  return { name: 'DailyForecast', metadata: buildMetadata(query), days };
}
