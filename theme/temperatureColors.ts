/** A range bar's color stands for the temperature itself, so a cold week is blue. */
import { mixColors } from './mixColors';

const COLDEST_STOP = { celsius: -25, color: '#9B8CF2' };
const HOTTEST_STOP = { celsius: 36, color: '#E0483E' };
const COLOR_STOPS = [
  COLDEST_STOP,
  { celsius: -12, color: '#6C93F0' },
  { celsius: -2, color: '#54B4EA' },
  { celsius: 7, color: '#58C6A8' },
  { celsius: 12, color: '#96C873' },
  { celsius: 18, color: '#F0C63C' },
  { celsius: 25, color: '#F58E34' },
  HOTTEST_STOP,
];

function getTemperatureColor(celsius: number): string {
  const lower = COLOR_STOPS.findLast((stop) => stop.celsius <= celsius) ?? COLDEST_STOP;
  const upper = COLOR_STOPS.find((stop) => stop.celsius > celsius) ?? HOTTEST_STOP;
  if (lower === upper) return lower.color;
  const ratio = (celsius - lower.celsius) / (upper.celsius - lower.celsius);
  return mixColors(lower.color, upper.color, ratio);
}

export function getRangeColors(lowC: number, highC: number): [string, string, string] {
  return [
    getTemperatureColor(lowC),
    getTemperatureColor((lowC + highC) / 2),
    getTemperatureColor(highC),
  ];
}

export const UV_SCALE_COLORS = ['#62C370', '#F4D03F', '#F58E34', '#E0483E', '#A04BD8'] as const;
