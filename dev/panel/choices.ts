import { upperFirst } from 'es-toolkit/string';

import { SKY_GROUPS } from '@/core/forecast/conditions';

import type { PreviewState } from '../previewStore';

export interface Choice {
  label: string;
  state: Partial<PreviewState>;
}

export interface ChoiceGroup {
  title: string;
  /** Whether cached forecasts would hide the effect of a choice. */
  clearsCache: boolean;
  choices: Choice[];
}

const NO_FAULTS = { weatherKitFault: undefined, geoMetFault: undefined, radarFault: undefined };

export const CHOICE_GROUPS: ChoiceGroup[] = [
  {
    title: 'Sky',
    clearsCache: true,
    choices: [
      { label: 'Natural', state: { sky: undefined } },
      ...SKY_GROUPS.map((sky) => ({ label: upperFirst(sky.replace('-', ' ')), state: { sky } })),
    ],
  },
  {
    title: 'Alerts',
    clearsCache: true,
    choices: [
      { label: 'Only in Buffalo', state: { hasAlerts: undefined } },
      { label: 'Alert everywhere', state: { hasAlerts: true } },
    ],
  },
  {
    title: 'Connection',
    clearsCache: false,
    choices: [
      { label: 'Online', state: { isOffline: false } },
      { label: 'Offline', state: { isOffline: true } },
    ],
  },
  {
    title: 'Services',
    clearsCache: true,
    choices: [
      { label: 'Working', state: NO_FAULTS },
      { label: 'Slow', state: { ...NO_FAULTS, weatherKitFault: 'timeout' } },
      { label: 'Apple refuses', state: { ...NO_FAULTS, weatherKitFault: '401' } },
      {
        label: 'All down',
        state: { weatherKitFault: '500', geoMetFault: '500', radarFault: '500' },
      },
    ],
  },
  {
    title: 'Location',
    clearsCache: false,
    choices: [
      { label: 'Allowed', state: { locationMode: 'allowed' } },
      { label: 'Denied', state: { locationMode: 'denied' } },
      { label: 'Slow fix', state: { locationMode: 'slow' } },
      { label: 'Services off', state: { locationMode: 'off' } },
    ],
  },
];
