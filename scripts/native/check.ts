/** Checks what can be checked of the native projects without Xcode or the Android SDK. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAndroidProject } from './checkAndroid';
import { checkIosProject } from './checkIos';
import { checkSwiftSources, readSwiftSources } from './checkSwift';
import { prebuildProject } from './prebuild';

async function checkNativeProjects() {
  await checkSwiftSources(await readSwiftSources());

  const scratchDirectory = await mkdtemp(join(tmpdir(), 'rainvane-prebuild-'));
  try {
    const readProjectFile = await prebuildProject(scratchDirectory);
    await checkIosProject(readProjectFile);
    await checkAndroidProject(readProjectFile);
  } finally {
    await rm(scratchDirectory, { recursive: true });
  }
  console.log('The Swift sources and both native projects passed their checks.');
}

void checkNativeProjects();
