import { vi } from 'vitest';

import type { ForecastProvider } from '@/core/forecast/types';

import { createSnapshot } from './snapshots';

export function createFakeForecastProvider() {
  return {
    fetchForecast: vi.fn(async (place, _options) => createSnapshot(place, Date.now())),
    fetchAlertDescription: vi.fn(async () => 'Take shelter indoors.'),
  } satisfies ForecastProvider;
}
