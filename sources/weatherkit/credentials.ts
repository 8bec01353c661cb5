/** app.config.ts loads this file under Node, so it and its imports cannot use the `@/` alias. */
import { attempt } from 'es-toolkit/util';

import { decodePrivateKey } from './privateKey';

export interface WeatherKitCredentials {
  teamId: string;
  serviceId: string;
  keyId: string;
  /** The text of the `.p8` file. */
  privateKey: string;
}

const VARIABLE_NAMES = {
  teamId: 'WEATHERKIT_TEAM_ID',
  serviceId: 'WEATHERKIT_SERVICE_ID',
  keyId: 'WEATHERKIT_KEY_ID',
  privateKey: 'WEATHERKIT_PRIVATE_KEY',
};

/**
 * Returns `undefined` if no variable is set. Throws if only some are set or the key is invalid; the
 * error names the variable and never contains its value.
 */
export function readWeatherKitCredentials(
  env: Record<string, string | undefined>,
): WeatherKitCredentials | undefined {
  const readVariable = (name: string) => env[name]?.trim() ?? '';

  const names = Object.values(VARIABLE_NAMES);
  const missingNames = names.filter((name) => readVariable(name) === '');
  if (missingNames.length === names.length) return undefined;
  if (missingNames.length > 0) {
    throw new Error(`WeatherKit credentials are incomplete: set ${missingNames.join(', ')}`);
  }

  const privateKey = readVariable(VARIABLE_NAMES.privateKey);
  const [decodeError] = attempt(() => decodePrivateKey(privateKey));
  if (decodeError) {
    throw new Error(
      `${VARIABLE_NAMES.privateKey} is not a PKCS#8 P-256 key: set it to the text of the .p8 file`,
    );
  }

  return {
    teamId: readVariable(VARIABLE_NAMES.teamId),
    serviceId: readVariable(VARIABLE_NAMES.serviceId),
    keyId: readVariable(VARIABLE_NAMES.keyId),
    privateKey,
  };
}
