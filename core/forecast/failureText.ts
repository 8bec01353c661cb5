/** What the user reads after each kind of failure. */
import type { FailureKind } from '../errors';

/** A deferred place loads as soon as it is shown, so that is no failure to the user. */
export type ReportedFailure = Exclude<FailureKind, 'deferred'>;

interface FailureText {
  /** With `advice`, replaces the forecast when nothing is cached. */
  title: string;
  advice: string;
  /** Starts the banner over a cached forecast, as in "Offline, updated 09:32". */
  bannerPrefix: string;
}

const UNAVAILABLE_TEXT: FailureText = {
  title: 'Forecast unavailable',
  advice: 'The weather services are not answering. Try again in a few minutes.',
  bannerPrefix: "Can't refresh",
};

export const FAILURE_TEXTS: Record<ReportedFailure, FailureText> = {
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
};
