import { create as createAxios } from 'axios';
import { expect, test } from 'vitest';

import { createHttpClient } from '@/sources/http';

import { startSampleServer } from '../../support/sampleServer';
import { createStubClient } from './fixtures';

const OVERSIZED_BODY = 'x'.repeat(5_000_001);

test('a response over 5 MB is malformed', async () => {
  const server = await startSampleServer(Date);
  server.interceptResponses(() => new Response(OVERSIZED_BODY));
  await expect(server.client.getText('/')).rejects.toMatchObject({ kind: 'malformed' });
});

test('a response over 5 MB is malformed if the adapter ignores the limit', async () => {
  const client = createStubClient(() => OVERSIZED_BODY);
  await expect(client.getText('/')).rejects.toMatchObject({ kind: 'malformed' });
});

test('an unreachable host is offline', async () => {
  const server = await startSampleServer(Date);
  server.stopServer();
  await expect(server.client.getText('/')).rejects.toMatchObject({ kind: 'offline' });
});

test('a request that outlasts its 10 s limit is a timeout', async () => {
  const server = await startSampleServer(Date);
  server.interceptResponses(() => new Promise(() => {}));
  const instance = createAxios({ baseURL: server.baseUrl, proxy: false });
  let configuredTimeoutMs;
  instance.interceptors.request.use((config) => {
    configuredTimeoutMs = config.timeout;
    return { ...config, timeout: 20 };
  });

  await expect(createHttpClient(instance).getText('/')).rejects.toMatchObject({ kind: 'timeout' });
  expect(configuredTimeoutMs).toBe(10_000);
});
