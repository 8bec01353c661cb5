/** Recorded point responses. They come from regional models, which share the global one's format. */
import { expect, test } from 'vitest';

import { fetchModelValue, getGridPoint } from '@/sources/geomet/model/featureInfo';
import { MODEL_LAYERS } from '@/sources/geomet/model/layers';

import { createStubClient } from '../unit/sources/fixtures';
import { readRecording } from './recordings';

const WHISTLER = getGridPoint({ lat: 50.12, lon: -122.96 });
const NOW = Date.parse('2026-11-16T00:00Z');

function fetchRecordedValue(path, quantity) {
  const client = createStubClient(() => readRecording(path));
  return fetchModelValue(client, WHISTLER, { quantity, time: NOW }, NOW);
}

test.each([
  ['an amount', 'RDPS_Snow-Accum6h_2026-11-16T18Z', 'precipMmH', 0.27465999],
  ['an amount from a cell 12 km away', 'RDPS_Snow-Accum6h_2026-11-16T00Z', 'precipMmH', 0],
  ['a probability', 'HRDPS-WEonG_BlowingSnow-Prob_2026-11-16T00Z', 'precipChance', 0],
])('%s', async (_, name, quantity, expected) => {
  expect(await fetchRecordedValue(`geomet-forecast/featureinfo_${name}.json`, quantity)).toBe(
    expected,
  );
});

test('an unlisted time has no value', async () => {
  expect(
    await fetchRecordedValue('geomet-radar/altered/exception-bad-time.xml', 'precipMmH'),
  ).toBeNull();
});

test('an unknown layer is a refusal', async () => {
  await expect(
    fetchRecordedValue('geomet-radar/exception-unknown-layer.xml', 'temperatureC'),
  ).rejects.toMatchObject({
    kind: 'refused',
    message: expect.stringContaining('Layer not available'),
  });
});

test("every layer name is in ECCC's layer list", () => {
  const listedNames = readRecording('geomet-forecast/layer-names_2026-07-31_derived.txt').split(
    '\n',
  );
  const names = Object.values(MODEL_LAYERS).map(({ name }) => name);
  expect(names.filter((name) => !listedNames.includes(name))).toEqual([]);
});
