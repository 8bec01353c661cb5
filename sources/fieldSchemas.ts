/** Field schemas shared by the forecast sources. Each range is what is physically possible. */
import * as v from 'valibot';

import { numberInRange } from '@/core/schema';

export const TemperatureCSchema = numberInRange(-100, 70);
export const FeelsLikeCSchema = numberInRange(-120, 90);
export const WindSpeedKphSchema = numberInRange(0, 500);
export const PressureHpaSchema = numberInRange(850, 1100);
export const UvIndexSchema = numberInRange(0, 30);
export const PrecipIntensityMmHSchema = numberInRange(0, 2000);
export const FractionSchema = numberInRange(0, 1);

/** A number in the provider's unit, multiplied by `factor` and then checked by `schema`. */
export function scaledNumber(factor: number, schema: v.GenericSchema<number>) {
  return v.pipe(
    v.number(),
    v.transform((value) => Number((value * factor).toFixed(5))),
    schema,
  );
}

/** A percentage as a fraction of 1. */
export const PercentSchema = scaledNumber(0.01, FractionSchema);

export const WindDirectionDegSchema = v.pipe(
  numberInRange(0, 360),
  v.transform((degrees) => Math.round(degrees) % 360),
);

/** An ISO 8601 instant as a `Timestamp`. The range excludes year 9999, which means "never". */
export const InstantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(Date.parse),
  numberInRange(0, Date.UTC(3000, 0)),
);

/** Text with a visible character, returned unaltered. */
export const NonBlankTextSchema = v.pipe(v.string(), v.regex(/\S/));

/** An identifier that is safe as a URL path segment. */
export const IdentifierSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/));
