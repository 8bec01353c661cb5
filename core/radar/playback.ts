/** Which frame is shown, and for how long. A frame without an image is always skipped. */
import { minBy } from 'es-toolkit/array';

import type { Timestamp } from '../time';
import type { LoopFrame } from './types';

/** Two hours play in 4.8 seconds. */
const PLAYBACK_SPEED = 1500;
const LAST_FRAME_HOLD_MS = 1500;

const listDrawableFrames = (frames: LoopFrame[]) => frames.filter((frame) => frame.image);

export function isLoopLoaded(frames: LoopFrame[]): boolean {
  return frames.length > 0 && frames.every((frame) => frame.status !== 'loading');
}

/**
 * The frame nearest `selectedTime`, or the newest frame if none is selected. Until the newest has
 * an image, the frame at `previousTime` stays.
 */
export function findShownFrame(
  frames: LoopFrame[],
  selectedTime: Timestamp | undefined,
  previousTime: Timestamp | undefined,
): LoopFrame | undefined {
  const drawableFrames = listDrawableFrames(frames);
  if (selectedTime !== undefined) {
    return minBy(drawableFrames, ({ time }) => Math.abs(time - selectedTime));
  }
  const newestFrame = frames.findLast((frame) => frame.status !== 'failed');
  return newestFrame?.image
    ? newestFrame
    : drawableFrames.find(({ time }) => time === previousTime);
}

/** The frame after (1) or before (-1) `time`; `undefined` at that end of the loop. */
export function findAdjacentFrame(
  frames: LoopFrame[],
  time: Timestamp,
  direction: 1 | -1,
): LoopFrame | undefined {
  const drawableFrames = listDrawableFrames(frames);
  return direction === 1
    ? drawableFrames.find((frame) => frame.time > time)
    : drawableFrames.findLast((frame) => frame.time < time);
}

/** Frames are unevenly spaced, so each is held in proportion and echoes move at a steady speed. */
export function getPlaybackStep(frames: LoopFrame[], time: Timestamp) {
  const nextFrame = findAdjacentFrame(frames, time, 1);
  return nextFrame
    ? { nextTime: nextFrame.time, holdMs: (nextFrame.time - time) / PLAYBACK_SPEED }
    : { nextTime: listDrawableFrames(frames)[0]?.time, holdMs: LAST_FRAME_HOLD_MS };
}
