/** A stateless server that answers on the providers' own paths, in their formats. */
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import type { Clock } from '@/core/time';

import { collectionRoutes } from './geomet/collections';
import { handleFeatureInfo } from './geomet/featureInfo';
import { handleRadarRequest } from './radar/routes';
import { parseSampleRequest } from './request';
import { weatherKitRoutes } from './weatherkit/routes';

const PROVIDER_PATHS = ['/api/v1/*', '/collections/*', '/geomet'];
const PREFLIGHT_MAX_AGE_S = 3600;

/** Requests for any other path fall through to routes that the caller adds. */
export function createSampleServer({ clock = Date }: { clock?: Clock } = {}): Hono {
  const app = new Hono();
  for (const path of PROVIDER_PATHS) {
    app.use(path, cors({ exposeHeaders: ['Date'], maxAge: PREFLIGHT_MAX_AGE_S }));
    app.use(path, parseSampleRequest(clock));
  }
  app.route('/api/v1', weatherKitRoutes);
  app.route('/collections', collectionRoutes);
  app.get('/geomet', handleRadarRequest, handleFeatureInfo);
  return app;
}
