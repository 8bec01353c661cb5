import { readdirSync, readFileSync } from 'node:fs';

import { chunk, uniq } from 'es-toolkit';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';

import { fillTileTemplate } from '@/core/radar/imageArea';
import { RADAR_BANDS } from '@/core/radar/legend';

import { CITIES } from '../support/cities';
import { formatUtcTimes, getPhoneArea, setUpSource } from '../unit/radar/fixtures';
import { getRecordingPath } from './recordings';

const readBytes = (name) => readFileSync(getRecordingPath(`geomet-radar/${name}`));
const toDataUri = (name) => `data:image/png;base64,${readBytes(name).toString('base64')}`;

/** The real source, answered over HTTP with the recording that `getRecordingName` picks. */
async function setUpReplay(getRecordingName) {
  const { source, server } = await setUpSource();
  server.interceptResponses((url) => new Response(readBytes(getRecordingName(url.searchParams))));
  return source;
}

test('the recorded rain capabilities give 13 listed scans', async () => {
  const source = await setUpReplay(() => 'caps-rain-2026-11-17.xml');
  const frames = await source.fetchFrames('rain');
  expect(formatUtcTimes(frames.map(({ time }) => time))).toBe(
    '12:00 12:12 12:18 12:30 12:42 12:48 13:00 13:12 13:18 13:30 13:42 13:48 13:54',
  );
});

test('each frame of the recorded snow loop arrives byte for byte', async () => {
  const getFrameName = (instant) => `getmap-snow-2025-02-13/${instant.replaceAll(':', '-')}.png`;
  const source = await setUpReplay((params) =>
    params.has('TIME') ? getFrameName(params.get('TIME')) : 'caps-snow-2025-02-13.xml',
  );

  const frames = await source.fetchFrames('snow');

  expect(frames).toHaveLength(13);
  for (const { time, tileTemplate } of frames) {
    const uri = await source.fetchImage(
      fillTileTemplate(tileTemplate, getPhoneArea(CITIES.winnipeg)),
    );
    expect(uri).toBe(toDataUri(getFrameName(new Date(time).toISOString().replace('.000', ''))));
  }
});

test('recorded frames with a color palette are accepted', async () => {
  const source = await setUpReplay((params) => params.get('name'));
  const fileNames = readdirSync(getRecordingPath('geomet-radar/altered/bc-2026-07'));
  expect(fileNames).toHaveLength(23);
  for (const name of fileNames.map((fileName) => `altered/bc-2026-07/${fileName}`)) {
    expect(await source.fetchImage(`/geomet?name=${name}`)).toBe(toDataUri(name));
  }
});

test.each([
  ['exception-unknown-layer.xml', 'InvalidLayersParameter'],
  ['altered/exception-bad-time.xml', 'NoMatch'],
])('%s is a refusal, in place of either response', async (name, code) => {
  const source = await setUpReplay(() => name);
  const expected = { kind: 'refused', message: expect.stringContaining(code) };
  await expect(source.fetchFrames('rain')).rejects.toMatchObject(expected);
  await expect(source.fetchImage('/geomet')).rejects.toMatchObject(expected);
});

test("the precipitation type layer's capabilities are not taken for rain", async () => {
  const source = await setUpReplay(() => 'caps-type-2026-11-17.xml');
  await expect(source.fetchFrames('rain')).rejects.toMatchObject({ kind: 'malformed' });
});

test("the legend has the colors of the service's own, in order", () => {
  const { data } = PNG.sync.read(readBytes('legend-snow-discrete-2025-02-13.png'));
  const toColor = (rgba) => `#${Buffer.from(rgba).toString('hex', 0, 3).toUpperCase()}`;
  const bandColors = RADAR_BANDS.map(({ color }) => color);
  const colorsFromTop = uniq(chunk([...data], 4).map(toColor));
  expect(colorsFromTop.filter((color) => bandColors.includes(color))).toEqual(bandColors);
});
