/** Reads a layer's scan times. GeoMet refuses any time that is not on this list. */
import { range } from 'es-toolkit/math';
import * as v from 'valibot';

import { MINUTE_MS, type Timestamp } from '@/core/time';

import { parseXml } from '../geomet/wms';
import { createResponseError } from './responseError';

/** Three hours at one scan a minute. It bounds the work for an absurdly long interval. */
const MAX_SCAN_COUNT = 181;

/** As in `2026-01-15T09:00:00Z/2026-01-15T12:00:00Z/PT6M`. */
const INTERVAL_PATTERN = /^([\d-]{10}T[\d:]{8}Z)\/([\d-]{10}T[\d:]{8}Z)\/PT([1-9]\d?)M$/;

interface Layer {
  Name?: { '#text': string };
  Dimension: { name: string; '#text': string }[];
  Layer: Layer[];
}

/** The XML parser yields an array only for an element that occurs more than once. */
function repeatedElement<TOutput>(schema: v.GenericSchema<unknown, TOutput>) {
  return v.pipe(
    v.optional(v.unknown(), []),
    v.transform((value) => [value].flat()),
    v.array(schema),
  );
}

const LayerSchema: v.GenericSchema<unknown, Layer> = v.object({
  Name: v.optional(v.object({ '#text': v.string() })),
  Dimension: repeatedElement(v.object({ name: v.string(), '#text': v.string() })),
  Layer: repeatedElement(v.lazy(() => LayerSchema)),
});

const CapabilitiesSchema = v.object({
  WMS_Capabilities: v.object({ Capability: v.object({ Layer: repeatedElement(LayerSchema) }) }),
});

function flattenLayers(layers: Layer[]): Layer[] {
  return layers.flatMap((layer) => [layer, ...flattenLayers(layer.Layer)]);
}

/** Returns no times for an invalid `interval`. */
function expandInterval(interval: string): Timestamp[] {
  const [, start = '', end = '', stepMinutes] = INTERVAL_PATTERN.exec(interval) ?? [];
  const startTime = Date.parse(start);
  const stepMs = Number(stepMinutes) * MINUTE_MS;
  const scanCount = Math.floor((Date.parse(end) - startTime) / stepMs) + 1;
  if (Number.isNaN(scanCount)) return [];
  const firstIndex = Math.max(0, scanCount - MAX_SCAN_COUNT);
  return range(firstIndex, scanCount).map((index) => startTime + index * stepMs);
}

/** Returns at least one time, in ascending order, or throws a `SourceError`. */
export function parseScanTimes(xml: string, layerName: string): Timestamp[] {
  const layers = parseXml(CapabilitiesSchema, xml)?.WMS_Capabilities.Capability.Layer ?? [];
  const layer = flattenLayers(layers).find(({ Name }) => Name?.['#text'] === layerName);
  const dimension = layer?.Dimension.find(({ name }) => name === 'time');
  const scanTimes = dimension ? expandInterval(dimension['#text']) : [];
  if (scanTimes.length === 0) throw createResponseError(xml, `a time list for ${layerName}`);
  return scanTimes;
}
