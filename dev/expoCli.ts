import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Keeps the Expo CLI from contacting any host or opening any window. */
const OFFLINE_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

interface ExpoOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Rejects if the CLI exits with an error code. */
export async function runExpo(args: string[], { cwd, env }: ExpoOptions = {}): Promise<void> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...OFFLINE_ENV, ...env },
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode) throw new Error(`"expo ${args.join(' ')}" exited with code ${exitCode}`);
}
