import type { Sky, SkyGroup } from '@/core/forecast/conditions';

import { mixColors } from './mixColors';

type SkyColors = [top: string, middle: string, bottom: string];

const SKY_COLORS: Record<SkyGroup, SkyColors> = {
  'clear-day': ['#0E56AE', '#2470C8', '#93CDF3'],
  'clear-night': ['#070F2B', '#14234F', '#34477F'],
  cloudy: ['#3D5570', '#586F89', '#AEBDCC'],
  rain: ['#1B3752', '#2F5675', '#6F96B0'],
  snow: ['#3A618B', '#4C729B', '#D8E6F3'],
  storm: ['#191A2E', '#33304F', '#615C82'],
  fog: ['#515B66', '#68727C', '#CBCFD1'],
};

const NIGHT_OVERLAY_COLOR = '#070F2B';
const NIGHT_OVERLAY_OPACITY = 0.5;

/** White text keeps a contrast of 4.5:1 from the top down to this position. */
const MIDDLE_LOCATION = 0.6;
const EASING_STEPS = [0.2, 0.4, 0.6, 0.8, 1];

export const DEFAULT_SKY: Sky = { group: 'clear-day', isDimmed: false };
export const UNKNOWN_SKY: Sky = { group: 'cloudy', isDimmed: false };

export function getSkyColors({ group, isDimmed }: Sky): SkyColors {
  if (!isDimmed) return SKY_COLORS[group];
  const [top, middle, bottom] = SKY_COLORS[group];
  const dimColor = (color: string) => mixColors(color, NIGHT_OVERLAY_COLOR, NIGHT_OVERLAY_OPACITY);
  return [dimColor(top), dimColor(middle), dimColor(bottom)];
}

/** The full-screen gradient. Its lower part is eased, so no edge shows at the middle color. */
export function getSkyGradient(sky: Sky) {
  const [top, middle, bottom] = getSkyColors(sky);
  const lowerColors = EASING_STEPS.map((step) => mixColors(middle, bottom, step ** 1.8));
  const lowerLocations = EASING_STEPS.map((step) => MIDDLE_LOCATION + step * (1 - MIDDLE_LOCATION));
  return {
    colors: [top, middle, ...lowerColors],
    locations: [0, MIDDLE_LOCATION, ...lowerLocations],
  } as const;
}
