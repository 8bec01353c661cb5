import { expect, test } from 'vitest';

import {
  findAdjacentFrame,
  findShownFrame,
  getPlaybackStep,
  isLoopLoaded,
} from '@/core/radar/playback';
import { MINUTE_MS } from '@/core/time';

const TIMES = [0, 12, 18, 30].map((minutes) => minutes * MINUTE_MS);

const createFrames = (...statuses) =>
  statuses.map((status, index) => ({
    time: TIMES[index],
    status,
    image: status === 'ready' ? {} : undefined,
  }));

const LOADED_FRAMES = createFrames('ready', 'ready', 'ready', 'ready');

test('a loop is loaded once each frame is ready or has failed', () => {
  expect(isLoopLoaded([])).toBe(false);
  expect(isLoopLoaded(createFrames('loading', 'ready'))).toBe(false);
  expect(isLoopLoaded(createFrames('failed', 'ready'))).toBe(true);
});

test('an older frame is not shown before the newest', () => {
  expect(findShownFrame(createFrames('ready', 'loading'), undefined, undefined)).toBeUndefined();
});

test('the shown frame stays while a new scan loads', () => {
  const frames = createFrames('ready', 'ready', 'loading');
  expect(findShownFrame(frames, undefined, TIMES[1])).toBe(frames[1]);
});

test('a failed newest frame gives way to the one before it', () => {
  const frames = createFrames('ready', 'ready', 'failed');
  expect(findShownFrame(frames, undefined, undefined)).toBe(frames[1]);
});

test('selecting a failed frame shows the nearest good one', () => {
  const frames = createFrames('ready', 'failed', 'ready', 'ready');
  expect(findShownFrame(frames, TIMES[1], undefined)).toBe(frames[2]);
});

test('stepping skips a failed frame in both directions', () => {
  const frames = createFrames('ready', 'failed', 'ready');
  expect(findAdjacentFrame(frames, TIMES[0], 1)).toBe(frames[2]);
  expect(findAdjacentFrame(frames, TIMES[2], -1)).toBe(frames[0]);
});

test('a 12-minute gap is held twice as long as a 6-minute gap', () => {
  const [longStep, shortStep] = TIMES.map((time) => getPlaybackStep(LOADED_FRAMES, time));
  expect(longStep.holdMs).toBe(2 * shortStep.holdMs);
});

test('the loop rests on its last frame, then restarts', () => {
  expect(getPlaybackStep(LOADED_FRAMES, TIMES[3])).toEqual({ nextTime: TIMES[0], holdMs: 1500 });
});
