import type { Clock, Timestamp } from '@/core/time';

/** `false` for a `time` after `now`: the clock was set back, so the real age is unknown. */
export function isRecent(time: Timestamp, now: Timestamp, maxAgeMs: number): boolean {
  return time <= now && now < time + maxAgeMs;
}

/** A period in which a service that refused a request is not asked again. */
export function createCooldown(clock: Clock, durationMs: number) {
  let startedAt = -Infinity;
  return {
    start() {
      startedAt = clock.now();
    },
    isActive: () => isRecent(startedAt, clock.now(), durationMs),
  };
}
