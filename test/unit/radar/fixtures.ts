import { PNG } from 'pngjs';

import { fillTileTemplate, selectImageArea } from '@/core/radar/imageArea';
import { toMercator } from '@/core/radar/mercator';
import { getHomeViewport } from '@/core/radar/viewport';
import { createRadarSource } from '@/sources/radar/radarSource';

import { startSampleServer } from '../../support/sampleServer';

export const NOW = Date.parse('2026-01-15T12:05:00Z');

export const PHONE_LAYOUT = {
  width: 390,
  height: 844,
  padding: { top: 80, right: 0, bottom: 280, left: 0 },
};

export const formatUtcTimes = (times) =>
  times.map((time) => new Date(time).toISOString().slice(11, 16)).join(' ');

export const getPhoneArea = (position) => selectImageArea(getHomeViewport(position, PHONE_LAYOUT));

/** The real source against the sample server. */
export async function setUpSource(scenario = {}) {
  const server = await startSampleServer({ now: () => NOW }, scenario);
  const source = createRadarSource(server.client);

  /** Downloads the image around `position`. Its pixels are strings such as `#99CCFFFF`. */
  async function fetchPixels(tileTemplate, position) {
    const area = getPhoneArea(position);
    const uri = await source.fetchImage(fillTileTemplate(tileTemplate, area));
    const { data, width, height } = PNG.sync.read(Buffer.from(uri.split(',')[1], 'base64'));
    const pixels = data
      .toString('hex')
      .toUpperCase()
      .match(/.{8}/g)
      .map((rgba) => `#${rgba}`);

    function getPixelAt(coordinates) {
      const { x, y } = toMercator(coordinates);
      const { minX, minY, maxX, maxY } = area.bounds;
      const row = Math.floor(((maxY - y) / (maxY - minY)) * height);
      return pixels[row * width + Math.floor(((x - minX) / (maxX - minX)) * width)];
    }
    return { pixels, getPixelAt };
  }

  return { server, source, fetchPixels };
}
