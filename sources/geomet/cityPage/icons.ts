import type { ConditionCode } from '@/core/forecast/conditions';

/** ECCC's icon codes for each condition. Codes 30 to 39 are the night forms of 0 to 9. */
const ICON_CODES = {
  Clear: [0, 30],
  MostlyClear: [1, 31],
  PartlyCloudy: [2, 5, 22, 32, 35],
  MostlyCloudy: [3, 4, 33, 34],
  Cloudy: [10],
  Showers: [6, 36],
  Rain: [11, 12, 13],
  Drizzle: [28],
  FreezingRain: [14],
  MixedRainAndSnow: [7, 15, 37],
  Sleet: [27],
  Flurries: [8, 26, 38],
  Snow: [16, 17],
  HeavySnow: [18],
  BlowingSnow: [25, 40],
  ScatteredThunderstorms: [9, 39],
  Thunderstorms: [19, 46, 47],
  StrongStorms: [41, 48],
  Tornado: [42],
  Foggy: [20, 21, 24],
  Haze: [23],
  Windy: [43],
  Smoky: [44],
  BlowingDust: [45],
} satisfies Partial<Record<ConditionCode, number[]>>;

export function getIconCondition(iconCode: number): string | undefined {
  return Object.entries(ICON_CODES).find(([, codes]) => codes.includes(iconCode))?.[0];
}
