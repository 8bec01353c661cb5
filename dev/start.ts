/** `npm run dev`: the preview with fast refresh. With `--live` it uses the real GeoMet. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';

import { runExpo } from './expoCli';
import { createSampleServer } from './server/app';

// Each mode has its own origin, so sample forecasts never enter the live preview's cache.
const SAMPLE_PORT = '8081';
const LIVE_PORT = '8082';

function startMetro(defaultPort: string, env: Record<string, string>) {
  const port = process.env.PORT ?? defaultPort;
  return runExpo(['start', 'dev', '--localhost', '--port', port], {
    // Metro has no URL for a lazy module outside the project root, such as the city list.
    env: { ...env, EXPO_NO_METRO_LAZY: '1' },
  });
}

async function startWithSampleServer() {
  const server = serve({ fetch: createSampleServer().fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await startMetro(SAMPLE_PORT, { EXPO_PUBLIC_SAMPLE_SERVER_URL: `http://127.0.0.1:${port}` });
  server.close();
}

if (process.argv.includes('--live')) void startMetro(LIVE_PORT, { EXPO_PUBLIC_LIVE_DATA: 'true' });
else void startWithSampleServer();
