/** The two-tone condition icons: SF Symbols on iOS, and stacked icon-font glyphs elsewhere. */
import type { ConditionIconName } from '@/core/forecast/conditions';

const ICON_COLORS_ON_SKY = {
  cloud: '#F1F5FB',
  sun: '#FFC53D',
  moon: '#FFD66E',
  rain: '#45BDF2',
  snow: '#A8DAF9',
};

export type IconColorRole = keyof typeof ICON_COLORS_ON_SKY;

/** Icon colors for each kind of background. */
export const ICON_COLORS = {
  sky: ICON_COLORS_ON_SKY,
  dark: { ...ICON_COLORS_ON_SKY, cloud: '#CBD6E6' },
  light: { cloud: '#A6B5CA', sun: '#FDBA25', moon: '#EDB530', rain: '#2BA8E6', snow: '#56ABE6' },
};

export type IconBackground = keyof typeof ICON_COLORS;

/** `x`, `y` and `size` are fractions of the icon's side. */
export interface GlyphLayer {
  glyph:
    | 'sunny'
    | 'moon'
    | 'cloud'
    | 'rainy'
    | 'water'
    | 'snow'
    | 'flash'
    | 'reorder-two'
    | 'remove'
    | 'wind';
  color: IconColorRole;
  x: number;
  y: number;
  size: number;
}

const FRONT_CLOUD: GlyphLayer = { glyph: 'cloud', color: 'cloud', x: 0, y: 0.22, size: 0.8 };
const RAISED_CLOUD: GlyphLayer = { glyph: 'cloud', color: 'cloud', x: 0.06, y: -0.08, size: 0.88 };

export const GLYPH_LAYERS: Record<ConditionIconName, GlyphLayer[]> = {
  'clear-day': [{ glyph: 'sunny', color: 'sun', x: 0.02, y: 0.02, size: 0.96 }],
  'clear-night': [{ glyph: 'moon', color: 'moon', x: 0.1, y: 0.1, size: 0.8 }],
  'partly-cloudy-day': [{ glyph: 'sunny', color: 'sun', x: 0.3, y: 0, size: 0.72 }, FRONT_CLOUD],
  'partly-cloudy-night': [
    { glyph: 'moon', color: 'moon', x: 0.46, y: 0.08, size: 0.54 },
    FRONT_CLOUD,
  ],
  cloudy: [{ glyph: 'cloud', color: 'cloud', x: 0.05, y: 0.05, size: 0.9 }],
  wind: [{ glyph: 'wind', color: 'cloud', x: 0.06, y: 0.06, size: 0.88 }],
  fog: [RAISED_CLOUD, { glyph: 'reorder-two', color: 'snow', x: 0.05, y: 0.39, size: 0.9 }],
  drizzle: [
    RAISED_CLOUD,
    { glyph: 'water', color: 'rain', x: 0.24, y: 0.72, size: 0.24 },
    { glyph: 'water', color: 'rain', x: 0.52, y: 0.72, size: 0.24 },
  ],
  rain: [{ glyph: 'rainy', color: 'rain', x: 0.13, y: 0.195, size: 0.74 }, RAISED_CLOUD],
  'freezing-rain': [
    RAISED_CLOUD,
    { glyph: 'water', color: 'rain', x: 0.11, y: 0.72, size: 0.24 },
    { glyph: 'snow', color: 'snow', x: 0.34, y: 0.68, size: 0.32 },
    { glyph: 'water', color: 'rain', x: 0.65, y: 0.72, size: 0.24 },
  ],
  sleet: [
    RAISED_CLOUD,
    { glyph: 'water', color: 'rain', x: 0.21, y: 0.72, size: 0.25 },
    { glyph: 'snow', color: 'snow', x: 0.48, y: 0.68, size: 0.33 },
  ],
  snow: [{ glyph: 'snow', color: 'snow', x: 0.04, y: 0.04, size: 0.92 }],
  storm: [RAISED_CLOUD, { glyph: 'flash', color: 'sun', x: 0.24, y: 0.46, size: 0.54 }],
  unknown: [{ glyph: 'remove', color: 'cloud', x: 0.15, y: 0.15, size: 0.7 }],
};

/** Each symbol with the colors of its layers in palette rendering. */
export const SF_SYMBOLS = {
  'clear-day': { name: 'sun.max.fill', colors: ['sun'] },
  'clear-night': { name: 'moon.fill', colors: ['moon'] },
  'partly-cloudy-day': { name: 'cloud.sun.fill', colors: ['cloud', 'sun'] },
  'partly-cloudy-night': { name: 'cloud.moon.fill', colors: ['cloud', 'moon'] },
  cloudy: { name: 'cloud.fill', colors: ['cloud'] },
  wind: { name: 'wind', colors: ['cloud'] },
  fog: { name: 'cloud.fog.fill', colors: ['cloud', 'snow'] },
  drizzle: { name: 'cloud.drizzle.fill', colors: ['cloud', 'rain'] },
  rain: { name: 'cloud.rain.fill', colors: ['cloud', 'rain'] },
  'freezing-rain': { name: 'cloud.hail.fill', colors: ['cloud', 'rain'] },
  sleet: { name: 'cloud.sleet.fill', colors: ['cloud', 'snow'] },
  snow: { name: 'snowflake', colors: ['snow'] },
  storm: { name: 'cloud.bolt.fill', colors: ['cloud', 'sun'] },
  unknown: { name: 'minus', colors: ['cloud'] },
} as const satisfies Record<ConditionIconName, { name: string; colors: IconColorRole[] }>;
