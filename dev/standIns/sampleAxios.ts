import { AxiosError, create as createAxios, type AxiosInstance } from 'axios';
import { omit } from 'es-toolkit/object';

import { usePreviewStore } from '../previewStore';
import { SCENARIO_HEADER, TIME_HEADER } from '../scenario';

const CLIENT_ONLY_KEYS = [
  'isOffline',
  'locationMode',
  'wasPermissionRequested',
  'position',
] as const;

/** Sends a provider's requests to the sample server, with the page's time and scenario. */
export function createSampleAxios(): AxiosInstance {
  const baseURL = process.env.EXPO_PUBLIC_SAMPLE_SERVER_URL ?? window.location.origin;
  const instance = createAxios({ baseURL });

  instance.interceptors.request.use((config) => {
    const state = usePreviewStore.getState();
    if (state.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    config.headers.set(TIME_HEADER, Date.now());
    config.headers.set(SCENARIO_HEADER, JSON.stringify(omit(state, CLIENT_ONLY_KEYS)));
    return config;
  });
  return instance;
}
