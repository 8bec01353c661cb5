/** Paces the requests of all places to the model's host, and stops them when the host fails. */
import pLimit from 'p-limit';

import { SourceError } from '@/core/errors';
import { MINUTE_MS, type Clock } from '@/core/time';

import { createCooldown } from '../../cooldown';
import { HttpStatusError } from '../../http';

const MAX_CONCURRENT_REQUESTS = 6;
/** More than one broken layer can cause, since a batch alternates between layers. */
const MAX_CONSECUTIVE_FAILURES = 12;
const RATE_LIMIT_COOLDOWN_MS = MINUTE_MS;

export function createRequestQueue(clock: Clock) {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  const cooldown = createCooldown(clock, RATE_LIMIT_COOLDOWN_MS);
  /** Last in, first out: the place that was opened last is the one on screen. */
  const pendingTasks: { sendRequest(): Promise<void>; resolve(stopError?: SourceError): void }[] =
    [];
  let consecutiveFailureCount = 0;

  function handleFailure(error: SourceError): void {
    consecutiveFailureCount += 1;
    if (error instanceof HttpStatusError && error.status === 429) cooldown.start();

    const isHostFailing =
      cooldown.isActive() ||
      error.kind === 'offline' ||
      error.kind === 'timeout' ||
      consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES;
    if (isHostFailing) pendingTasks.splice(0).forEach((task) => task.resolve(error));
  }

  async function runNextTask(): Promise<void> {
    const task = pendingTasks.pop();
    if (!task) return;
    try {
      await task.sendRequest();
      consecutiveFailureCount = 0;
    } catch (error) {
      if (error instanceof SourceError) handleFailure(error);
    }
    task.resolve();
  }

  /** Resolves to the error that left some of `requests` unsent, or `undefined` if all were sent. */
  return async function sendBatch(
    requests: (() => Promise<void>)[],
  ): Promise<SourceError | undefined> {
    if (cooldown.isActive()) return new HttpStatusError(429);

    consecutiveFailureCount = 0;
    const results = [...requests].reverse().map(
      (sendRequest) =>
        new Promise<SourceError | undefined>((resolve) => {
          pendingTasks.push({ sendRequest, resolve });
          void limit(runNextTask);
        }),
    );
    return (await Promise.all(results)).find((stopError) => stopError !== undefined);
  };
}
