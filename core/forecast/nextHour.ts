import { floorTime, MINUTE_MS, type Timestamp } from '../time';
import { formatPrecipRate, UNIT_LABELS, type Units } from '../units';
import type { MinuteForecast, PrecipType } from './types';

const CHART_MINUTE_COUNT = 60;

/** With fewer minutes of data than this, the sentence names their count instead of "hour". */
const MIN_MINUTES_FOR_HOUR = 55;

/** The rate that fills a bar. On the square-root scale, heavy rain reaches the top third. */
const FULL_BAR_MM_H = 10;
const MIN_WET_BAR_HEIGHT = 0.12;

const PRECIP_LABELS: Record<PrecipType, string> = {
  rain: 'Rain',
  snow: 'Snow',
  sleet: 'Sleet',
  hail: 'Hail',
  mixed: 'Wintry mix',
  precipitation: 'Precipitation',
};

export interface MinuteBar {
  /** Minutes from now, 0 to 59. */
  minuteOffset: number;
  /** 0 for a dry minute, otherwise up to 1. */
  height: number;
}

export interface NextHourView {
  sentence: string;
  /** "Up to 2.5 mm/h"; absent if the hour is dry or the rate rounds to zero. */
  peakLabel?: string;
  bars: MinuteBar[];
}

type ChartMinute = MinuteForecast & { minuteOffset: number };

function describeMinutes(minutes: ChartMinute[]): string {
  const currentType = minutes[0]?.precipType;
  const change = minutes.find(({ precipType }) => Boolean(precipType) !== Boolean(currentType));
  const period = minutes.length >= MIN_MINUTES_FOR_HOUR ? 'hour' : `${minutes.length} min`;

  if (currentType) {
    return change
      ? `${PRECIP_LABELS[currentType]} stopping in ${change.minuteOffset} min`
      : `${PRECIP_LABELS[currentType]} for the next ${period}`;
  }
  return change?.precipType
    ? `${PRECIP_LABELS[change.precipType]} starting in ${change.minuteOffset} min`
    : `No rain for the next ${period}`;
}

function getBarHeight({ precipType, precipIntensityMmH }: MinuteForecast): number {
  if (!precipType) return 0;
  return Math.min(1, Math.max(MIN_WET_BAR_HEIGHT, Math.sqrt(precipIntensityMmH / FULL_BAR_MM_H)));
}

function formatPeakRate(minutes: MinuteForecast[], units: Units): string | undefined {
  const rates = minutes.map((minute) => (minute.precipType ? minute.precipIntensityMmH : 0));
  const peakRate = formatPrecipRate(Math.max(...rates), units);
  return Number(peakRate) > 0 ? `Up to ${peakRate} ${UNIT_LABELS[units].precip}` : undefined;
}

/** Returns `undefined`, which hides the chart, if no minute falls within the coming hour. */
export function deriveNextHour(
  allMinutes: MinuteForecast[] | undefined,
  now: Timestamp,
  units: Units,
): NextHourView | undefined {
  const start = floorTime(now, MINUTE_MS);
  const minutes = (allMinutes ?? [])
    .map((minute) => ({ ...minute, minuteOffset: Math.floor((minute.time - start) / MINUTE_MS) }))
    .filter(({ minuteOffset }) => minuteOffset >= 0 && minuteOffset < CHART_MINUTE_COUNT);
  if (minutes.length === 0) return undefined;

  return {
    sentence: describeMinutes(minutes),
    peakLabel: formatPeakRate(minutes, units),
    bars: minutes.map((minute) => ({
      minuteOffset: minute.minuteOffset,
      height: getBarHeight(minute),
    })),
  };
}
