import { cp, readdir, readFile, symlink } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { runExpo } from '@/dev/expoCli';

const GENERATED_DIRECTORIES = ['node_modules', 'ios', 'android', 'dist', 'test-results'];

/** Reads a file of the generated project; `path` is relative to its root. */
export type ReadProjectFile = (path: string) => Promise<string>;

/** Generates both native projects from a copy of the source that has no dot file, such as .env. */
export async function prebuildProject(outputDirectory: string): Promise<ReadProjectFile> {
  for (const name of await readdir('.')) {
    if (name.startsWith('.') || GENERATED_DIRECTORIES.includes(name)) continue;
    await cp(name, join(outputDirectory, name), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install', '--platform', 'all'], { cwd: outputDirectory });
  return (path) => readFile(join(outputDirectory, path), 'utf8');
}
