/** WMS GetFeatureInfo on the model layers: one layer at one time and point. */
import { round } from 'es-toolkit';
import type { MiddlewareHandler } from 'hono';

import { floorTime, HOUR_MS, type Timestamp } from '@/core/time';

import { formatInstant } from '../format';
import { applyFault, type SampleRequest } from '../request';
import { createWmsException, getWmsParams } from '../wms';
import { parseBoxCenter } from './boundingBox';
import { SAMPLE_LAYERS } from './layers';

const RUN_INTERVAL_MS = 12 * HOUR_MS;
const RUN_DELAY_MS = 5 * HOUR_MS;

/** `NaN` unless `text` is a whole UTC hour without milliseconds. */
const parseHour = (text = '') =>
  /^\d{4}-\d\d-\d\dT\d\d:00:00Z$/.test(text) ? Date.parse(text) : NaN;

/** The start of the requested run, if it is one of the newest three. The newest is the default. */
function findRunStart(referenceTime: string | undefined, now: Timestamp): Timestamp | undefined {
  const newestStart = floorTime(now - RUN_DELAY_MS, RUN_INTERVAL_MS);
  if (referenceTime === undefined) return newestStart;
  const runStarts = [0, 1, 2].map((runIndex) => newestStart - runIndex * RUN_INTERVAL_MS);
  return runStarts.find((start) => start === parseHour(referenceTime));
}

function buildResponse(params: ReturnType<typeof getWmsParams>, request: SampleRequest): Response {
  const layer = SAMPLE_LAYERS.get(params.LAYERS);
  if (!layer || params.QUERY_LAYERS !== params.LAYERS) {
    return createWmsException('InvalidLayersParameter', 'layers', 'Layer not available');
  }
  const center = parseBoxCenter(params.BBOX, 'lat-first');
  if (!center || params.CRS !== 'EPSG:4326' || params.INFO_FORMAT !== 'application/json') {
    return createWmsException(
      'InvalidParameterValue',
      'request',
      'Invalid BBOX, CRS or INFO_FORMAT',
    );
  }
  if (!(Number(params.WIDTH) > 1 && Number(params.HEIGHT) > 1)) {
    return new Response('Internal Server Error', { status: 500 });
  }

  const time = parseHour(params.TIME);
  const runStart = findRunStart(params.DIM_REFERENCE_TIME, request.time) ?? NaN;
  if (!(time >= runStart && layer.hasStep((time - runStart) / HOUR_MS))) {
    return createWmsException('NoMatch', 'time', 'time outside valid hours');
  }

  const snapDegrees = (degrees: number) =>
    round(Math.round(degrees / layer.gridSpacingDeg) * layer.gridSpacingDeg, 4);
  const cell = { lat: snapDegrees(center.lat), lon: snapDegrees(center.lon) };
  const value = layer.getValue(cell, time, request);
  if (value === undefined) return Response.json({});

  const feature = {
    type: 'Feature',
    id: `${params.LAYERS}(${cell.lon},${cell.lat})`,
    geometry: { type: 'Point', coordinates: [cell.lon, cell.lat] },
    properties: {
      value: round(value, 5),
      time: params.TIME,
      dim_reference_time: formatInstant(runStart),
    },
  };
  const body = { type: 'FeatureCollection', layer: params.LAYERS, features: [feature] };
  // The real service can label its JSON as HTML.
  return new Response(JSON.stringify(body), { headers: { 'Content-Type': 'text/html' } });
}

/** Passes every other `REQUEST` on to the next handler. */
export const handleFeatureInfo: MiddlewareHandler = async (context, next) => {
  const params = getWmsParams(context);
  if (params.REQUEST !== 'GetFeatureInfo') return next();

  const request = context.var.sampleRequest;
  return applyFault(request.scenario.geoMetFault, () => buildResponse(params, request));
};
