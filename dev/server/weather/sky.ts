/** The values that `Scenario.sky` forces around the time of a request. */
import { clamp } from 'es-toolkit';

import type { ConditionCode, SkyGroup } from '@/core/forecast/conditions';
import type { Coordinates } from '@/core/geo';
import { HOUR_MS, type Timestamp } from '@/core/time';

import type { SampleRequest } from '../request';
import { getWetness } from './fields';
import { interpolate, smoothStep } from './math';
import { getTemperatureC } from './temperature';

const FORCED_DURATION_MS = 3 * HOUR_MS;
const FADE_END_MS = 8 * HOUR_MS;

interface SkyState {
  wetness: number;
  temperatureC: number;
  /** Set only while the scenario forces it. */
  conditionCode?: ConditionCode;
  /** Set only while the scenario forces it. */
  isDaylight?: boolean;
}

type SkyPreset = Omit<SkyState, 'temperatureC'> & { minC?: number; maxC?: number };

const SKY_PRESETS: Record<SkyGroup, SkyPreset> = {
  'clear-day': { conditionCode: 'Clear', wetness: -0.9, isDaylight: true },
  'clear-night': { conditionCode: 'Clear', wetness: -0.9, isDaylight: false },
  cloudy: { conditionCode: 'Cloudy', wetness: -0.16 },
  fog: { conditionCode: 'Foggy', wetness: -0.16 },
  rain: { conditionCode: 'Rain', wetness: 0.22, minC: 9 },
  snow: { conditionCode: 'Snow', wetness: 0.15, maxC: -6 },
  storm: { conditionCode: 'Thunderstorms', wetness: 0.38, minC: 21 },
};

/** The natural wetness and temperature, blended with the scenario's sky if it has one. */
export function getSkyState(
  position: Coordinates,
  time: Timestamp,
  request: SampleRequest,
): SkyState {
  const wetness = getWetness(position, time, request.time);
  const temperatureC = getTemperatureC(position, time, request.time);
  if (!request.scenario.sky) return { wetness, temperatureC };

  const { minC = -Infinity, maxC = Infinity, ...preset } = SKY_PRESETS[request.scenario.sky];
  const currentC = getTemperatureC(position, request.time, request.time);
  const weight = smoothStep(FADE_END_MS, FORCED_DURATION_MS, Math.abs(time - request.time));
  const ripple = 0.04 * Math.sin((9 * time) / HOUR_MS);
  return {
    ...(weight === 1 && preset),
    wetness: interpolate(wetness, preset.wetness + ripple, weight),
    temperatureC: temperatureC + clamp(currentC, minC, maxC) - currentC,
  };
}
