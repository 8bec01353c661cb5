/** Adds the token to WeatherKit requests, and corrects for a device clock that is wrong. */
import type { Clock } from '@/core/time';

import { HttpStatusError, type HttpClient } from '../http';
import type { WeatherKitCredentials } from './credentials';
import { CLOCK_TOLERANCE_MS, createTokenCache } from './token';

export function createAuthorizedClient(
  client: HttpClient,
  credentials: WeatherKitCredentials,
  clock: Clock,
): Pick<HttpClient, 'getJson'> {
  const getToken = createTokenCache(credentials);
  let serverOffsetMs = 0;

  /** The server's clock minus the device's, if `error` is a 401 with a valid Date header. */
  function measureServerOffsetMs(error: unknown): number | undefined {
    if (!(error instanceof HttpStatusError) || error.status !== 401) return undefined;
    const serverTime = Date.parse(error.dateHeader ?? '');
    return Number.isNaN(serverTime) ? undefined : serverTime - clock.now();
  }

  return {
    async getJson(path, schema, options) {
      const sendRequest = async () => {
        const token = await getToken(clock.now() + serverOffsetMs);
        const headers = { Authorization: `Bearer ${token}` };
        return client.getJson(path, schema, { ...options, headers });
      };

      const assumedOffsetMs = serverOffsetMs;
      try {
        return await sendRequest();
      } catch (error) {
        const measuredOffsetMs = measureServerOffsetMs(error) ?? assumedOffsetMs;
        if (Math.abs(measuredOffsetMs - assumedOffsetMs) <= CLOCK_TOLERANCE_MS) throw error;
        serverOffsetMs = measuredOffsetMs;
        return sendRequest();
      }
    },
  };
}
