import { PLACES } from '../support/cities';
import { expect, test } from './support/fixtures';
import { dragByTouch, getCenter } from './support/gestures';
import { getButton } from './support/locators';
import {
  FRAME_URL_PATTERN,
  getPin,
  getScrubber,
  holdRequests,
  launchRadar,
  measureEcho,
  serveSingleEcho,
  waitForLoop,
} from './support/radar';

const TOLERANCE_PT = 2;

const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);
const getPinCenter = (page) => getCenter(getPin(page, 'Buffalo'));

async function launchWithEcho(page) {
  await serveSingleEcho(page, PLACES.buffalo);
  await launchRadar(page, { places: [PLACES.buffalo], selectedId: 'buffalo', hasBaseMap: true });
  await waitForLoop(page);
  await expectAlignment(page);
}

/** The echo and the base map's own dot for Buffalo are both under the pin. */
async function expectAlignment(page) {
  await expect(async () => {
    const cityDot = await page.locator('.city-label:has([data-name="Buffalo"])').boundingBox();
    const echo = await measureEcho(page);
    const pin = await getPinCenter(page);
    expect(getDistance(cityDot, pin)).toBeLessThan(TOLERANCE_PT);
    expect(getDistance(echo, pin)).toBeLessThan(TOLERANCE_PT);
  }).toPass({ intervals: [100], timeout: 15_000 });
}

test.describe('placement', () => {
  test('an echo stays under the pin through a pan, a zoom and Recenter', async ({ page }) => {
    await launchWithEcho(page);
    const home = await measureEcho(page);

    await dragByTouch(page, home, { dx: -30, dy: 40 });
    await expectAlignment(page);
    expect(getDistance(await getPinCenter(page), home)).toBeGreaterThan(20);

    const pin = await getPinCenter(page);
    await page.mouse.dblclick(pin.x - 20, pin.y + 40);
    await expectAlignment(page);
    expect((await measureEcho(page)).diameter / home.diameter).toBeGreaterThan(1.9);

    await getButton(page, 'Recenter').tap();
    await expectAlignment(page);
    expect(getDistance(await getPinCenter(page), home)).toBeLessThan(TOLERANCE_PT);
  });

  test('the old frames stay in place until those of a new zoom are ready', async ({ page }) => {
    await launchWithEcho(page);
    const releaseRequests = await holdRequests(page, FRAME_URL_PATTERN);

    await getButton(page, 'Zoom out').tap();
    await expect(getScrubber(page)).toHaveAttribute('aria-busy', 'true');
    await expectAlignment(page);

    releaseRequests();
    await waitForLoop(page);
    await expectAlignment(page);
  });
});

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test(`the pin has ${expectedCount} animations with motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await launchRadar(page, { selectedId: 'paris' });
    const countAnimations = (pin) => pin.getAnimations({ subtree: true }).length;
    await expect.poll(() => getPin(page, 'Paris').evaluate(countAnimations)).toBe(expectedCount);
  });
}
