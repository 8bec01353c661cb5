import { launchFreshInstall } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton, getConditions, openTab } from './support/locators';
import { WEATHER_URL_PATTERN } from './support/network';

const PROVIDER_PATH = /^\/(api\/v1\/weather(Alert)?\/|collections\/|geomet$)/;
const APP_FILE_PATH = /^\/($|_expo\/|assets\/|favicon)/;
const FOUR_DECIMALS = /\d\.\d{4}/;

/** Headers that the browser adds, and the two that steer the sample server. */
const PREVIEW_HEADER = /^(accept|sec-|user-agent|referer|x-sample-)/;

async function visitEveryFeature(page) {
  await launchFreshInstall(page, { preview: { position: { lat: 43.6532261, lon: -79.3831843 } } });
  await getButton(page, 'Allow').tap();
  await expect(getConditions(page)).toBeVisible();
  await openTab(page, 'Radar');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /\d/);

  await getButton(page, 'Search').tap();
  await page.getByRole('searchbox').fill('Buffalo');
  await page.keyboard.press('Enter');
  await getButton(page, /, Severe, /).tap();
  await expect(page.getByText('sample bulletin')).toBeVisible();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Star Buffalo').tap();

  await page.route(WEATHER_URL_PATTERN, (route) => route.fulfill({ status: 500 }));
  await page.clock.fastForward('05:00');
  await expect(page.getByText('model estimate')).toBeVisible();
  await openTab(page, 'Places');
  await openTab(page, 'Settings');
}

test('a whole tour sends only rounded positions, to the providers, with no identifier', async ({
  page,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) =>
    requests.push({ url: new URL(request.url()), headers: request.headers() }),
  );
  await visitEveryFeature(page);

  const placeId = await page.evaluate(() => JSON.parse(localStorage['rainvane.places.v1']).id);
  const dataRequests = requests.filter(({ url }) => !APP_FILE_PATH.test(url.pathname));
  const urls = dataRequests.map(({ url }) => url);
  const headerNames = new Set(dataRequests.flatMap(({ headers }) => Object.keys(headers)));

  expect(new Set(requests.map(({ url }) => url.origin))).toEqual(new Set([baseURL]));
  expect(urls.filter(({ pathname }) => !PROVIDER_PATH.test(pathname))).toEqual([]);
  expect(urls.some(({ pathname }) => pathname.endsWith('/43.653/-79.383'))).toBe(true);
  expect(urls.filter(({ href }) => FOUR_DECIMALS.test(href) || href.includes(placeId))).toEqual([]);
  expect([...headerNames].filter((name) => !PREVIEW_HEADER.test(name))).toEqual(['authorization']);
});
