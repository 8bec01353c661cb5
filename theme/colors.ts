import type { AlertSeverity } from '@/core/alerts/types';

const LIGHT_PALETTE = {
  page: '#F5F0E6',
  card: '#FFFFFF',
  text: '#10264A',
  secondary: '#52688A',
  action: '#0B6A9C',
  onAction: '#FFFFFF',
  high: '#C2413B',
  low: '#2468B4',
  chance: '#0A74A6',
  star: '#C98500',
  divider: '#E7EAEF',
  track: '#E7EAEF',
  selection: '#EAF5FD',
  floating: '#FCFBF8',
  toast: '#10264A',
  cardShadow: '0 14px 30px -18px rgba(9, 28, 61, 0.38)',
  floatingShadow: '0 0 0 0.5px rgba(9, 28, 61, 0.16), 0 6px 20px rgba(9, 28, 61, 0.22)',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  page: '#0A1730',
  card: '#14284B',
  text: '#F3F7FC',
  secondary: '#A9BAD3',
  action: '#7CCDF2',
  onAction: '#0A1730',
  high: '#F59A92',
  low: '#8BBEF5',
  chance: '#62CBF5',
  star: '#FFC53D',
  divider: '#2B3E5E',
  track: '#2E4161',
  selection: '#2D4266',
  floating: '#1B2C4E',
  toast: '#2D4266',
  cardShadow: '0 0 0 1px rgba(255, 255, 255, 0.07)',
  floatingShadow: '0 0 0 1px rgba(255, 255, 255, 0.14), 0 6px 20px rgba(0, 0, 0, 0.35)',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
export type Appearance = keyof typeof PALETTES;

/** Colors on a sky or a navy panel. They are the same in both appearances. */
export const ON_SKY = {
  text: '#FFFFFF',
  secondary: '#B9C8DE',
  accent: '#7CCDF2',
  star: '#FFC53D',
  high: '#FFC2BA',
  low: '#BFE0FF',
  precipitation: '#4CC3F5',
  panel: '#0C1C38',
  scrim: 'rgba(7, 19, 44, 0.42)',
  chip: 'rgba(255, 255, 255, 0.11)',
  line: 'rgba(255, 255, 255, 0.2)',
};

export const SEVERITY_COLORS: Record<AlertSeverity, { background: string; text: string }> = {
  extreme: { background: '#8E1043', text: '#FFFFFF' },
  severe: { background: '#C62F27', text: '#FFFFFF' },
  moderate: { background: '#F5A524', text: '#261A04' },
  minor: { background: '#F8E08E', text: '#261A04' },
  unknown: { background: '#E4EAF2', text: '#10264A' },
};

export const DESTRUCTIVE_COLOR = '#C62F27';
