/** Signs WeatherKit's ES256 JSON Web Token in plain JavaScript, because Hermes has no WebCrypto. */
import { base64urlnopad } from '@scure/base';

import { HOUR_MS, MINUTE_MS, SECOND_MS, type Timestamp } from '@/core/time';

import { isRecent } from '../cooldown';
import type { WeatherKitCredentials } from './credentials';
import { decodePrivateKey } from './privateKey';

/** A token is accepted by a server whose clock differs from the signing time by this much. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

const TOKEN_LIFETIME_MS = HOUR_MS;
const TOKEN_REUSE_MS = 50 * MINUTE_MS;

const toUnixSeconds = (time: Timestamp) => Math.floor(time / SECOND_MS);
const encodeUtf8 = (text: string) => new TextEncoder().encode(text);
const encodeSegment = (value: object) => base64urlnopad.encode(encodeUtf8(JSON.stringify(value)));

async function signToken(credentials: WeatherKitCredentials, time: Timestamp): Promise<string> {
  // This module sets up three curves when it loads, which must not delay the app's first frame.
  const { p256 } = await import('@noble/curves/nist.js');
  const { teamId, serviceId, keyId, privateKey } = credentials;
  const issuedAt = time - CLOCK_TOLERANCE_MS;
  const header = { alg: 'ES256', kid: keyId, id: `${teamId}.${serviceId}` };
  const claims = {
    iss: teamId,
    sub: serviceId,
    iat: toUnixSeconds(issuedAt),
    exp: toUnixSeconds(issuedAt + TOKEN_LIFETIME_MS),
  };
  const signingInput = `${encodeSegment(header)}.${encodeSegment(claims)}`;
  const signature = p256.sign(encodeUtf8(signingInput), decodePrivateKey(privateKey));
  return `${signingInput}.${base64urlnopad.encode(signature)}`;
}

/** Returns a function that gives a token valid at `time`, and signs only when it has none. */
export function createTokenCache(credentials: WeatherKitCredentials) {
  let cached: { token: string; signedAt: Timestamp } | undefined;

  return async function getToken(time: Timestamp): Promise<string> {
    if (!cached || !isRecent(cached.signedAt, time, TOKEN_REUSE_MS)) {
      cached = { token: await signToken(credentials, time), signedAt: time };
    }
    return cached.token;
  };
}
