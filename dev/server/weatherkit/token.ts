/** Checks a WeatherKit token with `jose`, independently of the app's own signing code. */
import { createPublicKey } from 'node:crypto';

import { jwtVerify } from 'jose';

import type { Timestamp } from '@/core/time';

import { SAMPLE_CREDENTIALS } from '../../credentials';

const { teamId, serviceId, keyId, privateKey } = SAMPLE_CREDENTIALS;
const PUBLIC_KEY = createPublicKey(privateKey);
const CLAIM_NAMES = ['iss', 'sub', 'iat', 'exp'];

export async function isAuthorized(authorization: string | undefined, time: Timestamp) {
  const token = authorization?.match(/^Bearer (.+)$/)?.[1] ?? '';
  const result = await jwtVerify(token, PUBLIC_KEY, {
    algorithms: ['ES256'],
    issuer: teamId,
    subject: serviceId,
    requiredClaims: CLAIM_NAMES,
    currentDate: new Date(time),
    // With a maximum age, `jose` also rejects an `iat` in the future.
    maxTokenAge: '1 day',
  }).catch(() => undefined);

  return (
    result?.protectedHeader.kid === keyId &&
    result.protectedHeader.id === `${teamId}.${serviceId}` &&
    Object.keys(result.payload).length === CLAIM_NAMES.length
  );
}
