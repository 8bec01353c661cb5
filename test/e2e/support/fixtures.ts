import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails any test during which the page throws or logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // The browser itself logs each failed request, and many tests cause those on purpose.
      const isRequestFailure = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
