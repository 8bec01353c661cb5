import { createPrivateKey, generateKeyPairSync } from 'node:crypto';

import { SignJWT } from 'jose';
import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '@/core/time';
import { SAMPLE_CREDENTIALS } from '@/dev/credentials';
import { SCENARIO_HEADER, TIME_HEADER } from '@/dev/scenario';
import { createSampleServer } from '@/dev/server/app';
import { parseServiceException } from '@/sources/geomet/wms';

const NOW = Date.parse('2026-05-13T14:20:00Z');
const { teamId, serviceId, keyId, privateKey } = SAMPLE_CREDENTIALS;
const app = createSampleServer({ clock: { now: () => NOW } });

function signToken({ header = {}, claims = {}, key = createPrivateKey(privateKey) }) {
  return new SignJWT({
    iss: teamId,
    sub: serviceId,
    iat: NOW / 1000,
    exp: NOW / 1000 + 60,
    ...claims,
  })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, id: `${teamId}.${serviceId}`, ...header })
    .sign(key);
}

async function requestWeather({
  position = '41.878/-87.63',
  params = {},
  scenario = {},
  token = {},
}) {
  const query = new URLSearchParams({
    dataSets: 'currentWeather,forecastDaily,forecastHourly,forecastNextHour,weatherAlerts',
    timezone: 'America/Chicago',
    ...params,
  });
  const headers = {
    Authorization: `Bearer ${await signToken(token)}`,
    [SCENARIO_HEADER]: JSON.stringify(scenario),
  };
  const response = await app.request(`/api/v1/weather/en/${position}?${query}`, { headers });
  return { status: response.status, body: await response.json() };
}

describe('WeatherKit', () => {
  test.each([
    ['another key', { key: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey }],
    ['another key id', { header: { kid: 'OTHER' } }],
    ['no id', { header: { id: undefined } }],
    ['a prefixed subject', { claims: { sub: `${teamId}.${serviceId}` } }],
    ['an extra claim', { claims: { aud: 'apple' } }],
    ['a future iat', { claims: { iat: NOW / 1000 + 600 } }],
    ['a past exp', { claims: { exp: NOW / 1000 - 1 } }],
  ])('refuses a token with %s', async (_, token) => {
    expect(await requestWeather({ token })).toEqual({
      status: 401,
      body: { reason: 'NOT_ENABLED' },
    });
  });

  test.each([
    [{ position: '91/0' }, 400],
    [{ params: { dataSets: 'weatherAlerts' } }, 400],
    [{ position: '41.878' }, 404],
  ])('answers %j with status %i', async (request, status) => {
    expect(await requestWeather(request)).toMatchObject({
      status,
      body: { status, timestamp: '2026-05-13T14:20:00Z' },
    });
  });

  test.each([
    [{ country: 'US' }, ['forecastNextHour', 'weatherAlerts']],
    [{ country: 'CA' }, ['weatherAlerts']],
    [{ countryCode: 'US' }, []],
  ])('with %j adds the data sets %j', async (params, expectedNames) => {
    const { body } = await requestWeather({ params, scenario: { hasAlerts: true } });
    expect(Object.keys(body).slice(3)).toEqual(expectedNames);
  });

  test('starts the hours at 22:00 yesterday', async () => {
    const { body } = await requestWeather({});
    expect(body.forecastHourly.hours[0].forecastStart).toBe('2026-05-13T03:00:00Z');
  });

  test.each([
    ['in Buffalo', { position: '42.886/-78.878' }, ['severe', 'moderate']],
    [
      'an hour after their issue',
      { scenario: { hasAlerts: true, alertsIssuedAt: NOW - HOUR_MS } },
      ['moderate'],
    ],
  ])('has the active alerts %s', async (_, request, expectedSeverities) => {
    const { body } = await requestWeather({ ...request, params: { country: 'US' } });
    expect(body.weatherAlerts.alerts.map(({ severity }) => severity)).toEqual(expectedSeverities);
  });
});

describe('GetFeatureInfo', () => {
  const VALID_PARAMS = {
    REQUEST: 'GetFeatureInfo',
    LAYERS: 'GDPS_15km_AirTemp_2m',
    QUERY_LAYERS: 'GDPS_15km_AirTemp_2m',
    CRS: 'EPSG:4326',
    BBOX: '49,-123.1,49.1,-123',
    WIDTH: '101',
    HEIGHT: '101',
    INFO_FORMAT: 'application/json',
    TIME: '2026-05-13T15:00:00Z',
  };

  test.each([
    ['milliseconds', { TIME: '2026-05-13T15:00:00.000Z' }, 'NoMatch'],
    ['an unlisted hour', { TIME: '2026-05-18T13:00:00Z' }, 'NoMatch'],
    ['an hour before the run', { TIME: '2026-05-12T21:00:00Z' }, 'NoMatch'],
    ['a retired layer', { LAYERS: 'GDPS.ETA_TT' }, 'InvalidLayersParameter'],
    ['the longitude first', { BBOX: '-123.1,49,-123,49.1' }, 'InvalidParameterValue'],
  ])('refuses %s as XML with status 200', async (_, params, code) => {
    const response = await app.request(
      `/geomet?${new URLSearchParams({ ...VALID_PARAMS, ...params })}`,
    );
    expect(response.status).toBe(200);
    expect(parseServiceException(await response.text())).toMatchObject({ code });
  });
});

test('a browser may send the custom headers', async () => {
  const requestedHeaders = `authorization,${SCENARIO_HEADER},${TIME_HEADER}`;
  const { headers } = await app.request('/api/v1/weather/en/0/0', {
    method: 'OPTIONS',
    headers: {
      Origin: 'http://localhost',
      'Access-Control-Request-Method': 'GET',
      'Access-Control-Request-Headers': requestedHeaders,
    },
  });
  expect(headers.get('Access-Control-Allow-Headers')).toBe(requestedHeaders);
});

test("a simulated fault is readable by a browser and dated with the request's time", async () => {
  const { headers } = await app.request('/api/v1/weather/en/0/0', {
    headers: { [TIME_HEADER]: '0', [SCENARIO_HEADER]: '{"weatherKitFault":"500"}' },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Date',
    date: 'Thu, 01 Jan 1970 00:00:00 GMT',
  });
});

test('other paths fall through to routes added later', async () => {
  const server = createSampleServer().get('*', (context) => context.text('index'));
  const response = await server.request('/places');
  expect(await response.text()).toBe('index');
});
