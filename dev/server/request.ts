/** What every sample route needs from a request: its time, its scenario and its simulated fault. */
import { setTimeout } from 'node:timers/promises';

import type { MiddlewareHandler } from 'hono';

import { SECOND_MS, type Clock, type Timestamp } from '@/core/time';

import { SCENARIO_HEADER, TIME_HEADER, type SampleFault, type Scenario } from '../scenario';

/** Longer than the app's request timeout. */
const TIMEOUT_DELAY_MS = 12 * SECOND_MS;

export interface SampleRequest {
  time: Timestamp;
  scenario: Scenario;
}

declare module 'hono' {
  interface ContextVariableMap {
    sampleRequest: SampleRequest;
  }
}

/** Sets `context.var.sampleRequest`, and dates the response with the request's time. */
export function parseSampleRequest(clock: Clock): MiddlewareHandler {
  return async (context, next) => {
    const time = Number(context.req.header(TIME_HEADER) ?? clock.now());
    const scenario: Scenario = JSON.parse(context.req.header(SCENARIO_HEADER) ?? '{}');
    context.set('sampleRequest', { time, scenario });
    await next();
    context.header('Date', new Date(time).toUTCString());
  };
}

/** Applies the fault that the scenario holds under `faultKey` to the handlers that follow. */
export function simulateFault(
  faultKey: 'weatherKitFault' | 'geoMetFault' | 'radarFault',
): MiddlewareHandler {
  return async (context, next) => {
    const fault = context.var.sampleRequest.scenario[faultKey];
    context.res = await applyFault(fault, async () => {
      await next();
      return context.res;
    });
  };
}

/** Returns the response of `createResponse`, replaced, cut short or delayed as `fault` says. */
export async function applyFault(
  fault: SampleFault | undefined,
  createResponse: () => Response | Promise<Response>,
): Promise<Response> {
  switch (fault) {
    case '401':
      return Response.json({ reason: 'NOT_ENABLED' }, { status: 401 });
    case '429':
      return Response.json({ reason: 'OVER_QUOTA' }, { status: 429 });
    case '500':
      return new Response('Internal Server Error', { status: 500 });
    case 'html':
      return new Response('<!doctype html><title>Maintenance</title><h1>Back soon</h1>', {
        headers: { 'Content-Type': 'text/html' },
      });
    case 'truncated': {
      const response = await createResponse();
      const body = await response.arrayBuffer();
      return new Response(body.slice(0, body.byteLength / 2), { headers: response.headers });
    }
    case 'timeout':
      await setTimeout(TIMEOUT_DELAY_MS, undefined, { ref: false });
      return createResponse();
    case undefined:
      return createResponse();
  }
}
