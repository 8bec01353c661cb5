import { windowed } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { selectMoment } from '@/core/forecast/moment';
import { deriveSummary } from '@/core/forecast/summary';
import { parseJson } from '@/core/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { WidgetTimelineSchema } from '@/core/widgets/format';
import { formatSpokenSummary, selectFrame } from '@/core/widgets/frame';
import { WIDGET_THEME } from '@/theme/widgetTheme';

import { TWENTY_PLACES } from '../../support/cities';
import {
  createAlert,
  createLargestSnapshot,
  createSnapshot,
  createTimeline,
  FETCH_TIME,
} from './fixtures';

const getFrame = (timeline, time) => selectFrame(timeline, new Date(time).getTime(), WIDGET_THEME);
const listHourLabels = (frame) => frame.hours.map(({ label }) => label).join(' ');
const listWeekdays = (frame) => frame.days.map(({ weekday }) => weekday).join(' ');

describe('a timeline written at 03:00 and drawn at 15:00', () => {
  const frame = getFrame(createTimeline(), '2026-05-12T15:00-04:00');

  test('shows the 15:00 forecast with a day icon', () => {
    expect(frame.weather).toMatchObject({ temperature: '15°', icon: 'clear-day' });
  });

  test('lists only later hours', () => {
    expect(listHourLabels(frame)).toBe('16:00 17:00 18:00 19:00 20:00');
  });

  test('shows its age', () => {
    expect(frame.weather.age).toBe('12 hours ago');
  });

  test('is spoken as one phrase', () => {
    expect(formatSpokenSummary(frame)).toBe(
      'Toronto, 15 degrees, clear, high 23, low 11, updated 12 hours ago, Apple Weather',
    );
  });
});

test('shows the observation without an age during the first hour', () => {
  const { weather } = getFrame(createTimeline(), FETCH_TIME + 59 * MINUTE_MS);
  expect(weather).toMatchObject({ temperature: '20°', age: undefined });
});

test('has an entry at least every 30 minutes for 24 hours', () => {
  const now = FETCH_TIME + 7 * MINUTE_MS;
  const times = createTimeline(createLargestSnapshot(), { now }).entries.map(({ time }) => time);
  const gaps = windowed(times, 2).map(([earlier, later]) => later - earlier);
  expect([times[0], times.at(-1)]).toEqual([now, now + DAY_MS]);
  expect(gaps.filter((gap) => gap <= 0 || gap > 30 * MINUTE_MS)).toEqual([]);
});

test('agrees with the Forecast screen at any minute in any zone', () => {
  const durations = fc.nat(24 * 60 - 1).map((minutes) => minutes * MINUTE_MS);
  const places = fc.constantFrom(...TWENTY_PLACES);
  const property = fc.property(places, durations, durations, (place, fetchOffset, age) => {
    const snapshot = createSnapshot({ place, fetchedAt: FETCH_TIME + fetchOffset });
    const now = snapshot.fetchedAt + age;
    const { temperature, icon, high, low } = deriveSummary(selectMoment(snapshot, now), 'metric');
    const { weather } = getFrame(createTimeline(snapshot), now);
    expect(weather).toMatchObject({ temperature, icon, range: `H ${high} L ${low}` });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('moves to the next day at midnight', () => {
  const frames = ['2026-05-12T23:59-04:00', '2026-05-13T00:00-04:00'].map((time) =>
    getFrame(createTimeline(), time),
  );
  expect(frames.map(({ weather }) => weather.range)).toEqual(['H 23° L 11°', 'H 24° L 12°']);
  expect(frames.map(listWeekdays)).toEqual(['Wed Thu Fri Sat Sun', 'Thu Fri Sat Sun Mon']);
});

test.each([
  ['back', '2026-11-01T00:10-04:00', '01:00 01:00 02:00 03:00 04:00'],
  ['forward', '2026-03-08T00:10-05:00', '01:00 03:00 04:00 05:00 06:00'],
])('labels the hours when the clocks go %s', (_, time, expectedLabels) => {
  const snapshot = createSnapshot({ fetchedAt: Date.parse(time) - 6 * HOUR_MS });
  expect(listHourLabels(getFrame(createTimeline(snapshot), time))).toBe(expectedLabels);
});

test('still has five hours in its last minute', () => {
  const now = FETCH_TIME + 10 * MINUTE_MS;
  const timeline = createTimeline(createSnapshot(), { now });
  expect(getFrame(timeline, now + DAY_MS - MINUTE_MS).hours).toHaveLength(5);
});

test.each([
  ['after its end', createSnapshot(), FETCH_TIME + DAY_MS],
  ['before its start', createSnapshot(), FETCH_TIME - DAY_MS],
  ['where the snapshot has no hours', createSnapshot({ hourly: [] }), FETCH_TIME + HOUR_MS],
])('shows no weather %s', (_, snapshot, time) => {
  const frame = getFrame(createTimeline(snapshot), time);
  expect(frame.weather).toBeUndefined();
  expect(frame).toMatchObject({ message: 'Open Rainvane to update', hours: [], days: [] });
});

test('passes the alert mark on at each expiry', () => {
  const alerts = [
    createAlert('Fog', 'minor', FETCH_TIME + 100 * MINUTE_MS),
    createAlert('Tornado', 'extreme', FETCH_TIME + 10 * MINUTE_MS),
    createAlert('Wind', 'moderate', FETCH_TIME + 5 * MINUTE_MS),
  ];
  const timeline = createTimeline(createSnapshot({ alerts }));
  const headlines = [0, 9, 10, 99, 100].map(
    (minutes) => getFrame(timeline, FETCH_TIME + minutes * MINUTE_MS).alert?.headline,
  );
  expect(headlines).toEqual(['Tornado', 'Tornado', 'Fog', 'Fog', undefined]);
});

test('keeps a mark until the last of 50 alerts expires', () => {
  const snapshot = createLargestSnapshot();
  const { expires } = snapshot.alerts.at(-1);
  expect(getFrame(createTimeline(snapshot), expires - 1).alert).toBeDefined();
  expect(getFrame(createTimeline(snapshot), expires).alert).toBeUndefined();
});

test('shows -0.4 °C as 0°', () => {
  const snapshot = createSnapshot({ current: { temperatureC: -0.4, isDaylight: true } });
  const { weather } = getFrame(createTimeline(snapshot), FETCH_TIME);
  expect(weather).toMatchObject({ temperature: '0°', spokenLabel: '0 degrees, high 23, low 11' });
});

test('credits the fallback source instead of Apple', () => {
  const { credit } = createTimeline(createSnapshot({ source: 'geomet-city-page' }));
  expect(credit).toMatchObject({ hasAppleLogo: false, text: 'Data: ECCC' });
});

test('stays under 40 KB for the largest snapshot', () => {
  const json = JSON.stringify(createTimeline(createLargestSnapshot()));
  expect(Buffer.byteLength(json)).toBeLessThan(40_000);
});

test('shows the empty state for another format version', () => {
  const json = JSON.stringify({ ...createTimeline(), version: 2 });
  const frame = getFrame(parseJson(WidgetTimelineSchema, json), FETCH_TIME);
  expect(frame.message).toBe('Open the app to get started');
});
