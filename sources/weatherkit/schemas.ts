/** The fields of a WeatherKit weather response that the app reads. */
import * as v from 'valibot';

import { PRESSURE_TRENDS } from '@/core/forecast/types';
import { lenientArray, lenientOptional, numberInRange } from '@/core/schema';

import {
  FeelsLikeCSchema,
  FractionSchema,
  InstantSchema,
  NonBlankTextSchema,
  PressureHpaSchema,
  scaledNumber,
  TemperatureCSchema,
  UvIndexSchema,
  WindDirectionDegSchema,
  WindSpeedKphSchema,
} from '../fieldSchemas';

const KM_PER_METER = 0.001;
const MAX_VISIBILITY_KM = 500;

export const MetadataSchema = lenientOptional(
  v.object({ temporarilyUnavailable: v.optional(v.unknown()) }),
);

const ConditionsSchema = v.object({
  temperature: TemperatureCSchema,
  temperatureApparent: lenientOptional(FeelsLikeCSchema),
  temperatureDewPoint: lenientOptional(TemperatureCSchema),
  conditionCode: lenientOptional(NonBlankTextSchema),
  daylight: lenientOptional(v.boolean()),
  humidity: lenientOptional(FractionSchema),
  pressure: lenientOptional(PressureHpaSchema),
  pressureTrend: lenientOptional(v.picklist(PRESSURE_TRENDS)),
  uvIndex: lenientOptional(UvIndexSchema),
  visibility: lenientOptional(scaledNumber(KM_PER_METER, numberInRange(0, MAX_VISIBILITY_KM))),
  windDirection: lenientOptional(WindDirectionDegSchema),
  windGust: lenientOptional(WindSpeedKphSchema),
  windSpeed: lenientOptional(WindSpeedKphSchema),
});

const HourSchema = v.object({
  ...ConditionsSchema.entries,
  forecastStart: InstantSchema,
  precipitationChance: lenientOptional(FractionSchema),
});

const DaySchema = v.object({
  forecastStart: InstantSchema,
  conditionCode: lenientOptional(NonBlankTextSchema),
  temperatureMax: lenientOptional(TemperatureCSchema),
  temperatureMin: lenientOptional(TemperatureCSchema),
  precipitationChance: lenientOptional(FractionSchema),
  sunrise: lenientOptional(InstantSchema),
  sunset: lenientOptional(InstantSchema),
});

/** The two optional data sets are parsed separately, so that neither can fail the forecast. */
export const WeatherResponseSchema = v.object({
  currentWeather: ConditionsSchema,
  forecastDaily: v.object({ days: lenientArray(DaySchema) }),
  forecastHourly: v.object({ hours: lenientArray(HourSchema) }),
  forecastNextHour: v.optional(v.unknown()),
  weatherAlerts: v.optional(v.unknown()),
});

export type WeatherResponse = v.InferOutput<typeof WeatherResponseSchema>;
