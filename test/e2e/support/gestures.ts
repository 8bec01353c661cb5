import { setTimeout } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 12;
const STEP_MS = 16;

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** react-native-web reports `onLayout`, which gestures depend on, in a timer after a frame. */
function waitForLayoutEvents(page: Page) {
  return page.evaluate(async () => {
    await new Promise((resolve) => new ResizeObserver(resolve).observe(document.body));
    await new Promise((resolve) => window.setTimeout(resolve, 100));
  });
}

/**
 * Drags a finger from `start` by `dx` and `dy`, and awaits `beforeRelease` with it still down.
 * `holdMs` rests the finger first: after a fling, Chromium swallows the next tap.
 * Explicit timestamps keep the release velocity independent of the machine's load.
 */
export async function dragByTouch(
  page: Page,
  start,
  { dx = 0, dy = 0, holdMs = 0, stepCount = STEP_COUNT, beforeRelease = undefined },
) {
  await waitForLayoutEvents(page);
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  const sendTouch = (type, step, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (startMs + step * STEP_MS) / 1000,
    });

  await sendTouch('touchStart', 0, [start]);
  for (let step = 1; step <= stepCount; step++) {
    const fraction = step / stepCount;
    await setTimeout(STEP_MS);
    await sendTouch('touchMove', step, [
      { x: start.x + dx * fraction, y: start.y + dy * fraction },
    ]);
  }
  await beforeRelease?.();
  await sendTouch('touchEnd', stepCount + holdMs / STEP_MS, []);
  await session.detach();
}

export async function dragByMouse(page: Page, start, { dx = 0, dy = 0 }) {
  await waitForLayoutEvents(page);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + dx, start.y + dy, { steps: STEP_COUNT });
  await page.mouse.up();
}
