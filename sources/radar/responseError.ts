import { SourceError } from '@/core/errors';

import { parseServiceException } from '../geomet/wms';

/** The error for a `body` that is not the `expectedContent`, though its status was 200. */
export function createResponseError(body: string, expectedContent: string): SourceError {
  const exception = parseServiceException(body);
  return exception
    ? new SourceError('refused', `GeoMet exception: ${exception.code ?? exception.message}`)
    : new SourceError('malformed', `Response body is not ${expectedContent}`);
}
