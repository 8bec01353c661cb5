import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { selectImageArea } from '@/core/radar/imageArea';
import { toCoordinates, toMercator, WORLD_SIZE_M } from '@/core/radar/mercator';
import {
  deriveViewport,
  getHomeViewport,
  getMetersPerPoint,
  getViewBounds,
  MAX_ZOOM,
  MIN_ZOOM,
  toViewPoint,
  zoomViewport,
} from '@/core/radar/viewport';

import { CITIES } from '../../support/cities';
import { getPhoneArea, PHONE_LAYOUT } from './fixtures';

const HOME = getHomeViewport(CITIES.toronto, PHONE_LAYOUT);
const HOME_AREA = selectImageArea(HOME);
const CLEAR_AREA_CENTER = { left: expect.closeTo(195), top: expect.closeTo(322) };

function panEast(distancePt) {
  const x = HOME.center.x + distancePt * getMetersPerPoint(HOME.zoom);
  return { ...HOME, center: { ...HOME.center, x } };
}

test('a place is centered in the area that no control covers', () => {
  expect(toViewPoint(toMercator(CITIES.toronto), HOME)).toEqual(CLEAR_AREA_CENTER);
});

test('zooming stops at the limit and keeps the place where it is', () => {
  const viewport = zoomViewport(HOME, 9, PHONE_LAYOUT);
  expect(viewport.zoom).toBe(MAX_ZOOM);
  expect(toViewPoint(toMercator(CITIES.toronto), viewport)).toEqual(CLEAR_AREA_CENTER);
});

test("two coordinates from a map's projection give back its viewport", () => {
  const rightEdge = toCoordinates({ x: getViewBounds(HOME).maxX, y: HOME.center.y });
  const viewport = deriveViewport(toCoordinates(HOME.center), rightEdge, PHONE_LAYOUT);
  expect(viewport.zoom).toBeCloseTo(HOME.zoom, 6);
  expect(toViewPoint(toMercator(CITIES.toronto), viewport)).toEqual(CLEAR_AREA_CENTER);
});

test('a view across the antimeridian has the same zoom as one beside it', () => {
  const getZoom = (centerLon, edgeLon) =>
    deriveViewport({ lat: 52, lon: centerLon }, { lat: 52, lon: edgeLon }, PHONE_LAYOUT).zoom;
  expect(getZoom(179, -179)).toBeCloseTo(getZoom(170, 172));
});

test('a map without extent has no viewport', () => {
  expect(deriveViewport(CITIES.toronto, CITIES.toronto, PHONE_LAYOUT)).toBeUndefined();
});

test('positions a few kilometers apart request the same box', () => {
  expect(getPhoneArea({ lat: 43.712, lon: -79.399 })).toEqual(HOME_AREA);
});

test.each([
  ['a short pan', true, panEast(70)],
  ['half a zoom level', true, { ...HOME, zoom: HOME.zoom + 0.5 }],
  ['a long pan', false, panEast(200)],
  ['a whole zoom level', false, { ...HOME, zoom: HOME.zoom + 1 }],
])('after %s, reuse of the images is %s', (_, expected, viewport) => {
  expect(selectImageArea(viewport, HOME_AREA) === HOME_AREA).toBe(expected);
});

test('any view gets one image that serves it, with square pixels and at most 1024 a side', () => {
  const viewports = fc.record({
    center: fc
      .record({ lat: fc.integer({ min: -85, max: 85 }), lon: fc.integer({ min: -180, max: 180 }) })
      .map(toMercator),
    zoom: fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true }),
    width: fc.integer({ min: 300, max: 2600 }),
    height: fc.integer({ min: 300, max: 1600 }),
  });
  const property = fc.property(viewports, (viewport) => {
    const area = selectImageArea(viewport);
    const { minX, minY, maxX, maxY } = area.bounds;
    expect(selectImageArea(viewport, area)).toBe(area);
    expect(Math.max(area.width, area.height)).toBeLessThanOrEqual(1024);
    expect((maxX - minX) / area.width).toBeCloseTo((maxY - minY) / area.height, 1);
    expect(Math.max(-minX, -minY, maxX, maxY)).toBeLessThanOrEqual(WORLD_SIZE_M / 2);
  });
  fc.assert(property, { seed: 3857, numRuns: 500 });
});
