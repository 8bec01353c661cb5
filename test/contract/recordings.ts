import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Resolves `relativePath` against the directory given to `npm run test:contract`. */
export const getRecordingPath = (relativePath) =>
  resolve(process.env.RECORDINGS_DIRECTORY, relativePath);

export const readRecording = (relativePath) => readFileSync(getRecordingPath(relativePath), 'utf8');
