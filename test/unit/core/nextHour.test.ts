import { expect, it } from 'vitest';

import { deriveNextHour } from '@/core/forecast/nextHour';
import { MINUTE_MS } from '@/core/time';

import { createMinutes } from '../../support/snapshots';

const NOON = Date.parse('2026-05-12T12:00Z');

const deriveAfter = (elapsedMinutes, wetPeriod) =>
  deriveNextHour(createMinutes(NOON, wetPeriod), NOON + elapsedMinutes * MINUTE_MS, 'imperial');

it.each([
  [0, { wetUntil: 12 }, 'Rain stopping in 12 min'],
  [5, { wetUntil: 12 }, 'Rain stopping in 7 min'],
  [0, { wetUntil: 20, precipType: 'snow' }, 'Snow stopping in 20 min'],
  [0, { wetFrom: 25, wetUntil: 40 }, 'Rain starting in 25 min'],
  [0, { wetUntil: 75 }, 'Rain for the next hour'],
  [0, {}, 'No rain for the next hour'],
  [0, { wetFrom: 65, wetUntil: 75 }, 'No rain for the next hour'],
  [45, {}, 'No rain for the next 30 min'],
])('after %d min of %j says "%s"', (elapsedMinutes, wetPeriod, expected) => {
  expect(deriveAfter(elapsedMinutes, wetPeriod).sentence).toBe(expected);
});

it('draws 60 bars, raised only for the wet minutes', () => {
  const { bars } = deriveAfter(5, { wetUntil: 12 });
  expect(bars).toHaveLength(60);
  expect(bars.filter(({ height }) => height > 0)).toHaveLength(7);
});

it('gives the peak rate in the chosen units', () => {
  expect(deriveAfter(0, { wetUntil: 12 }).peakLabel).toBe('Up to 0.10 in/h');
});

it('has no chart after the last minute', () => {
  expect(deriveAfter(75, { wetUntil: 12 })).toBeUndefined();
});

it.each([[undefined], [[]]])('has no chart for the minutes %j', (minutes) => {
  expect(deriveNextHour(minutes, NOON, 'metric')).toBeUndefined();
});
