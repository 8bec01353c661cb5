import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';

import { discardImage, getImageQueryOptions, pruneImages } from '@/state/radar/queries';

function setUpCache() {
  const queryClient = new QueryClient();
  onTestFinished(() => queryClient.clear());
  const fetchImage = vi.fn(async (url) => `data:${url}`);
  const getOptions = (url) => getImageQueryOptions({ fetchImage }, url);
  return { queryClient, fetchImage, getOptions };
}

test('pruning keeps the images in use and the 56 newest others', () => {
  const { queryClient, getOptions } = setUpCache();
  const urls = range(200).map((index) => `/${index}`);
  urls.forEach((url, index) =>
    queryClient.setQueryData(getOptions(url).queryKey, url, { updatedAt: index + 1 }),
  );
  onTestFinished(new QueryObserver(queryClient, getOptions('/0')).subscribe(() => {}));

  pruneImages(queryClient);

  const cachedUrls = urls.filter((url) => queryClient.getQueryData(getOptions(url).queryKey));
  expect(cachedUrls).toEqual(['/0', ...urls.slice(-56)]);
});

test('an image is downloaded again only after it was discarded', async () => {
  const { queryClient, fetchImage, getOptions } = setUpCache();
  await queryClient.fetchQuery(getOptions('/frame'));
  await queryClient.fetchQuery(getOptions('/frame'));
  expect(fetchImage).toHaveBeenCalledTimes(1);

  discardImage(queryClient, '/frame');
  await queryClient.fetchQuery(getOptions('/frame'));
  expect(fetchImage).toHaveBeenCalledTimes(2);
});
