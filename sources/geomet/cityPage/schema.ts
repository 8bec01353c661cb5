/** The fields of a city page that the app reads, unwrapped and in the app's units. */
import * as v from 'valibot';

import { PRESSURE_TRENDS } from '@/core/forecast/types';
import { COMPASS_POINTS } from '@/core/forecast/wind';
import { lenientArray, lenientOptional } from '@/core/schema';

import {
  InstantSchema,
  NonBlankTextSchema,
  PercentSchema,
  PressureHpaSchema,
  scaledNumber,
  TemperatureCSchema,
  UvIndexSchema,
  WindDirectionDegSchema,
  WindSpeedKphSchema,
} from '../../fieldSchemas';
import { getIconCondition } from './icons';

const HPA_PER_KPA = 10;

type OptionalSchema<TOutput> = v.GenericSchema<unknown, TOutput | undefined>;

/** An optional object, replaced by the value of its property `key`. */
function unwrapProperty<TOutput>(key: string, schema: OptionalSchema<TOutput>) {
  return lenientOptional(
    v.pipe(
      v.object({ [key]: schema }),
      v.transform((wrapper) => wrapper[key]),
    ),
  );
}

/** `{ en: x, fr: x }` */
const unwrapEnglish = <TOutput>(schema: OptionalSchema<TOutput>) => unwrapProperty('en', schema);

/** `{ value: { en: x, fr: x } }` */
const unwrapMeasure = <TOutput>(schema: OptionalSchema<TOutput>) =>
  unwrapProperty('value', unwrapEnglish(schema));

const ConditionSchema = unwrapProperty('value', v.pipe(v.number(), v.transform(getIconCondition)));

const CalmSchema = v.pipe(
  v.string(),
  v.regex(/^calm$/i),
  v.transform(() => 0),
);
const WindSpeedSchema = unwrapMeasure(v.union([WindSpeedKphSchema, CalmSchema]));

/** Fails for `VR`, since a variable wind has no direction. */
const CompassDegSchema = v.pipe(
  v.picklist(COMPASS_POINTS),
  v.transform((point) => (COMPASS_POINTS.indexOf(point) * 360) / COMPASS_POINTS.length),
  WindDirectionDegSchema,
);

// `gust` and `windChill` are not read: the server keeps their last values after they end.
const ObservationSchema = v.object({
  timestamp: unwrapEnglish(InstantSchema),
  iconCode: ConditionSchema,
  temperature: unwrapMeasure(TemperatureCSchema),
  dewpoint: unwrapMeasure(TemperatureCSchema),
  relativeHumidity: unwrapMeasure(PercentSchema),
  pressure: lenientOptional(
    v.object({
      value: unwrapEnglish(scaledNumber(HPA_PER_KPA, PressureHpaSchema)),
      tendency: unwrapEnglish(v.picklist(PRESSURE_TRENDS)),
    }),
  ),
  wind: lenientOptional(
    v.object({ speed: WindSpeedSchema, bearing: unwrapMeasure(WindDirectionDegSchema) }),
  ),
});

const HourSchema = v.object({
  timestamp: InstantSchema,
  iconCode: ConditionSchema,
  temperature: unwrapMeasure(TemperatureCSchema),
  lop: unwrapMeasure(PercentSchema),
  uv: unwrapProperty('index', unwrapMeasure(UvIndexSchema)),
  wind: lenientOptional(
    v.object({
      speed: WindSpeedSchema,
      gust: unwrapMeasure(WindSpeedKphSchema),
      direction: unwrapMeasure(CompassDegSchema),
    }),
  ),
});

const PeriodSchema = v.object({
  /** `Monday` or `Monday night`. */
  period: unwrapMeasure(v.string()),
  textSummary: unwrapEnglish(NonBlankTextSchema),
  abbreviatedForecast: lenientOptional(v.object({ icon: ConditionSchema })),
  temperatures: unwrapProperty(
    'temperature',
    lenientArray(
      v.object({ class: unwrapEnglish(v.string()), value: unwrapEnglish(TemperatureCSchema) }),
    ),
  ),
});

export const CityPageSchema = v.pipe(
  v.object({
    properties: v.object({
      lastUpdated: lenientOptional(InstantSchema),
      url: unwrapEnglish(NonBlankTextSchema),
      currentConditions: lenientOptional(ObservationSchema),
      hourlyForecastGroup: lenientOptional(v.object({ hourlyForecasts: lenientArray(HourSchema) })),
      forecastGroup: lenientOptional(
        v.object({
          timestamp: unwrapEnglish(InstantSchema),
          forecasts: lenientArray(PeriodSchema),
        }),
      ),
      warnings: lenientOptional(lenientArray(v.object({ url: unwrapEnglish(NonBlankTextSchema) }))),
    }),
  }),
  v.transform((feature) => feature.properties),
);

export type CityPage = v.InferOutput<typeof CityPageSchema>;
