import { difference, range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { RADAR_BANDS } from '@/core/radar/legend';
import { SAMPLE_POSITION } from '@/dev/scenario';
import { getWetness } from '@/dev/server/weather/fields';

import { CITIES } from '../../support/cities';
import { NOW, setUpSource } from './fixtures';

const TRANSPARENT = '#00000000';

/** From the sample position westward, through the approaching rain band. */
const TRANSECT = range(50).map((step) => ({
  ...SAMPLE_POSITION,
  lon: SAMPLE_POSITION.lon + 0.8 - step * 0.07,
}));

async function fetchSampleFrame(layer, frameIndex) {
  const { source, fetchPixels } = await setUpSource();
  const { time, tileTemplate } = (await source.fetchFrames(layer)).at(frameIndex);
  return { time, ...(await fetchPixels(tileTemplate, SAMPLE_POSITION)) };
}

test.each(['rain', 'snow'])('%s is drawn in several colors, all from the legend', async (layer) => {
  const colors = uniq((await fetchSampleFrame(layer, -1)).pixels);
  const legendColors = RADAR_BANDS.map(({ color }) => `${color}FF`);
  expect(colors.length).toBeGreaterThan(5);
  expect(difference(colors, legendColors)).toEqual([TRANSPARENT]);
});

test("echoes lie where the sample forecast's weather is wet", async () => {
  const { time, getPixelAt } = await fetchSampleFrame('rain', -1);
  const positions = TRANSECT.filter((position) => Math.abs(getWetness(position, time, NOW)) > 0.08);
  const expected = positions.map((position) => getWetness(position, time, NOW) > 0);
  expect(uniq(expected)).toHaveLength(2);
  expect(positions.map((position) => getPixelAt(position) !== TRANSPARENT)).toEqual(expected);
});

test('the rain band moves east during the loop', async () => {
  async function getLeadingEdgeLon(frameIndex) {
    const { getPixelAt } = await fetchSampleFrame('rain', frameIndex);
    return TRANSECT.find((position) => getPixelAt(position) !== TRANSPARENT).lon;
  }
  expect((await getLeadingEdgeLon(-1)) - (await getLeadingEdgeLon(0))).toBeGreaterThan(0.5);
});

test.each([
  ['iqaluit', '#B5B5B580'],
  ['toronto', TRANSPARENT],
  ['vancouver', TRANSPARENT],
])('the mask over %s is %s', async (cityId, expected) => {
  const { source, fetchPixels } = await setUpSource();
  const { getPixelAt } = await fetchPixels(source.maskTemplate, CITIES[cityId]);
  expect(getPixelAt(CITIES[cityId])).toBe(expected);
});
