import { expect, test, vi } from 'vitest';

import { DAY_MS, HOUR_MS } from '@/core/time';
import { createIosWidgets } from '@/device/widgets/iosWidgets';

import { FETCH_TIME } from './fixtures';

const userDefaults = vi.hoisted(() => new Map());

vi.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: class {
    get = (key) => userDefaults.get(key) ?? null;
  },
}));

test('a place is on a widget for a day after the extension last requested it', async () => {
  userDefaults.set('widgets.v1.requested.paris', String(FETCH_TIME - HOUR_MS));
  userDefaults.set('widgets.v1.requested.tokyo', String(FETCH_TIME - DAY_MS));
  const widgets = createIosWidgets('group.test', { now: () => FETCH_TIME });
  expect(await widgets.filterPlacesOnWidgets(['current', 'paris', 'tokyo'])).toEqual(['paris']);
});
