import { useEffect, useState } from 'react';

import {
  findAdjacentFrame,
  findShownFrame,
  getPlaybackStep,
  isLoopLoaded,
} from '@/core/radar/playback';
import type { LoopFrame } from '@/core/radar/types';
import type { Timestamp } from '@/core/time';

export interface Playback {
  /** Absent until the first image is decoded. */
  shownTime?: Timestamp;
  /** What the user asked for. Frames advance only while the loop is loaded and visible. */
  isPlaying: boolean;
  togglePlayback(): void;
  /** Pauses on the frame nearest `time`. */
  seekTo(time: Timestamp): void;
}

export function usePlayback(frames: LoopFrame[], isVisible: boolean): Playback {
  const [isPlaying, setIsPlaying] = useState(false);
  // `undefined` follows the newest scan.
  const [selectedTime, setSelectedTime] = useState<Timestamp>();
  const [previousTime, setPreviousTime] = useState<Timestamp>();

  const shownTime = findShownFrame(frames, selectedTime, previousTime)?.time;
  if (shownTime !== previousTime) {
    setPreviousTime(shownTime);
    // No image is left after a jump to another place, whose newest frame then shows first.
    if (shownTime === undefined) setSelectedTime(undefined);
  }

  const isAdvancing = isPlaying && isVisible && isLoopLoaded(frames) && shownTime !== undefined;
  const step = isAdvancing ? getPlaybackStep(frames, shownTime) : undefined;
  const nextTime = step?.nextTime;
  // The newest frame was already at rest before Play, so the loop starts without a hold.
  const holdMs = selectedTime === undefined ? 0 : step?.holdMs;

  useEffect(() => {
    if (nextTime === undefined) return;
    const timer = setTimeout(() => setSelectedTime(nextTime), holdMs);
    return () => clearTimeout(timer);
  }, [nextTime, holdMs]);

  function seekTo(time: Timestamp) {
    setIsPlaying(false);
    setSelectedTime(findAdjacentFrame(frames, time, 1) ? time : undefined);
  }

  function togglePlayback() {
    if (isPlaying && shownTime !== undefined) seekTo(shownTime);
    else setIsPlaying(!isPlaying);
  }

  return { shownTime, isPlaying, togglePlayback, seekTo };
}
