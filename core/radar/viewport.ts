/** Converts between the map view, in points from its top left corner, and Mercator meters. */
import { clamp } from 'es-toolkit/math';

import type { Coordinates } from '../geo';
import {
  getBoundsCenter,
  toMercator,
  WORLD_SIZE_M,
  type Bounds,
  type MercatorPoint,
} from './mercator';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 10;
const PLACE_ZOOM = 7;

/** The width of the world at zoom 0. */
const WORLD_SIZE_PT = 256;
const NORTH_AMERICA_CENTER = { lat: 45, lon: -96 };

export interface Size {
  width: number;
  height: number;
}

interface ViewPoint {
  left: number;
  top: number;
}

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapLayout extends Size {
  /** The edges that controls cover. */
  padding: EdgeInsets;
}

export interface Viewport extends Size {
  /** The center of the whole view, padding included. */
  center: MercatorPoint;
  /** A web map zoom level, which may be fractional. */
  zoom: number;
}

const NO_PADDING: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export const getMetersPerPoint = (zoom: number) => WORLD_SIZE_M / WORLD_SIZE_PT / 2 ** zoom;

export function toViewPoint(point: MercatorPoint, viewport: Viewport): ViewPoint {
  const { center, zoom, width, height } = viewport;
  return {
    left: width / 2 + (point.x - center.x) / getMetersPerPoint(zoom),
    top: height / 2 - (point.y - center.y) / getMetersPerPoint(zoom),
  };
}

/** What `viewport` shows inside `padding`. */
export function getViewBounds(viewport: Viewport, padding = NO_PADDING): Bounds {
  const { center, zoom, width, height } = viewport;
  const metersPerPoint = getMetersPerPoint(zoom);
  return {
    minX: center.x - (width / 2 - padding.left) * metersPerPoint,
    minY: center.y - (height / 2 - padding.bottom) * metersPerPoint,
    maxX: center.x + (width / 2 - padding.right) * metersPerPoint,
    maxY: center.y + (height / 2 - padding.top) * metersPerPoint,
  };
}

/** Puts `focus` in the middle of the part of the view that no control covers. */
function centerViewport(focus: MercatorPoint, zoom: number, layout: MapLayout): Viewport {
  const { width, height, padding } = layout;
  const center = {
    x: focus.x + ((padding.right - padding.left) / 2) * getMetersPerPoint(zoom),
    y: focus.y + ((padding.top - padding.bottom) / 2) * getMetersPerPoint(zoom),
  };
  return { center, zoom, width, height };
}

/** The surroundings of `position`, or the continent if there is none. */
export function getHomeViewport(position: Coordinates | undefined, layout: MapLayout): Viewport {
  return position
    ? centerViewport(toMercator(position), PLACE_ZOOM, layout)
    : centerViewport(toMercator(NORTH_AMERICA_CENTER), MIN_ZOOM, layout);
}

export function zoomViewport(viewport: Viewport, zoomDelta: number, layout: MapLayout): Viewport {
  const focus = getBoundsCenter(getViewBounds(viewport, layout.padding));
  return centerViewport(focus, clamp(viewport.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM), layout);
}

/**
 * The viewport of a view that has `center` in its middle and `rightEdge` level with it. Returns
 * `undefined` if the two coincide, as they do on a map that is not laid out yet.
 */
export function deriveViewport(
  center: Coordinates,
  rightEdge: Coordinates,
  size: Size,
): Viewport | undefined {
  // The modulo covers a view that spans the antimeridian.
  const spanDeg = 2 * ((rightEdge.lon - center.lon + 360) % 360);
  const zoom = Math.log2((360 / spanDeg) * (size.width / WORLD_SIZE_PT));
  if (!Number.isFinite(zoom)) return undefined;
  return { center: toMercator(center), zoom, width: size.width, height: size.height };
}
