/** GET requests with the app's timeout and size limit. Every failure becomes a `SourceError`. */
import { AxiosError, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type * as v from 'valibot';

import { SourceError } from '@/core/errors';
import { parseJson } from '@/core/schema';
import { SECOND_MS } from '@/core/time';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RESPONSE_BYTES = 5_000_000;

/** The only hosts that the app contacts. */
export const PROVIDER_URLS = {
  weatherKit: 'https://weatherkit.apple.com',
  geoMetWms: 'https://geo.weather.gc.ca',
  geoMetApi: 'https://api.weather.gc.ca',
};

type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'headers' | 'signal'>;

export interface HttpClient {
  getText(path: string, options?: RequestOptions): Promise<string>;
  getBytes(path: string, options?: RequestOptions): Promise<Uint8Array>;
  getJson<TOutput>(
    path: string,
    schema: v.GenericSchema<unknown, TOutput>,
    options?: RequestOptions,
  ): Promise<TOutput>;
}

/** A response with a status outside 200 to 299. */
export class HttpStatusError extends SourceError {
  readonly status: number;
  readonly dateHeader?: string;

  constructor(status: number, dateHeader?: string) {
    super('refused', `Request failed with HTTP status ${status}`);
    this.status = status;
    this.dateHeader = dateHeader;
  }
}

// The axios error is not kept as `cause`, because its config holds the Authorization header.
function toSourceError(error: unknown): SourceError {
  if (!isAxiosError(error)) return new SourceError('malformed', String(error));
  if (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT) {
    return new SourceError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`);
  }
  if (error.response && error.response.status >= 300) {
    return new HttpStatusError(error.response.status, error.response.headers.date);
  }
  const isBadBody = error.code === AxiosError.ERR_BAD_RESPONSE;
  return new SourceError(isBadBody ? 'malformed' : 'offline', error.message);
}

/** `instance` supplies the base URL of one provider. */
export function createHttpClient(instance: AxiosInstance): HttpClient {
  async function getBody<TBody extends string | ArrayBuffer>(
    path: string,
    config: AxiosRequestConfig,
  ): Promise<TBody> {
    const limits = { timeout: REQUEST_TIMEOUT_MS, maxContentLength: MAX_RESPONSE_BYTES };
    const { data } = await instance.get<TBody>(path, { ...limits, ...config }).catch((error) => {
      throw toSourceError(error);
    });
    // The XHR adapter, which React Native uses, ignores `maxContentLength`.
    const size = typeof data === 'string' ? data.length : data.byteLength;
    if (size > MAX_RESPONSE_BYTES) {
      throw new SourceError('malformed', `Response size ${size} exceeds ${MAX_RESPONSE_BYTES}`);
    }
    return data;
  }

  const getText: HttpClient['getText'] = (path, options) =>
    getBody<string>(path, { ...options, responseType: 'text' });

  return {
    getText,

    async getBytes(path, options) {
      const body = await getBody<ArrayBuffer>(path, { ...options, responseType: 'arraybuffer' });
      return new Uint8Array(body);
    },

    async getJson(path, schema, options) {
      const value = parseJson(schema, await getText(path, options));
      if (value === undefined) {
        throw new SourceError('malformed', 'Response body is not JSON of the expected shape');
      }
      return value;
    },
  };
}
