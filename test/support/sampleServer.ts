/** Runs the sample server on loopback, with a clock and a scenario that the test controls. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { create as createAxios } from 'axios';
import { onTestFinished } from 'vitest';

import type { Clock } from '@/core/time';
import { SCENARIO_HEADER, type Scenario } from '@/dev/scenario';
import { createSampleServer } from '@/dev/server/app';
import { createHttpClient } from '@/sources/http';

type Interceptor = (url: URL, response: Response) => Response | Promise<Response>;

/** Call inside a test. The server stops when that test finishes. */
export async function startSampleServer(clock: Clock, initialScenario: Scenario = {}) {
  const app = createSampleServer({ clock });
  const scenario = { ...initialScenario };
  const requests: { url: URL; headers: Headers }[] = [];
  let interceptor: Interceptor = (_, response) => response;

  async function handleRequest(request: Request) {
    const url = new URL(request.url);
    requests.push({ url, headers: request.headers });
    return interceptor(url, await app.fetch(request));
  }

  const server = createServer(getRequestListener(handleRequest)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  function stopServer() {
    server.close();
    server.closeAllConnections();
  }
  onTestFinished(stopServer);

  const instance = createAxios({ baseURL: baseUrl, proxy: false });
  instance.interceptors.request.use((config) => {
    config.headers.set(SCENARIO_HEADER, JSON.stringify(scenario));
    return config;
  });

  return {
    baseUrl,
    /** Sends `scenario` with each request. */
    client: createHttpClient(instance),
    /** Mutable: a change applies to the next request of `client`. */
    scenario,
    /** Every request received, in order. */
    requests,
    /** Lets the test replace or delay each response. */
    interceptResponses(nextInterceptor: Interceptor) {
      interceptor = nextInterceptor;
    },
    stopServer,
  };
}
