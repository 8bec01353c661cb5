/** What the user reads after each kind of failure. */
import type { FailureKind } from '../errors';

interface FailureText {
  /** With `advice`, replaces the forecast when nothing is cached. */
  title: string;
  advice: string;
  /** Starts the banner over a cached forecast, as in "Offline, updated 09:32". */
  bannerPrefix?: string;
}

const UNAVAILABLE_TEXT: FailureText = {
  title: 'Forecast unavailable',
  advice: 'The weather services are not answering. Try again in a few minutes.',
  bannerPrefix: "Can't refresh",
};

export const FAILURE_TEXTS: Record<FailureKind, FailureText> = {
  offline: {
    title: 'No connection',
    advice: 'The forecast will load as soon as you are back online.',
    bannerPrefix: 'Offline',
  },
  timeout: {
    title: 'No connection',
    advice: 'The weather service took too long to answer.',
    bannerPrefix: 'Slow connection',
  },
  refused: UNAVAILABLE_TEXT,
  malformed: UNAVAILABLE_TEXT,
  deferred: { title: 'Not loaded yet', advice: 'This forecast loads when you open it.' },
};
