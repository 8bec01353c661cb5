import type { ConditionCode } from '@/core/forecast/conditions';

const UNAVAILABLE_ICON = 29;
/** Only the icons below this code have a night form. */
const FIRST_ALL_DAY_ICON = 10;
const NIGHT_ICON_OFFSET = 30;

const DAY_ICONS: Partial<Record<ConditionCode, number>> = {
  Clear: 0,
  MostlyClear: 1,
  PartlyCloudy: 2,
  MostlyCloudy: 3,
  Flurries: 8,
  Cloudy: 10,
  Rain: 12,
  HeavyRain: 13,
  Snow: 17,
  HeavySnow: 18,
  Thunderstorms: 19,
  Foggy: 24,
  Drizzle: 28,
};

export function buildIcon(conditionCode: ConditionCode, isDaylight: boolean) {
  const dayIcon = DAY_ICONS[conditionCode] ?? UNAVAILABLE_ICON;
  const isNightIcon = !isDaylight && dayIcon < FIRST_ALL_DAY_ICON;
  return { format: 'gif', value: isNightIcon ? dayIcon + NIGHT_ICON_OFFSET : dayIcon };
}
