/** GeoMet's radar layers. Like the real service, it refuses an unlisted time or style. */
import type { MiddlewareHandler } from 'hono';

import type { RadarLayer } from '@/core/radar/types';
import type { Timestamp } from '@/core/time';

import { applyFault } from '../request';
import { createWmsException, getWmsParams } from '../wms';
import { createCapabilities, listScanInstants } from './capabilities';
import { drawMask } from './coverage';
import { drawEchoes } from './echoes';
import { createPngResponse, parseRaster } from './raster';

type WmsParams = ReturnType<typeof getWmsParams>;

const LAYERS = new Map<string, { kind: RadarLayer | 'mask'; style: string }>([
  ['RADAR_1KM_RRAI', { kind: 'rain', style: 'Radar-Rain_Dis-14colors' }],
  ['RADAR_1KM_RSNO', { kind: 'snow', style: 'Radar-Snow_Dis-14colors' }],
  ['RADAR_COVERAGE_RRAI.INV', { kind: 'mask', style: 'Radar-Coverage_Inv-LightGray' }],
]);

function createRadarResponse(layerName: string, params: WmsParams, requestTime: Timestamp) {
  const layer = LAYERS.get(layerName);
  if (!layer) return createWmsException('InvalidLayersParameter', 'layer', 'Layer not available');
  if (params.REQUEST === 'GetCapabilities') return createCapabilities(layerName, requestTime);

  const raster = parseRaster(params);
  const scanInstants = listScanInstants(requestTime);
  const instant = params.TIME ?? scanInstants.at(-1);
  if (!raster) return createWmsException('InvalidParameterValue', 'bbox', 'Invalid box or size');
  if (params.CRS !== 'EPSG:3857') return createWmsException('InvalidCRS', 'crs', 'Invalid CRS');
  if (params.STYLES !== layer.style) {
    return createWmsException('StyleNotDefined', 'styles', 'Style not defined');
  }
  if (!instant || !scanInstants.includes(instant)) {
    return createWmsException('NoMatch', 'time', 'Date and time invalid');
  }

  const pixels =
    layer.kind === 'mask'
      ? drawMask(raster)
      : drawEchoes(raster, layer.kind, Date.parse(instant), requestTime);
  return createPngResponse(raster, pixels);
}

/** Passes on every WMS request that names no radar layer. */
export const handleRadarRequest: MiddlewareHandler = async (context, next) => {
  const params = getWmsParams(context);
  const layerName = params.LAYERS ?? params.LAYER;
  if (!layerName?.startsWith('RADAR_')) return next();
  const { time, scenario } = context.var.sampleRequest;
  return applyFault(scenario.radarFault, () => createRadarResponse(layerName, params, time));
};
