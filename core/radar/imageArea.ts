/**
 * Each frame is one image of the whole view. Its box is snapped to a grid, so that nearby views
 * share their images and no request reveals a position.
 */
import { clamp } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

import { containsBounds, WORLD_SIZE_M, type Bounds } from './mercator';
import { getMetersPerPoint, getViewBounds, type Size, type Viewport } from './viewport';

const GRID_CELL_PT = 64;
/** The image is this much wider and taller than the view, so a short pan needs no request. */
const OVERSCAN_FACTOR = 1.4;
/** Keeps the decoded images of one loop under 60 MB. */
const MAX_IMAGE_SIDE_PX = 1024;
/** Just under a twofold change of scale. */
const MAX_ZOOM_DIFFERENCE = 0.9;

/** The ground that an image shows, and its size in pixels. */
export interface ImageArea extends Size {
  bounds: Bounds;
  /** The whole zoom level whose grid `bounds` lies on. */
  zoom: number;
}

const clampToWorld = (bounds: Bounds): Bounds =>
  mapValues(bounds, (meters) => clamp(meters, -WORLD_SIZE_M / 2, WORLD_SIZE_M / 2));

function createImageArea(viewport: Viewport): ImageArea {
  const zoom = Math.round(viewport.zoom);
  const cellSizeM = GRID_CELL_PT * getMetersPerPoint(zoom);
  const { minX, minY, maxX, maxY } = clampToWorld(
    getViewBounds({
      ...viewport,
      width: viewport.width * OVERSCAN_FACTOR,
      height: viewport.height * OVERSCAN_FACTOR,
    }),
  );
  const cells = {
    minX: Math.floor(minX / cellSizeM),
    minY: Math.floor(minY / cellSizeM),
    maxX: Math.ceil(maxX / cellSizeM),
    maxY: Math.ceil(maxY / cellSizeM),
  };
  const columnCount = cells.maxX - cells.minX;
  const rowCount = cells.maxY - cells.minY;
  const maxCellSizePx = Math.floor(MAX_IMAGE_SIDE_PX / Math.max(columnCount, rowCount));
  const cellSizePx = Math.min(GRID_CELL_PT, maxCellSizePx);
  return {
    bounds: mapValues(cells, (index) => Math.round(index * cellSizeM)),
    width: columnCount * cellSizePx,
    height: rowCount * cellSizePx,
    zoom,
  };
}

/** Returns `currentArea` itself for as long as its images serve `viewport`. */
export function selectImageArea(viewport: Viewport, currentArea?: ImageArea): ImageArea {
  const isReusable =
    currentArea &&
    Math.abs(viewport.zoom - currentArea.zoom) < MAX_ZOOM_DIFFERENCE &&
    containsBounds(currentArea.bounds, clampToWorld(getViewBounds(viewport)));
  return isReusable ? currentArea : createImageArea(viewport);
}

/** Replaces `{minX}`, `{minY}`, `{maxX}`, `{maxY}`, `{width}` and `{height}`. */
export function fillTileTemplate(tileTemplate: string, area: ImageArea): string {
  return Object.entries({ ...area.bounds, width: area.width, height: area.height }).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, String(value)),
    tileTemplate,
  );
}
