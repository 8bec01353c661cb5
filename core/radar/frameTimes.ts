import { minBy, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { joinParts } from '../text';
import { floorTime, HOUR_MS, MINUTE_MS, type Timestamp } from '../time';

export const FRAME_COUNT = 13;
const FRAME_STEP_MS = 10 * MINUTE_MS;

/**
 * The newest of `scanTimes`, preceded by the scans nearest the 10-minute marks. Both lists are in
 * ascending order.
 */
export function selectFrameTimes(scanTimes: Timestamp[]): Timestamp[] {
  const newestTime = scanTimes.at(-1);
  if (newestTime === undefined) return [];

  const markTimes = range(1 - FRAME_COUNT, 1).map(
    (stepCount) => floorTime(newestTime, FRAME_STEP_MS) + stepCount * FRAME_STEP_MS,
  );
  const nearestTimes = markTimes.flatMap(
    (markTime) => minBy(scanTimes, (time) => Math.abs(time - markTime)) ?? [],
  );
  return uniq([...nearestTimes, newestTime]).slice(-FRAME_COUNT);
}

/** "Just now", "23 min ago" or "1 h 5 min ago". */
export function formatFrameAge(time: Timestamp, now: Timestamp): string {
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) return 'Just now';
  const hours = Math.floor(ageMs / HOUR_MS);
  const minutes = Math.floor((ageMs % HOUR_MS) / MINUTE_MS);
  return joinParts([hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, 'ago'], ' ');
}
