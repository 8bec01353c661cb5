/** Exports the iOS and Android bundles from the production entry, and checks what they contain. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { SAMPLE_CREDENTIALS } from '@/dev/credentials';
import { runExpo } from '@/dev/expoCli';

const OUTPUT_DIRECTORY = 'dist/native';
const UNSHIPPED_SOURCE = /^\/(dev|test|scripts|node_modules\/(leaflet|react-native-web))\//;

// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const readOutput = (path: string) => readFile(join(OUTPUT_DIRECTORY, path));
const readOutputJson = async (path: string) => JSON.parse(String(await readOutput(path)));

async function checkBundle(platform: string) {
  const { fileMetadata } = await readOutputJson('metadata.json');
  const bundlePath: string = fileMetadata[platform].bundle;
  const bundle = await readOutput(bundlePath);
  const { sources }: { sources: string[] } = await readOutputJson(`${bundlePath}.map`);

  assert.ok(sources.includes('/index.tsx'), `The ${platform} source map does not list /index.tsx`);
  assert.deepEqual(
    sources.filter((source) => UNSHIPPED_SOURCE.test(source)),
    [],
  );
  assert.ok(
    !bundle.includes(SAMPLE_CREDENTIALS.keyId),
    `The ${platform} bundle has the sample key`,
  );

  const sizeMb = (bundle.length / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB from ${sources.length} sources, none in dev/ or test/`);
}

async function checkBundles() {
  await runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...BYTECODE_FLAGS]);
  await checkBundle('ios');
  await checkBundle('android');
}

void checkBundles();
