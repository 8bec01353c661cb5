/** `npm run test:contract -- <directory>`: runs recorded provider responses through the app. */
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('Usage: npm run test:contract -- <recordings directory>');

if (existsSync(directory)) {
  execSync('vitest run --project contract && playwright test --project contract', {
    env: { ...process.env, RECORDINGS_DIRECTORY: resolve(directory) },
    stdio: 'inherit',
  });
} else {
  console.log(`Contract run skipped: the recordings directory ${directory} does not exist.`);
}
