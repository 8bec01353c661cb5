/** Runs the forecast sources against the live services, and exits with 1 if any of them fails. */
import { loadProjectEnv } from '@expo/env';
import { create as createAxios } from 'axios';
import { mapValues } from 'es-toolkit';

import { createHttpClient, PROVIDER_URLS } from '@/sources/http';
import { readWeatherKitCredentials } from '@/sources/weatherkit/credentials';

import { checkSources } from './live/checkSources';

async function main() {
  loadProjectEnv(process.cwd(), { mode: 'development', silent: true });
  const headers = { 'User-Agent': 'Rainvane (live check)' };
  const { report, exitCode } = await checkSources({
    clients: mapValues(PROVIDER_URLS, (baseURL) =>
      createHttpClient(createAxios({ baseURL, headers })),
    ),
    credentials: readWeatherKitCredentials(process.env),
    clock: Date,
  });
  console.log(report);
  process.exitCode = exitCode;
}

void main();
