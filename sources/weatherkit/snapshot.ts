import { sortBy, uniqBy } from 'es-toolkit/array';

import { SourceError } from '@/core/errors';
import { FORECAST_DAY_COUNT, type Conditions, type ForecastSnapshot } from '@/core/forecast/types';
import type { Place } from '@/core/places/types';
import { isSunUp } from '@/core/sun';
import { DAY_MS, getLocalDate, resolveTimezone, type Timestamp } from '@/core/time';

import { parseAlerts } from './alerts';
import { parseMinutes } from './minutes';
import type { WeatherResponse } from './schemas';

function toConditions(
  fields: WeatherResponse['currentWeather'],
  place: Place,
  time: Timestamp,
): Conditions {
  return {
    temperatureC: fields.temperature,
    isDaylight: fields.daylight ?? isSunUp(place, time),
    conditionCode: fields.conditionCode,
    feelsLikeC: fields.temperatureApparent,
    windSpeedKph: fields.windSpeed,
    windGustKph: fields.windGust,
    windDirectionDeg: fields.windDirection,
    uvIndex: fields.uvIndex,
    pressureHpa: fields.pressure,
    pressureTrend: fields.pressureTrend,
    visibilityKm: fields.visibility,
    dewPointC: fields.temperatureDewPoint,
    humidity: fields.humidity,
  };
}

export function buildSnapshot(
  response: WeatherResponse,
  place: Place,
  fetchedAt: Timestamp,
): ForecastSnapshot {
  const days = sortBy(response.forecastDaily.days, ['forecastStart']);
  const timezone = resolveTimezone(place, days[0]?.forecastStart);
  const today = getLocalDate(fetchedAt, timezone);

  const allDays = days.map((day) => ({
    // Dated by its midpoint, which also holds if Apple began the day at another zone's midnight.
    date: getLocalDate(day.forecastStart + DAY_MS / 2, timezone),
    highC: day.temperatureMax,
    lowC: day.temperatureMin,
    conditionCode: day.conditionCode,
    precipChance: day.precipitationChance,
    sunrise: day.sunrise,
    sunset: day.sunset,
  }));
  const daily = uniqBy(allDays, (day) => day.date)
    .filter((day) => day.date >= today)
    .slice(0, FORECAST_DAY_COUNT);

  const dates = new Set(daily.map((day) => day.date));
  const hours = sortBy(response.forecastHourly.hours, ['forecastStart']);
  const hourly = uniqBy(hours, (hour) => hour.forecastStart)
    .filter((hour) => dates.has(getLocalDate(hour.forecastStart, timezone)))
    .map((hour) => ({
      time: hour.forecastStart,
      precipChance: hour.precipitationChance,
      ...toConditions(hour, place, hour.forecastStart),
    }));
  if (hourly.length === 0) {
    throw new SourceError('malformed', `Response has no day with hours on or after ${today}`);
  }

  return {
    placeId: place.id,
    coordinates: { lat: place.lat, lon: place.lon },
    timezone,
    fetchedAt,
    source: 'weatherkit',
    current: toConditions(response.currentWeather, place, fetchedAt),
    daily,
    hourly,
    minutes: parseMinutes(response.forecastNextHour),
    ...parseAlerts(response.weatherAlerts, place),
  };
}
