/** One model value: a WMS GetFeatureInfo request for one layer, time and grid point. */
import { clamp } from 'es-toolkit/math';
import * as v from 'valibot';

import { SourceError } from '@/core/errors';
import { roundCoordinates, type Coordinates } from '@/core/geo';
import { lenientOptional, parseJson } from '@/core/schema';
import { floorTime, HOUR_MS, type Timestamp } from '@/core/time';

import type { HttpClient } from '../../http';
import { getBoundingBox, PointSchema } from '../geometry';
import { formatWmsTime, parseServiceException, WMS_BASE_PARAMS, WMS_PATH } from '../wms';
import { GRID_SPACING_DEG, MODEL_LAYERS } from './layers';
import type { ModelQuery } from './plan';

const RUN_INTERVAL_MS = 12 * HOUR_MS;
/** No model run is published sooner than this after its start. */
const MIN_RUN_DELAY_MS = 3 * HOUR_MS;
/** GeoMet searches nearby pixels for a non-empty cell, so the pixels are kept small. */
const IMAGE_PARAMS = { WIDTH: 101, HEIGHT: 101, I: 50, J: 50 };
const BOX_RADIUS_DEG = 0.05;
/** In grid cells. A feature farther away than this belongs to a neighboring cell. */
const MAX_FEATURE_OFFSET = 0.6;

/** The nearest point of the model's grid whose box crosses neither a pole nor the antimeridian. */
export function getGridPoint({ lat, lon }: Coordinates): Coordinates {
  const snapDegrees = (degrees: number, limit: number) =>
    clamp(Math.round(degrees / GRID_SPACING_DEG) * GRID_SPACING_DEG, -limit, limit);
  return roundCoordinates({
    lat: snapDegrees(lat, 90 - GRID_SPACING_DEG),
    lon: snapDegrees(lon, 180 - GRID_SPACING_DEG),
  });
}

/** A time before the start of the newest run exists only in an earlier run. */
function getReferenceTime(time: Timestamp, now: Timestamp): string | undefined {
  const newestRunStart = floorTime(now - MIN_RUN_DELAY_MS, RUN_INTERVAL_MS);
  return time < newestRunStart ? formatWmsTime(floorTime(time, RUN_INTERVAL_MS)) : undefined;
}

function getOffsetDeg(from: Coordinates, to: Coordinates): number {
  const lonOffsetDeg = Math.abs(to.lon - from.lon);
  return Math.max(Math.abs(to.lat - from.lat), Math.min(lonOffsetDeg, 360 - lonOffsetDeg));
}

/** Resolves to the value in the app's unit, or to `null` if the model has none there and then. */
export async function fetchModelValue(
  client: HttpClient,
  gridPoint: Coordinates,
  { quantity, time }: ModelQuery,
  now: Timestamp,
): Promise<number | null> {
  const {
    name,
    schema,
    emptyValue = null,
    gridSpacingDeg = GRID_SPACING_DEG,
  } = MODEL_LAYERS[quantity];
  const { south, west, north, east } = getBoundingBox(gridPoint, BOX_RADIUS_DEG);
  const params = {
    ...WMS_BASE_PARAMS,
    REQUEST: 'GetFeatureInfo',
    LAYERS: name,
    QUERY_LAYERS: name,
    CRS: 'EPSG:4326',
    BBOX: [south, west, north, east].join(','),
    ...IMAGE_PARAMS,
    INFO_FORMAT: 'application/json',
    TIME: formatWmsTime(time),
    DIM_REFERENCE_TIME: getReferenceTime(time, now),
  };
  const body = await client.getText(WMS_PATH, { params });
  if (parseJson(v.strictObject({}), body)) return emptyValue;

  const FeatureSchema = v.object({
    geometry: lenientOptional(PointSchema),
    properties: v.object({ value: schema }),
  });
  const response = parseJson(v.object({ features: v.array(FeatureSchema) }), body);
  if (!response) {
    const exception = parseServiceException(body);
    if (exception?.code === 'NoMatch') return null;
    if (exception) throw new SourceError('refused', `Layer ${name} failed: ${exception.message}`);
    throw new SourceError('malformed', `Layer ${name} returned no valid value`);
  }

  const feature = response.features.find(
    ({ geometry = gridPoint }) =>
      getOffsetDeg(gridPoint, geometry) <= MAX_FEATURE_OFFSET * gridSpacingDeg,
  );
  return feature?.properties.value ?? emptyValue;
}
