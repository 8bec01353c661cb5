/** The model layers that the sample server knows, with GeoMet's units and time steps. */
import type { Coordinates } from '@/core/geo';
import { HOUR_MS, type Timestamp } from '@/core/time';

import type { SampleRequest } from '../request';
import { getWeather, type SampleWeather } from '../weather/model';
import { getHourlyWeather, summarizePeriod } from '../weather/period';

interface SampleLayer {
  gridSpacingDeg: number;
  /** Whether the layer has a value `leadHours` (a whole number) after the start of a run. */
  hasStep(leadHours: number): boolean;
  /** `undefined` makes a response without features. */
  getValue(position: Coordinates, time: Timestamp, request: SampleRequest): number | undefined;
}

const isStandardStep = (leadHours: number) =>
  leadHours <= 84 || (leadHours <= 240 && leadHours % 3 === 0);

function createGdpsLayer(
  selectValue: (weather: SampleWeather) => number | undefined,
  hasStep = isStandardStep,
): SampleLayer {
  return { gridSpacingDeg: 0.15, hasStep, getValue: (...args) => selectValue(getWeather(...args)) };
}

const ENSEMBLE_CHANCE_LAYER: SampleLayer = {
  gridSpacingDeg: 0.5,
  hasStep: (leadHours) => leadHours >= 12 && leadHours <= 384 && leadHours % 12 === 0,
  getValue: (position, time, request) =>
    100 *
    summarizePeriod(getHourlyWeather(position, time - 12 * HOUR_MS, time, request)).precipChance,
};

export const SAMPLE_LAYERS = new Map<string | undefined, SampleLayer>(
  Object.entries({
    GDPS_15km_AirTemp_2m: createGdpsLayer((weather) => weather.temperatureC),
    GDPS_15km_DewPoint_2m: createGdpsLayer((weather) => weather.dewPointC),
    GDPS_15km_TotalCloudCover: createGdpsLayer((weather) => 100 * weather.cloudCover),
    GDPS_15km_WindSpeed_10m: createGdpsLayer((weather) => weather.windSpeedKph / 3.6),
    GDPS_15km_WindDir_10m: createGdpsLayer((weather) => weather.windDirectionDeg),
    // The real gust layer has unexplained gaps too.
    GDPS_15km_WindGust_10m: createGdpsLayer(
      (weather) => weather.windGustKph / 3.6,
      (leadHours) => isStandardStep(leadHours) && leadHours % 3 !== 1,
    ),
    GDPS_15km_Pressure_MSL: createGdpsLayer((weather) => 100 * weather.pressureHpa),
    GDPS_15km_UVIndex: createGdpsLayer((weather) => weather.uvIndex || undefined),
    'GDPS_15km_Precip-Accum1h': createGdpsLayer(
      (weather) => weather.precipitationMmH || undefined,
      (leadHours) => leadHours >= 1 && leadHours <= 84,
    ),
    'GDPS-WEonG_15km_Precip-Prob': createGdpsLayer(
      (weather) => 100 * weather.precipChance,
      (leadHours) => isStandardStep(leadHours) && leadHours <= 144,
    ),
    'GEPS.DIAG.12_PRMM.ERGE1': ENSEMBLE_CHANCE_LAYER,
  }),
);
