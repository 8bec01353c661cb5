/** Reads the signing key out of Apple's `.p8` file, a PKCS#8 P-256 key in PEM text. */
import { base64nopad, hex } from '@scure/base';

/** PEM boundary lines, escaped line breaks, whitespace and base64 padding. */
const PEM_FORMATTING_PATTERN = /-----[A-Z ]+-----|\\[rn]|[\s=]/g;

/** In DER: the P-256 curve identifier, the ECPrivateKey header, then the 32-byte scalar. */
const P256_SCALAR_PATTERN = /06082a8648ce3d03010704..30..0201010420(.{64})/;

/** Throws if `pem` is not such a key. The error of the base64 decoder can quote part of `pem`. */
export function decodePrivateKey(pem: string): Uint8Array {
  const der = base64nopad.decode(pem.replace(PEM_FORMATTING_PATTERN, ''));
  const scalar = P256_SCALAR_PATTERN.exec(hex.encode(der))?.[1];
  if (scalar === undefined) throw new Error('privateKey is not a PKCS#8 P-256 key');
  return hex.decode(scalar);
}
