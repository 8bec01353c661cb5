/** The North American radar composite of MSC GeoMet. */
import pLimit from 'p-limit';

import { selectFrameTimes } from '@/core/radar/frameTimes';
import type { RadarSource } from '@/core/radar/types';

import { formatWmsTime, WMS_BASE_PARAMS, WMS_PATH } from '../geomet/wms';
import type { HttpClient } from '../http';
import { parseScanTimes } from './capabilities';
import { toPngDataUri } from './png';

const MAX_CONCURRENT_DOWNLOADS = 3;

const LAYER_PARAMS = {
  rain: { LAYERS: 'RADAR_1KM_RRAI', STYLES: 'Radar-Rain_Dis-14colors' },
  snow: { LAYERS: 'RADAR_1KM_RSNO', STYLES: 'Radar-Snow_Dis-14colors' },
};

// Without a `TIME` this is the newest coverage, and its URL stays the same from scan to scan.
const MASK_PARAMS = { LAYERS: 'RADAR_COVERAGE_RRAI.INV', STYLES: 'Radar-Coverage_Inv-LightGray' };

// The query is joined unescaped, which keeps the braces of the placeholders.
function createTileTemplate(layerParams: Record<string, string>): string {
  const params = {
    ...WMS_BASE_PARAMS,
    REQUEST: 'GetMap',
    CRS: 'EPSG:3857',
    BBOX: '{minX},{minY},{maxX},{maxY}',
    WIDTH: '{width}',
    HEIGHT: '{height}',
    FORMAT: 'image/png',
    TRANSPARENT: 'TRUE',
    ...layerParams,
  };
  const pairs = Object.entries(params).map(([name, value]) => `${name}=${value}`);
  return `${WMS_PATH}?${pairs.join('&')}`;
}

export function createRadarSource(client: HttpClient): RadarSource {
  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);

  return {
    maskTemplate: createTileTemplate(MASK_PARAMS),

    async fetchFrames(layer, signal) {
      const layerParams = LAYER_PARAMS[layer];
      const params = { ...WMS_BASE_PARAMS, REQUEST: 'GetCapabilities', LAYER: layerParams.LAYERS };
      const xml = await client.getText(WMS_PATH, { params, signal });
      return selectFrameTimes(parseScanTimes(xml, layerParams.LAYERS)).map((time) => ({
        time,
        layer,
        tileTemplate: createTileTemplate({ ...layerParams, TIME: formatWmsTime(time) }),
      }));
    },

    // A download that is aborted while it waits in the queue is never sent.
    async fetchImage(url, signal) {
      return toPngDataUri(await limitDownloads(() => client.getBytes(url, { signal })));
    },
  };
}
