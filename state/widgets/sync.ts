/** Decides when the open app publishes to its widgets: in batches, and never during a tap. */
import { debounce, noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import pLimit from 'p-limit';

import type { Unsubscribe } from '@/core/system';
import { floorTime, HOUR_MS } from '@/core/time';

import { combineSubscriptions, watchValue } from '../watchValue';
import { createWidgetPublisher } from './publisher';
import type { WidgetDependencies } from './types';

const BATCH_DELAY_MS = 750;

export function startWidgetSync(dependencies: WidgetDependencies): Unsubscribe {
  const { system, settings, places, location } = dependencies.stores;
  const publisher = createWidgetPublisher(dependencies);
  const batchQueue = pLimit(1);
  // Absent until the app is first shown. It is aborted in the background, where timers stop.
  let foregroundController: AbortController | undefined;

  async function publishBatch() {
    for (const choice of await publisher.publishChoices()) {
      // One place per task, so that 21 timelines do not block a frame.
      await delay(0, { signal: foregroundController?.signal }).catch(noop);
      await publisher.publishTimeline(choice).catch(noop);
    }
    await publisher.reloadIfChanged();
  }

  // After a failure the widgets keep their previous timeline, and the next batch tries again.
  const enqueueBatch = () => void batchQueue(publishBatch).catch(noop);
  const scheduleBatch = debounce(enqueueBatch, BATCH_DELAY_MS);

  function requestBatch() {
    // iOS may mount the app for a background task, whose newer timelines must not be overwritten.
    if (!foregroundController) return;
    scheduleBatch();
    if (foregroundController.signal.aborted) scheduleBatch.flush();
  }

  function handleForeground(isForeground: boolean) {
    if (isForeground) foregroundController = new AbortController();
    else foregroundController?.abort();
    requestBatch();
  }

  const listInputs = () => [
    places.getState().list.starred,
    location.getState().currentPlace,
    location.getState().permission,
    settings.getState().units,
    system.getState().uses24HourClock,
    floorTime(system.getState().now, HOUR_MS),
  ];

  handleForeground(system.getState().isForeground);

  return combineSubscriptions([
    scheduleBatch.cancel,
    watchValue([system], () => system.getState().isForeground, handleForeground),
    watchValue([system, settings, places, location], listInputs, requestBatch),
    dependencies.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') requestBatch();
    }),
  ]);
}
