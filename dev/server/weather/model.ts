/** The sample weather at one position and time. Every sample route formats these values. */
import { getPosition } from 'suncalc';

import type { ConditionCode } from '@/core/forecast/conditions';
import type { HourlyForecast, PressureTrend } from '@/core/forecast/types';
import type { Coordinates } from '@/core/geo';
import { isSunUp } from '@/core/sun';
import { HOUR_MS, type Timestamp } from '@/core/time';
import {
  computeFeelsLikeC,
  computeHumidity,
  getCloudCondition,
} from '@/sources/geomet/meteorology';

import type { SampleRequest } from '../request';
import { getSlowField, getStorminess, toPrecipitationMmH } from './fields';
import { interpolate, smoothStep } from './math';
import { getSkyState } from './sky';
import { getDailyCycle, SNOW_THRESHOLD_C } from './temperature';

export interface SampleWeather extends Required<HourlyForecast> {
  conditionCode: ConditionCode;
  /** 0 to 1. */
  cloudCover: number;
  precipitationMmH: number;
  /** What would fall at this temperature, also when it is dry. */
  precipType: 'rain' | 'snow';
}

function getWetCondition(precipitationMmH: number, temperatureC: number): ConditionCode {
  if (temperatureC < SNOW_THRESHOLD_C) {
    if (precipitationMmH < 0.5) return 'Flurries';
    return precipitationMmH < 4 ? 'Snow' : 'HeavySnow';
  }
  if (precipitationMmH > 4 && temperatureC > 20) return 'Thunderstorms';
  if (precipitationMmH < 0.5) return 'Drizzle';
  return precipitationMmH < 7.6 ? 'Rain' : 'HeavyRain';
}

function getPressure(position: Coordinates, time: Timestamp) {
  const getPressureHpa = (at: Timestamp) => 1015 - 13 * getStorminess(position, at);
  const pressureHpa = getPressureHpa(time);
  const changeHpa = pressureHpa - getPressureHpa(time - 3 * HOUR_MS);
  const direction = changeHpa > 0 ? 'rising' : 'falling';
  const pressureTrend: PressureTrend = Math.abs(changeHpa) < 0.6 ? 'steady' : direction;
  return { pressureHpa, pressureTrend };
}

function getWind(position: Coordinates, time: Timestamp, cloudCover: number) {
  const eastwardKph = 7 + 20 * getSlowField('windEast', position, time);
  const northwardKph = 2 + 20 * getSlowField('windNorth', position, time);
  const mixing = 0.85 + 0.3 * cloudCover + 0.2 * getDailyCycle(position, time);
  const windSpeedKph = Math.hypot(eastwardKph, northwardKph) * mixing;
  const headingDeg = (Math.atan2(eastwardKph, northwardKph) * 180) / Math.PI;
  return {
    windSpeedKph,
    windGustKph: 1.55 * windSpeedKph + 3,
    windDirectionDeg: Math.round(headingDeg + 180) % 360,
  };
}

function getUvIndex({ lat, lon }: Coordinates, time: Timestamp, cloudCover: number): number {
  const altitudeDeg = Math.max(0, getPosition(new Date(time), lat, lon).altitude);
  const clearSkyIndex = 11.5 * Math.sin((altitudeDeg * Math.PI) / 180) ** 2.3;
  return Math.round(clearSkyIndex * (1 - 0.65 * cloudCover ** 2));
}

export function getWeather(
  position: Coordinates,
  time: Timestamp,
  request: SampleRequest,
): SampleWeather {
  const { wetness, temperatureC, ...forced } = getSkyState(position, time, request);
  const precipitationMmH = toPrecipitationMmH(wetness);
  const cloudCover = smoothStep(-0.72, -0.05, wetness);
  const naturalCondition =
    wetness > 0 ? getWetCondition(precipitationMmH, temperatureC) : getCloudCondition(cloudCover);

  const isFoggy = forced.conditionCode === 'Foggy';
  const drySpreadC = 7.5 + 3.5 * getDailyCycle(position, time);
  const spreadC = isFoggy ? 0.2 : interpolate(drySpreadC, 1, smoothStep(-0.6, 0.1, wetness));
  const humidity = computeHumidity(temperatureC, temperatureC - spreadC);
  const wind = getWind(position, time, cloudCover);
  const confidence = interpolate(1, 0.6, smoothStep(-48, 200, (time - request.time) / HOUR_MS));

  return {
    time,
    temperatureC,
    feelsLikeC: computeFeelsLikeC({ temperatureC, humidity, ...wind }) ?? temperatureC,
    dewPointC: temperatureC - spreadC,
    humidity,
    conditionCode: forced.conditionCode ?? naturalCondition,
    isDaylight: forced.isDaylight ?? isSunUp(position, time),
    cloudCover,
    precipitationMmH,
    precipChance: confidence * smoothStep(-0.16, 0.16, wetness),
    precipType: temperatureC < SNOW_THRESHOLD_C ? 'snow' : 'rain',
    uvIndex: forced.isDaylight === false ? 0 : getUvIndex(position, time, cloudCover),
    visibilityKm: isFoggy ? 0.4 : (42 - 26 * humidity) / (1 + 0.7 * precipitationMmH),
    ...wind,
    ...getPressure(position, time),
  };
}
