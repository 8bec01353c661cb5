/** The WMS layer of each model quantity. ECCC renames layers at times; this is the only list. */
import type * as v from 'valibot';

import {
  PercentSchema,
  PrecipIntensityMmHSchema,
  PressureHpaSchema,
  scaledNumber,
  TemperatureCSchema,
  UvIndexSchema,
  WindDirectionDegSchema,
  WindSpeedKphSchema,
} from '../../fieldSchemas';

/** The grid of the global deterministic model (GDPS). */
export const GRID_SPACING_DEG = 0.15;
const ENSEMBLE_GRID_SPACING_DEG = 0.5;

const KPH_PER_METER_PER_SECOND = 3.6;
const HPA_PER_PASCAL = 0.01;

const WindSpeedSchema = scaledNumber(KPH_PER_METER_PER_SECOND, WindSpeedKphSchema);
const PressureSchema = scaledNumber(HPA_PER_PASCAL, PressureHpaSchema);

interface ModelLayer {
  name: string;
  /** Converts the layer's value to the app's unit. */
  schema: v.GenericSchema<number>;
  /** What a response without a feature means. By default the value is missing. */
  emptyValue?: number;
  /** `GRID_SPACING_DEG` by default. */
  gridSpacingDeg?: number;
}

const LAYERS = {
  temperatureC: { name: 'GDPS_15km_AirTemp_2m', schema: TemperatureCSchema },
  dewPointC: { name: 'GDPS_15km_DewPoint_2m', schema: TemperatureCSchema },
  cloudCover: { name: 'GDPS_15km_TotalCloudCover', schema: PercentSchema },
  windSpeedKph: { name: 'GDPS_15km_WindSpeed_10m', schema: WindSpeedSchema },
  windGustKph: { name: 'GDPS_15km_WindGust_10m', schema: WindSpeedSchema },
  windDirectionDeg: { name: 'GDPS_15km_WindDir_10m', schema: WindDirectionDegSchema },
  pressureHpa: { name: 'GDPS_15km_Pressure_MSL', schema: PressureSchema },
  uvIndex: { name: 'GDPS_15km_UVIndex', schema: UvIndexSchema, emptyValue: 0 },
  precipMmH: { name: 'GDPS_15km_Precip-Accum1h', schema: PrecipIntensityMmHSchema, emptyValue: 0 },
  precipChance: { name: 'GDPS-WEonG_15km_Precip-Prob', schema: PercentSchema },
  /** The chance of 1 mm or more in the 12 hours that end at the sample's time. */
  halfDayPrecipChance: {
    name: 'GEPS.DIAG.12_PRMM.ERGE1',
    schema: PercentSchema,
    gridSpacingDeg: ENSEMBLE_GRID_SPACING_DEG,
  },
};

export type Quantity = keyof typeof LAYERS;

export const MODEL_LAYERS: Record<Quantity, ModelLayer> = LAYERS;
