/** WeatherKit's REST API, mounted at `/api/v1`. */
import { Hono, type Context } from 'hono';
import * as v from 'valibot';

import { numberInRange } from '@/core/schema';

import { formatInstant } from '../format';
import { simulateFault } from '../request';
import { buildAlertCollection, buildAlertDetail } from './alerts';
import { buildCurrentWeather, buildDailyForecast, buildHourlyForecast } from './forecast';
import { buildNextHourForecast } from './nextHour';
import { isAuthorized } from './token';

const DATA_SET_BUILDERS = {
  currentWeather: buildCurrentWeather,
  forecastDaily: buildDailyForecast,
  forecastHourly: buildHourlyForecast,
  forecastNextHour: buildNextHourForecast,
  weatherAlerts: buildAlertCollection,
};

// Like Apple at its strictest, this ignores `countryCode` and refuses a request for alerts alone.
const WeatherParamsSchema = v.object({
  lat: v.pipe(v.string(), v.transform(Number), numberInRange(-90, 90)),
  lon: v.pipe(v.string(), v.transform(Number), numberInRange(-180, 180)),
  dataSets: v.pipe(v.string(), v.notValue('weatherAlerts')),
  timezone: v.string(),
  country: v.optional(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
});

function sendError(context: Context, status: 400 | 404) {
  const error = status === 400 ? 'Bad Request' : 'Not Found';
  const timestamp = formatInstant(context.var.sampleRequest.time);
  return context.json({ timestamp, status, error, message: error, path: context.req.path }, status);
}

export const weatherKitRoutes = new Hono()
  .use(simulateFault('weatherKitFault'))
  .use(async (context, next) => {
    const { time } = context.var.sampleRequest;
    if (await isAuthorized(context.req.header('Authorization'), time)) return next();
    return context.json({ reason: 'NOT_ENABLED' }, 401);
  })
  .get('/weather/:language/:lat/:lon', (context) => {
    const params = v.safeParse(WeatherParamsSchema, {
      ...context.req.query(),
      ...context.req.param(),
    });
    if (!params.success) return sendError(context, 400);

    const { lat, lon, dataSets, timezone, country } = params.output;
    const query = { position: { lat, lon }, timezone, country, request: context.var.sampleRequest };
    const entries = Object.entries(DATA_SET_BUILDERS)
      .filter(([name]) => dataSets.split(',').includes(name))
      .map(([name, buildDataSet]) => [name, buildDataSet(query)]);
    return context.json(Object.fromEntries(entries));
  })
  .get('/weatherAlert/:language/:id', (context) => {
    const id = context.req.param('id');
    if (!v.is(v.pipe(v.string(), v.uuid()), id)) return sendError(context, 400);
    const detail = buildAlertDetail(id);
    return detail ? context.json(detail) : sendError(context, 404);
  })
  .all('*', (context) => sendError(context, 404));
