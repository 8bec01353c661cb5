/** Tests find controls as a screen reader does, which also skips pages that are off screen. */
import type { Page } from '@playwright/test';

export const getButton = (page: Page, name) => page.getByRole('button', { name, exact: true });

export const getHeading = (page: Page) => page.getByRole('heading');

/** A value that is spoken as one phrase, such as "Pressure 1013 hPa, Rising". */
export const getReading = (page: Page, name) => page.getByRole('img', { name });

export const getConditions = (page: Page) => getReading(page, /^-?\d+ degrees/);

export const getDayRows = (page: Page) => getButton(page, /^\w+day, /);

export const getChips = (page: Page) =>
  page.getByRole('tablist', { name: 'Your places' }).getByRole('tab');

export const getChip = (page: Page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) });

export const getPlaceCard = (page: Page, name) => getButton(page, new RegExp(`^${name}, `));

/** Text on the screen that is showing. */
export const getShownText = (page: Page, text) =>
  page.getByText(text).and(page.locator(':not([aria-hidden=true] *)'));

export const openTab = (page: Page, name) => page.getByRole('tab', { name, exact: true }).tap();
