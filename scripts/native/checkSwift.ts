/** Finds syntax errors and differences from the TypeScript format. It cannot find type errors. */
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { mapValues } from 'es-toolkit/object';

import { CURRENT_PLACE_ID } from '@/core/places/types';
import {
  WIDGET_FORMAT_VERSION,
  WIDGET_HOUR_COUNT,
  WidgetChoicesSchema,
  WidgetTimelineSchema,
} from '@/core/widgets/format';
import { EMPTY_MESSAGE } from '@/core/widgets/frame';
import { SHARED_CACHE_KEYS } from '@/core/widgets/sharedCache';

import { describeSchema, describeSwiftType } from './shapes';
import { parseSwift, readConstant } from './swiftSyntax';

export const EXTENSION_DIRECTORY = 'targets/widget';

const SCHEMAS_BY_STRUCT = {
  PlaceTimeline: WidgetTimelineSchema,
  PlaceChoice: WidgetChoicesSchema.item,
};

const SHARED_CONSTANTS = {
  ...SHARED_CACHE_KEYS,
  formatVersion: WIDGET_FORMAT_VERSION,
  currentPlaceId: CURRENT_PLACE_ID,
  hourCount: WIDGET_HOUR_COUNT,
  emptyMessage: EMPTY_MESSAGE,
};

/** The extension's source code by file name. */
export async function readSwiftSources(): Promise<Record<string, string>> {
  const sources: Record<string, string> = {};
  for (const name of await readdir(EXTENSION_DIRECTORY, { recursive: true })) {
    if (!name.endsWith('.swift')) continue;
    sources[name] = await readFile(join(EXTENSION_DIRECTORY, name), 'utf8');
  }
  return sources;
}

export async function checkSwiftSources(sources: Record<string, string>): Promise<void> {
  const roots = await Promise.all(
    Object.entries(sources).map(([name, source]) => parseSwift(name, source)),
  );
  assert.deepEqual(
    mapValues(SCHEMAS_BY_STRUCT, (_, structName) => describeSwiftType(roots, structName)),
    mapValues(SCHEMAS_BY_STRUCT, describeSchema),
  );
  assert.deepEqual(
    mapValues(SHARED_CONSTANTS, (_, name) => readConstant(roots, name)),
    SHARED_CONSTANTS,
  );
}
