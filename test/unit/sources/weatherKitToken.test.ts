import { createPublicKey, generateKeyPairSync } from 'node:crypto';

import { jwtVerify } from 'jose';
import { describe, expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { SAMPLE_CREDENTIALS } from '@/dev/credentials';
import { readWeatherKitCredentials } from '@/sources/weatherkit/credentials';
import { createTokenCache } from '@/sources/weatherkit/token';

import { CHICAGO, setUpProvider, TORONTO, HIDDEN, VISIBLE } from './fixtures';

const NOW = Date.parse('2026-05-13T14:20:00Z');
const PEM = SAMPLE_CREDENTIALS.privateKey;
const ENV = {
  WEATHERKIT_TEAM_ID: 'TEAM',
  WEATHERKIT_SERVICE_ID: 'com.example.service',
  WEATHERKIT_KEY_ID: 'KEY',
  WEATHERKIT_PRIVATE_KEY: PEM,
};

describe('credentials', () => {
  test('are absent if no variable has a value', () => {
    expect(readWeatherKitCredentials({ WEATHERKIT_KEY_ID: ' ' })).toBeUndefined();
  });

  test('name the missing variable', () => {
    expect(() => readWeatherKitCredentials({ ...ENV, WEATHERKIT_KEY_ID: '' })).toThrow(
      /set WEATHERKIT_KEY_ID$/,
    );
  });

  test.each([
    ['as a PEM file', PEM],
    ['bare', PEM.split('\n').slice(1, -1).join('')],
    ['with \\n escapes', PEM.replaceAll('\n', '\\n')],
    ['with CRLF', PEM.replaceAll('\n', '\r\n')],
  ])('sign with a key pasted %s', async (_, key) => {
    const credentials = readWeatherKitCredentials({ ...ENV, WEATHERKIT_PRIVATE_KEY: key });
    const token = await createTokenCache(credentials!)(NOW);

    const result = await jwtVerify(token, createPublicKey(PEM), { currentDate: new Date(NOW) });
    expect(result.protectedHeader).toEqual({
      alg: 'ES256',
      kid: 'KEY',
      id: 'TEAM.com.example.service',
    });
    expect(result.payload).toEqual({
      iss: 'TEAM',
      sub: 'com.example.service',
      iat: NOW / 1000 - 120,
      exp: NOW / 1000 + 3480,
    });
  });

  const otherCurveKey = generateKeyPairSync('ec', { namedCurve: 'secp256k1' }).privateKey;
  test.each([
    ['cut short', PEM.slice(0, 90)],
    ['not base64', 'not a key!'],
    ['on another curve', String(otherCurveKey.export({ type: 'pkcs8', format: 'pem' }))],
  ])('name the variable and not the value of a key that is %s', (_, key) => {
    expect(() => readWeatherKitCredentials({ ...ENV, WEATHERKIT_PRIVATE_KEY: key })).toThrow(
      new Error(
        'WEATHERKIT_PRIVATE_KEY is not a PKCS#8 P-256 key: set it to the text of the .p8 file',
      ),
    );
  });
});

describe('the token', () => {
  test('is reused until near its expiry', async () => {
    const getToken = createTokenCache(SAMPLE_CREDENTIALS);
    expect(await getToken(NOW)).toBe(await getToken(NOW + 49 * MINUTE_MS));
  });

  test.each([51, -5])('is signed again after the clock moves by %i minutes', async (minutes) => {
    const getToken = createTokenCache(SAMPLE_CREDENTIALS);
    expect(await getToken(NOW)).not.toBe(await getToken(NOW + minutes * MINUTE_MS));
  });
});

describe('a 401', () => {
  test.each([2, -2])('costs one retry in all if the device clock is off by %i h', async (hours) => {
    const { clock, createProvider, takeRequestCounts } = await setUpProvider();
    const provider = createProvider({ clock: { now: () => clock.now() + hours * HOUR_MS } });

    await provider.fetchForecast(CHICAGO, VISIBLE);
    await provider.fetchForecast(CHICAGO, VISIBLE);

    expect(takeRequestCounts()).toEqual({ weatherKit: 3, geoMetApi: 0, geoMetWms: 0 });
  });

  test('is not retried if the clocks agree', async () => {
    const { provider, takeRequestCounts } = await setUpProvider({
      scenario: { weatherKitFault: '401' },
    });
    await provider.fetchForecast(TORONTO, HIDDEN);
    expect(takeRequestCounts().weatherKit).toBe(1);
  });
});
