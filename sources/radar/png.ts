import { base64, hex } from '@scure/base';

import { createResponseError } from './responseError';

const SIGNATURE_HEX = '89504e470d0a1a0a';
/** The type and checksum of the closing `IEND` chunk. */
const TRAILER_HEX = '49454e44ae426082';
const MARKER_BYTE_COUNT = 8;

/** Throws a `SourceError` unless `bytes` is a PNG file from its first byte to its last. */
export function toPngDataUri(bytes: Uint8Array): string {
  const isCompletePng =
    hex.encode(bytes.subarray(0, MARKER_BYTE_COUNT)) === SIGNATURE_HEX &&
    hex.encode(bytes.subarray(-MARKER_BYTE_COUNT)) === TRAILER_HEX;
  if (!isCompletePng) throw createResponseError(new TextDecoder().decode(bytes), 'a complete PNG');
  return `data:image/png;base64,${base64.encode(bytes)}`;
}
