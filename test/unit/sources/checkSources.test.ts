import { expect, test } from 'vitest';

import { SAMPLE_CREDENTIALS } from '@/dev/credentials';
import { checkSources } from '@/scripts/live/checkSources';

import { failLayer, setUpProvider } from './fixtures';

test('the live check passes if every source answers', async () => {
  const { clients, clock } = await setUpProvider();
  const { report, exitCode } = await checkSources({
    clients,
    clock,
    credentials: SAMPLE_CREDENTIALS,
  });
  expect(report).toMatch(/^ok +weatherkit Chicago: .+ 7 days, 168 hours/m);
  expect(report).toMatch(/^ok +geomet-city-page Toronto: /m);
  expect(report).toMatch(/^ok +geomet-model Paris: /m);
  expect(exitCode).toBe(0);
});

test('the live check skips WeatherKit without credentials', async () => {
  const { clients, clock } = await setUpProvider();
  const { report, exitCode } = await checkSources({ clients, clock });
  expect(report).toMatch(/^skipped weatherkit/);
  expect(exitCode).toBe(0);
});

test('the live check fails if WeatherKit refuses the credentials', async () => {
  const { clients, clock } = await setUpProvider();
  const credentials = { ...SAMPLE_CREDENTIALS, keyId: 'REVOKED' };
  const { report, exitCode } = await checkSources({ clients, clock, credentials });
  expect(report).toMatch(/^failed +weatherkit Chicago: .+ 401$/m);
  expect(exitCode).toBe(1);
});

test('the live check fails if a model layer is gone', async () => {
  const { clients, clock, server } = await setUpProvider();
  server.interceptResponses(failLayer('GDPS_15km_UVIndex'));
  const { report, exitCode } = await checkSources({ clients, clock });
  expect(report).toMatch(/^failed +layer GDPS_15km_UVIndex: /m);
  expect(exitCode).toBe(1);
});
