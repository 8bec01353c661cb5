/**
 * What the sample server is asked to simulate. The client sends its scenario and its time with
 * every request, so the server is stateless and parallel tests cannot affect each other.
 */
import type { SkyGroup } from '@/core/forecast/conditions';

export const SCENARIO_HEADER = 'x-sample-scenario';
export const TIME_HEADER = 'x-sample-time';

/** Chicago. The sample weather always has rain starting there within the hour. */
export const SAMPLE_POSITION = { lat: 41.878, lon: -87.63 };

/** `timeout` answers only after the client's request timeout has passed. */
export type SampleFault = '401' | '429' | '500' | 'html' | 'truncated' | 'timeout';

export interface Scenario {
  /** Forces the current conditions of every place into this group. */
  sky?: SkyGroup;
  /** Adds a severe alert that expires in 1 hour, and a moderate one, to every place. */
  hasAlerts?: boolean;
  /** Epoch ms from which the alerts' expiry counts. By default it counts from each request. */
  alertsIssuedAt?: number;
  weatherKitFault?: SampleFault;
  geoMetFault?: SampleFault;
  radarFault?: SampleFault;
}
