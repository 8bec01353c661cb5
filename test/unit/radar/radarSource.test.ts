import { expect, test } from 'vitest';

import { fillTileTemplate } from '@/core/radar/imageArea';

import { CITIES } from '../../support/cities';
import { getPhoneArea, setUpSource } from './fixtures';

async function listFrameUrls(source, layer = 'rain') {
  const frames = await source.fetchFrames(layer);
  return frames.map((frame) => fillTileTemplate(frame.tileTemplate, getPhoneArea(CITIES.toronto)));
}

test.each(['rain', 'snow'])('the service accepts all 13 %s frames', async (layer) => {
  const { source } = await setUpSource();
  const urls = await listFrameUrls(source, layer);
  const uris = await Promise.all(urls.map((url) => source.fetchImage(url)));
  expect(uris).toEqual(Array(13).fill(expect.stringMatching(/^data:image\/png;base64,iVBOR/)));
});

test('an exception with status 200 is a refusal', async () => {
  const { source } = await setUpSource();
  const [url] = await listFrameUrls(source);
  await expect(source.fetchImage(url.replace('T10:00', 'T10:10'))).rejects.toMatchObject({
    kind: 'refused',
    message: expect.stringContaining('NoMatch'),
  });
});

test.each([
  ['500', 'refused'],
  ['html', 'malformed'],
  ['truncated', 'malformed'],
])('the fault %s makes both requests fail as %s', async (fault, kind) => {
  const { source, server } = await setUpSource();
  const [url] = await listFrameUrls(source);
  server.scenario.radarFault = fault;
  await expect(source.fetchFrames('rain')).rejects.toMatchObject({ kind });
  await expect(source.fetchImage(url)).rejects.toMatchObject({ kind });
});

test('downloads that are aborted in the queue are never sent', async () => {
  const { source, server } = await setUpSource();
  const urls = await listFrameUrls(source);
  const controller = new AbortController();
  server.interceptResponses((_, response) => {
    controller.abort();
    return response;
  });

  await Promise.allSettled(urls.map((url) => source.fetchImage(url, controller.signal)));

  const imageRequests = server.requests.filter(({ url }) => url.searchParams.has('TIME'));
  expect(imageRequests.length).toBeLessThanOrEqual(3);
});
