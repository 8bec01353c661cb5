/** Maps a condition code to its label, icon and sky. */

export const SKY_GROUPS = [
  'clear-day',
  'clear-night',
  'cloudy',
  'rain',
  'snow',
  'storm',
  'fog',
] as const;
export type SkyGroup = (typeof SKY_GROUPS)[number];

export interface Sky {
  group: SkyGroup;
  /** `true` at night for the five groups that have no night gradient of their own. */
  isDimmed: boolean;
}

const SKY_GROUP_BY_ICON = {
  'clear-day': 'clear-day',
  'clear-night': 'clear-night',
  'partly-cloudy-day': 'clear-day',
  'partly-cloudy-night': 'clear-night',
  cloudy: 'cloudy',
  wind: 'cloudy',
  fog: 'fog',
  drizzle: 'rain',
  rain: 'rain',
  'freezing-rain': 'rain',
  sleet: 'snow',
  snow: 'snow',
  storm: 'storm',
  unknown: 'cloudy',
} satisfies Record<string, SkyGroup>;

export type ConditionIconName = keyof typeof SKY_GROUP_BY_ICON;

const NIGHT_ICONS: Partial<Record<ConditionIconName, ConditionIconName>> = {
  'clear-day': 'clear-night',
  'partly-cloudy-day': 'partly-cloudy-night',
};

type ConditionEntry = [label: string, dayIcon: ConditionIconName];

const CONDITIONS = {
  Clear: ['Clear', 'clear-day'],
  MostlyClear: ['Mostly clear', 'clear-day'],
  Hot: ['Hot', 'clear-day'],
  Frigid: ['Frigid', 'clear-day'],
  PartlyCloudy: ['Partly cloudy', 'partly-cloudy-day'],
  MostlyCloudy: ['Mostly cloudy', 'cloudy'],
  Cloudy: ['Cloudy', 'cloudy'],
  Breezy: ['Breezy', 'wind'],
  Windy: ['Windy', 'wind'],
  Foggy: ['Fog', 'fog'],
  Fog: ['Fog', 'fog'],
  Haze: ['Haze', 'fog'],
  Smoky: ['Smoke', 'fog'],
  Smoke: ['Smoke', 'fog'],
  BlowingDust: ['Blowing dust', 'fog'],
  Dust: ['Dust', 'fog'],
  Drizzle: ['Drizzle', 'drizzle'],
  SunShowers: ['Sun showers', 'drizzle'],
  ScatteredShowers: ['Scattered showers', 'drizzle'],
  Showers: ['Showers', 'rain'],
  Rain: ['Rain', 'rain'],
  HeavyRain: ['Heavy rain', 'rain'],
  MixedRainfall: ['Mixed rainfall', 'rain'],
  FreezingDrizzle: ['Freezing drizzle', 'freezing-rain'],
  FreezingRain: ['Freezing rain', 'freezing-rain'],
  Sleet: ['Sleet', 'sleet'],
  WintryMix: ['Wintry mix', 'sleet'],
  MixedRainAndSleet: ['Rain and sleet', 'sleet'],
  MixedRainAndSnow: ['Rain and snow', 'sleet'],
  MixedSnowAndSleet: ['Snow and sleet', 'sleet'],
  Flurries: ['Flurries', 'snow'],
  SunFlurries: ['Sun flurries', 'snow'],
  Snow: ['Snow', 'snow'],
  SnowShowers: ['Snow showers', 'snow'],
  ScatteredSnowShowers: ['Scattered snow showers', 'snow'],
  HeavySnow: ['Heavy snow', 'snow'],
  BlowingSnow: ['Blowing snow', 'snow'],
  Blizzard: ['Blizzard', 'snow'],
  Thunderstorm: ['Thunderstorm', 'storm'],
  Thunderstorms: ['Thunderstorms', 'storm'],
  IsolatedThunderstorms: ['Isolated thunderstorms', 'storm'],
  ScatteredThunderstorms: ['Scattered thunderstorms', 'storm'],
  SevereThunderstorm: ['Severe thunderstorm', 'storm'],
  StrongStorms: ['Strong storms', 'storm'],
  Hail: ['Hail', 'storm'],
  Hurricane: ['Hurricane', 'storm'],
  TropicalStorm: ['Tropical storm', 'storm'],
  Tornado: ['Tornado', 'storm'],
} satisfies Record<string, ConditionEntry>;

export type ConditionCode = keyof typeof CONDITIONS;

const ENTRIES_BY_CODE = new Map<string | undefined, ConditionEntry>(Object.entries(CONDITIONS));

export interface ConditionView {
  /** Absent if the code is missing or unknown. */
  label?: string;
  icon: ConditionIconName;
  sky: Sky;
}

export function describeCondition(code: string | undefined, isDaylight: boolean): ConditionView {
  const [label, dayIcon = 'unknown'] = ENTRIES_BY_CODE.get(code) ?? [];
  const icon = isDaylight ? dayIcon : (NIGHT_ICONS[dayIcon] ?? dayIcon);
  const group = SKY_GROUP_BY_ICON[icon];
  return { label, icon, sky: { group, isDimmed: !isDaylight && group !== 'clear-night' } };
}
