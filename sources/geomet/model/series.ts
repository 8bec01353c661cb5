/** Reads values at any time out of the sparse model samples. Nothing is extrapolated. */
import { groupBy } from 'es-toolkit/array';

import { getNearestAngle } from '@/core/forecast/wind';
import { DAY_MS, HOUR_MS, type Timestamp } from '@/core/time';

import type { Quantity } from './layers';
import { HALF_DAY_MS } from './plan';
import type { ModelSample } from './sampler';

/** The widest planned gap is a day plus a clock change. Anything wider is not bridged. */
const MAX_GAP_MS = DAY_MS + 3 * HOUR_MS;

/** The samples of each quantity, sorted by time. */
export type ModelSeries = Partial<Record<Quantity, ModelSample[]>>;

export const groupSamples = (samples: ModelSample[]): ModelSeries =>
  groupBy(samples, (sample) => sample.quantity);

export function interpolateValue(
  series: ModelSeries,
  quantity: Quantity,
  time: Timestamp,
): number | undefined {
  const samples = series[quantity] ?? [];
  const nextIndex = samples.findIndex((sample) => sample.time >= time);
  const previous = samples[nextIndex - 1];
  const next = samples[nextIndex];
  if (next?.time === time) return next.value;
  if (!previous || !next || next.time - previous.time > MAX_GAP_MS) return undefined;

  const fraction = (time - previous.time) / (next.time - previous.time);
  const interpolateTo = (value: number) => previous.value + (value - previous.value) * fraction;
  if (quantity !== 'windDirectionDeg') return interpolateTo(next.value);
  return Math.round(interpolateTo(getNearestAngle(previous.value, next.value)) + 360) % 360;
}

/** After the first day, an hour has the chance of the 12-hour period that contains it. */
export function getPrecipChance(series: ModelSeries, time: Timestamp): number | undefined {
  const period = series.halfDayPrecipChance?.find(
    (sample) => sample.time - HALF_DAY_MS <= time && time < sample.time,
  );
  return interpolateValue(series, 'precipChance', time) ?? period?.value;
}
