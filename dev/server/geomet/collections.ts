/** GeoMet's OGC API, mounted at `/collections`. */
import { Hono, type Context } from 'hono';

import { simulateFault } from '../request';
import { buildAlertFeatures } from './alerts';
import { parseBoxCenter } from './boundingBox';
import { buildCityPage, buildSiteFeature } from './cityPage';
import { SITES } from './sites';

const DEFAULT_LIMIT = 500;
/** A nested property needs its dotted name; plain `name` is refused. */
const SITE_LIST_PROPERTIES = ['identifier', 'name.en', 'name.fr'];

function sendFeatures(context: Context, matchedFeatures: object[]) {
  const features = matchedFeatures.slice(0, Number(context.req.query('limit') ?? DEFAULT_LIMIT));
  return context.json({
    type: 'FeatureCollection',
    features,
    numberMatched: matchedFeatures.length,
    numberReturned: features.length,
    timeStamp: new Date(context.var.sampleRequest.time).toISOString(),
  });
}

const sendInvalidParameter = (context: Context, name: string) =>
  context.json({ code: 'InvalidParameterValue', description: `Invalid ${name}` }, 400);

export const collectionRoutes = new Hono()
  .use(simulateFault('geoMetFault'))
  .use(async (context, next) =>
    context.req.query('f') === 'json' ? next() : sendInvalidParameter(context, 'f'),
  )
  .get('/citypageweather-realtime/items', (context) => {
    const properties = (context.req.query('properties') ?? '').split(',');
    if (!properties.every((name) => SITE_LIST_PROPERTIES.includes(name))) {
      return sendInvalidParameter(context, 'properties');
    }
    const features = SITES.map((site) => buildSiteFeature(site));
    return sendFeatures(context, features);
  })
  .get('/citypageweather-realtime/items/:id', (context) => {
    const site = SITES.find(({ id }) => id === context.req.param('id'));
    if (!site) return context.json({ code: 'NotFound', description: 'identifier not found' }, 404);
    return context.json(buildCityPage(site, context.var.sampleRequest));
  })
  .get('/weather-alerts/items', (context) => {
    const center = parseBoxCenter(context.req.query('bbox'), 'lon-first');
    if (!center) return sendInvalidParameter(context, 'bbox');
    return sendFeatures(context, buildAlertFeatures(center, context.var.sampleRequest));
  });
