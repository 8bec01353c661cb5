import { attempt, difference, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { SourceError } from '@/core/errors';
import { formatFrameAge, selectFrameTimes } from '@/core/radar/frameTimes';
import { MINUTE_MS } from '@/core/time';
import { createCapabilities } from '@/dev/server/radar/capabilities';
import { formatWmsTime } from '@/sources/geomet/wms';
import { parseScanTimes } from '@/sources/radar/capabilities';

import { formatUtcTimes, NOW } from './fixtures';

const LAYER_NAME = 'RADAR_1KM_RRAI';
const INTERVAL = '2026-01-15T09:00:00Z/2026-01-15T12:00:00Z/PT6M';
const XML = await createCapabilities(LAYER_NAME, NOW).text();

const parseFrameTimes = (xml) => selectFrameTimes(parseScanTimes(xml, LAYER_NAME));
const getFrameTimes = (interval) => parseFrameTimes(XML.replace(INTERVAL, interval));

test.each([
  [INTERVAL, '10:00 10:12 10:18 10:30 10:42 10:48 11:00 11:12 11:18 11:30 11:42 11:48 12:00'],
  [
    '2026-01-15T09:06:00Z/2026-01-15T12:06:00Z/PT6M',
    '10:12 10:18 10:30 10:42 10:48 11:00 11:12 11:18 11:30 11:42 11:48 12:00 12:06',
  ],
  ['2026-01-15T11:30:00Z/2026-01-15T12:00:00Z/PT10M', '11:30 11:40 11:50 12:00'],
  ['2026-01-15T12:00:00Z/2026-01-15T12:00:00Z/PT6M', '12:00'],
])('%s gives the scans nearest the 10-minute marks, then the newest', (interval, expected) => {
  expect(formatUtcTimes(getFrameTimes(interval))).toBe(expected);
});

test('each new scan of an hour adds exactly one frame', async () => {
  const getTimesAfter = async (scanCount) =>
    parseFrameTimes(await createCapabilities(LAYER_NAME, NOW + scanCount * 6 * MINUTE_MS).text());
  for (const scanCount of range(10)) {
    const addedTimes = difference(
      await getTimesAfter(scanCount + 1),
      await getTimesAfter(scanCount),
    );
    expect(addedTimes).toHaveLength(1);
  }
});

test('an interval of a thousand years still gives 13 frames', () => {
  expect(getFrameTimes('1026-01-15T09:00:00Z/2026-01-15T12:00:00Z/PT1M')).toHaveLength(13);
});

test.each([
  '',
  '2026-01-15T09:00:00Z/2026-01-15T12:00:00Z/PT0M',
  '2026-01-15T12:00:00Z/2026-01-15T09:00:00Z/PT6M',
  '2026-13-45T09:00:00Z/2026-01-15T12:00:00Z/PT6M',
])('the interval "%s" is malformed', (interval) => {
  expect(() => getFrameTimes(interval)).toThrow(expect.objectContaining({ kind: 'malformed' }));
});

test("another layer's times are not used", () => {
  expect(() => parseScanTimes(XML, 'RADAR_1KM_RSNO')).toThrow(SourceError);
});

test('mutated capabilities give valid frame times or a SourceError', () => {
  const intervalIndex = XML.indexOf(INTERVAL);
  const edits = fc.record({
    index: fc.oneof(
      fc.nat(XML.length),
      fc.integer({ min: intervalIndex, max: intervalIndex + INTERVAL.length }),
    ),
    deleteCount: fc.constantFrom(0, 1, 1, 1, 5, XML.length),
    text: fc.oneof(
      fc.nat(9).map(String),
      fc.constantFrom('', '<', '/', '-', '<Layer/>'),
      fc.string(),
    ),
  });
  const applyEdit = (xml, { index, deleteCount, text }) =>
    xml.slice(0, index) + text + xml.slice(index + deleteCount);

  const property = fc.property(fc.array(edits, { minLength: 1, maxLength: 3 }), (editList) => {
    const [error, times] = attempt(() => parseFrameTimes(editList.reduce(applyEdit, XML)));
    if (error) {
      expect(error).toBeInstanceOf(SourceError);
      return;
    }
    expect(times.length).toBeGreaterThan(0);
    expect(times.length).toBeLessThanOrEqual(13);
    expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
    expect(times.map((time) => Date.parse(formatWmsTime(time)))).toEqual(times);
  });
  fc.assert(property, { seed: 20_260_115, numRuns: 1000 });
});

test.each([
  [-3, 'Just now'],
  [23, '23 min ago'],
  [65, '1 h 5 min ago'],
  [120, '2 h ago'],
])('a frame that is %i minutes old reads "%s"', (ageMinutes, expected) => {
  expect(formatFrameAge(NOW - ageMinutes * MINUTE_MS, NOW)).toBe(expected);
});
