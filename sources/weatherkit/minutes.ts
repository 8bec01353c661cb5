/** WeatherKit's `forecastNextHour` data set. */
import { sortBy, uniqBy } from 'es-toolkit/array';
import * as v from 'valibot';

import { PRECIP_TYPES, type MinuteForecast } from '@/core/forecast/types';
import { lenientArray, lenientOptional } from '@/core/schema';

import { FractionSchema, InstantSchema, PrecipIntensityMmHSchema } from '../fieldSchemas';
import { MetadataSchema } from './schemas';

const SummaryPeriodSchema = v.object({
  startTime: InstantSchema,
  endTime: lenientOptional(InstantSchema),
  condition: v.picklist(['clear', ...PRECIP_TYPES]),
});

const NextHourSchema = v.object({
  metadata: MetadataSchema,
  // Strict, because the minutes of a dropped period would read as dry.
  summary: v.pipe(v.array(SummaryPeriodSchema), v.nonEmpty()),
  minutes: lenientArray(
    v.object({
      startTime: InstantSchema,
      precipitationChance: FractionSchema,
      precipitationIntensity: PrecipIntensityMmHSchema,
    }),
  ),
});

/** Dry minutes can carry a trace intensity, so only the summary decides which minutes are wet. */
export function parseMinutes(dataSet: unknown): MinuteForecast[] | undefined {
  const { success, output: nextHour } = v.safeParse(NextHourSchema, dataSet);
  if (!success || nextHour.metadata?.temporarilyUnavailable) return undefined;
  if (nextHour.minutes.length === 0) return undefined;

  const periodsLatestFirst = sortBy(nextHour.summary, ['startTime']).reverse();
  const minutes = uniqBy(sortBy(nextHour.minutes, ['startTime']), (minute) => minute.startTime);
  return minutes.map(({ startTime: time, precipitationChance, precipitationIntensity }) => {
    const period = periodsLatestFirst.find(
      ({ startTime, endTime = Infinity }) => startTime <= time && time < endTime,
    );
    return {
      time,
      precipIntensityMmH: precipitationIntensity,
      precipChance: precipitationChance,
      precipType: period?.condition === 'clear' ? undefined : period?.condition,
    };
  });
}
