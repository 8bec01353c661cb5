import type { DisplayOptions } from '../settings';
import { computeSunTimes, isSunUp } from '../sun';
import { getLocalTimestamp, type Timestamp } from '../time';
import { formatClockTime } from '../timeFormat';
import { MISSING_VALUE } from '../units';
import type { ForecastMoment } from './moment';
import type { ForecastSnapshot } from './types';

export interface DaylightView {
  sunrise: string;
  sunset: string;
  /** Replaces both times during polar day or night. */
  polarLabel?: string;
  /** How far the sun is from sunrise (0) to sunset (1); absent while it is down. */
  progress?: number;
  spokenLabel: string;
}

function getPolarLabel(
  { coordinates, timezone }: ForecastSnapshot,
  { date, day }: ForecastMoment,
): string | undefined {
  if (day?.sunrise !== undefined || day?.sunset !== undefined) return undefined;
  // Times that the provider merely omitted are not a polar day.
  if (computeSunTimes(coordinates, date, timezone).sunrise !== undefined) return undefined;
  const noon = getLocalTimestamp(date, 12, timezone);
  return isSunUp(coordinates, noon) ? 'Sun up all day' : 'Sun down all day';
}

export function deriveDaylight(
  snapshot: ForecastSnapshot,
  moment: ForecastMoment,
  now: Timestamp,
  options: DisplayOptions,
): DaylightView {
  const { sunrise, sunset } = moment.day ?? {};
  const formatTime = (time: Timestamp | undefined, missingText: string) =>
    time === undefined ? missingText : formatClockTime(time, snapshot.timezone, options);
  const isDaytime = sunrise !== undefined && sunset !== undefined && sunrise <= now && now < sunset;
  const polarLabel = getPolarLabel(snapshot, moment);

  return {
    sunrise: formatTime(sunrise, MISSING_VALUE),
    sunset: formatTime(sunset, MISSING_VALUE),
    polarLabel,
    progress: isDaytime ? (now - sunrise) / (sunset - sunrise) : undefined,
    spokenLabel:
      polarLabel ??
      `Sunrise ${formatTime(sunrise, 'not available')}, sunset ${formatTime(sunset, 'not available')}`,
  };
}
